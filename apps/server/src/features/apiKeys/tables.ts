import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import {
  createOwnerColumns,
  referenceMembership,
} from "../workspaces/memberOwnership";

export const apiKeys = pgTable(
  "api_keys",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...createOwnerColumns(),
    hash: text().notNull().unique(),
    label: text().notNull(),
    suffix: text().notNull(),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz(),
    revokedAt: timestamptz(),
  },
  (table) => [
    referenceMembership("api_keys_membership_fk", table),
    index().on(table.workspaceId, table.userId),
  ],
);
