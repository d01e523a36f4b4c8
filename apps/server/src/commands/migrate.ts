import { parseBaseConfig } from "../config";
import { connectDatabase, migrateDatabase } from "../database/database";
import { createLogger } from "../logger";

const config = parseBaseConfig(process.env);
const logger = createLogger(config);
const database = connectDatabase(config, logger);
await migrateDatabase(database);
await database.$client.end();
logger.info("Database migrated");
