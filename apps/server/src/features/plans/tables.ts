import { boolean, char, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import { users } from "../accounts/tables";
import { sessions } from "../auth/tables";

/** One row per charged run. Quota is derived from these rows, so a retry cannot charge twice. */
export const calculations = pgTable(
  "calculations",
  {
    runId: uuid().primaryKey(),
    /** Null for a trial that no account has uploaded. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** Unique, so that a guest token has one trial. */
    guestSessionId: uuid()
      .unique("calculations_guest_session_id_unique")
      .references(() => sessions.id, { onDelete: "set null" }),
    isTrial: boolean().notNull().default(false),
    /** The UTC month of `calculatedAt`, as YYYY-MM. */
    month: char({ length: 7 }).notNull(),
    calculatedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId, table.isTrial, table.month)],
);
