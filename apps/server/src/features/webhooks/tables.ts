import { WEBHOOK_EVENTS } from "@sheetwright/core/api/apiSettings";
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import {
  createOwnerColumns,
  referenceMembership,
} from "../workspaces/memberOwnership";

export const webhooks = pgTable(
  "webhooks",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...createOwnerColumns(),
    url: text().notNull(),
    events: text({ enum: WEBHOOK_EVENTS }).array().notNull(),
    secretCiphertext: text().notNull(),
    createdAt: timestamptz().notNull(),
    lastAttemptAt: timestamptz(),
    lastStatus: integer(),
    isDisabled: boolean().notNull().default(false),
  },
  (table) => [
    referenceMembership("webhooks_membership_fk", table),
    index().on(table.workspaceId, table.userId),
  ],
);

export type WebhookRow = typeof webhooks.$inferSelect;
