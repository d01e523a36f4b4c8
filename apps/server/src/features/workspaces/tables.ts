import { ROLES } from "@sheetwright/core/api/fields";
import {
  bigint,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import { users } from "../accounts/tables";

export const memberRole = pgEnum("member_role", ROLES);

export const workspaces = pgTable("workspaces", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The member whose own workspace this is. It grants no permission. */
  ownerId: uuid()
    .unique("workspaces_owner_id_unique")
    .references(() => users.id, { onDelete: "set null" }),
  /** The last revision given to a record of this workspace. */
  revision: bigint({ mode: "number" }).notNull().default(0),
  createdAt: timestamptz().notNull(),
});

export const referenceWorkspace = () =>
  uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: "cascade" });

export const memberships = pgTable(
  "memberships",
  {
    workspaceId: referenceWorkspace(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: memberRole().notNull(),
    joinedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.userId] }),
    index().on(table.userId),
  ],
);
