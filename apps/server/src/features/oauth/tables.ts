import { OAUTH_PROVIDER_IDS } from "@sheetwright/core/api/oauth";
import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import { users } from "../accounts/tables";

export const oauthProvider = pgEnum("oauth_provider", OAUTH_PROVIDER_IDS);

export const identities = pgTable(
  "identities",
  {
    provider: oauthProvider().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
  ],
);

/** Identities that wait for an e-mail code before they are linked to the account of `email`. */
export const pendingIdentities = pgTable("pending_identities", {
  tokenHash: text().primaryKey(),
  provider: oauthProvider().notNull(),
  subject: text().notNull(),
  email: text().notNull(),
  expiresAt: timestamptz().notNull(),
});

/** Makes each ID token single-use. A row expires with its token. */
export const usedNonces = pgTable("used_nonces", {
  nonce: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});
