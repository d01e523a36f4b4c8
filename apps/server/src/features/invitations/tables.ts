import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import { referenceAuthor } from "../accounts/tables";
import { memberRole, referenceWorkspace } from "../workspaces/tables";

/** Accepting or cancelling an invitation deletes its row. */
export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: referenceWorkspace(),
    email: text().notNull(),
    role: memberRole().notNull(),
    tokenHash: text().notNull().unique("invitations_token_hash_unique"),
    invitedBy: referenceAuthor(),
    sentAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.workspaceId, table.email),
    index().on(table.invitedBy),
  ],
);
