import { LENGTH_UNITS } from "@sheetwright/core/units/lengthUnit";
import { sql } from "drizzle-orm";
import { check, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";

export const lengthUnit = pgEnum("length_unit", LENGTH_UNITS);

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    defaultUnit: lengthUnit().notNull().default("mm"),
    createdAt: timestamptz().notNull(),
  },
  ({ email }) => [check("users_email_check", sql`${email} = lower(${email})`)],
);

/** A user ID that becomes null when the account is deleted. */
export const referenceAuthor = () =>
  uuid().references(() => users.id, { onDelete: "set null" });
