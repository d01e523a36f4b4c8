import {
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from "@sheetwright/server/test/localDatabase";
import { startDevServer } from "./devServer";

/* The dev server for a test suite: it starts from an empty database that is named after its port. */

const { PORT = "3100" } = process.env;
const databaseUrl = replaceDatabaseName(
  getLocalDatabaseUrl(),
  `sheetwright_e2e_${PORT}`,
);

await dropDatabase(databaseUrl);
const stopServer = await startDevServer({
  PUBLIC_URL: `http://localhost:${PORT}`,
  ...process.env,
  PORT,
  DATABASE_URL: databaseUrl,
});

process.once("SIGTERM", async () => {
  await stopServer();
  await dropDatabase(databaseUrl);
});
