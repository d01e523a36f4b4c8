import { type SQL, sql } from "drizzle-orm";
import {
  customType,
  numeric,
  type PgColumn,
  timestamp,
} from "drizzle-orm/pg-core";

/* Column builders follow Drizzle's convention: a noun, with an inferred return type. */

/** An exact decimal without a fixed scale, so that every JavaScript number is read back unchanged. */
export const decimal = () => numeric({ mode: "number" });

export const timestamptz = () =>
  timestamp({ withTimezone: true, precision: 3 });

/** A timestamp that is read and written as an ISO 8601 string, as synced records hold it. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Returns a check expression. Its bounds are inlined, because DDL takes no parameters. */
export function isBetween(column: PgColumn, min: number, max: number): SQL {
  return sql`${column} between ${min} and ${max}`.inlineParams();
}
