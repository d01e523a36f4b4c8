import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";

/** rate-limiter-flexible prescribes these columns and their order. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: "number" }),
});
