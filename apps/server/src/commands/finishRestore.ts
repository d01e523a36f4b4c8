import { parseBaseConfig } from "../config";
import { connectDatabase } from "../database/database";
import { advanceRevisions } from "../features/sync/advanceRevisions";
import { createLogger } from "../logger";

const config = parseBaseConfig(process.env);
const logger = createLogger(config);
const database = connectDatabase(config, logger);
await advanceRevisions(database, new Date());
await database.$client.end();
logger.info("Workspace revisions advanced");
