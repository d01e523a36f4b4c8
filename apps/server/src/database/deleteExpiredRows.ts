import { sumBy } from "@sheetwright/solver/collections";
import { lt } from "drizzle-orm";
import { apiJobs } from "../features/apiJobs/tables";
import { emailCodes, sessions } from "../features/auth/tables";
import { pendingIdentities, usedNonces } from "../features/oauth/tables";
import { rateLimits } from "../features/rateLimits/tables";
import type { Database } from "./database";

const EXPIRING_TABLES = [
  sessions,
  emailCodes,
  pendingIdentities,
  usedNonces,
  apiJobs,
];

/** Resolves to the number of deleted rows. */
export async function deleteExpiredRows(
  database: Database,
  now: Date,
): Promise<number> {
  const results = await Promise.all([
    ...EXPIRING_TABLES.map((table) =>
      database.delete(table).where(lt(table.expiresAt, now)),
    ),
    database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime())),
  ]);
  return sumBy(results, ({ rowCount }) => rowCount ?? 0);
}
