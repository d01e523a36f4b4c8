import { PRODUCT_IDS } from "@sheetwright/core/plans/products";
import { lt } from "drizzle-orm";
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../../database/columns";
import { referenceAuthor } from "../accounts/tables";

/** The `store` of a plan that an operator granted. */
export const WEB_STORE = "web";

export const productId = pgEnum("product_id", PRODUCT_IDS);

export const purchases = pgTable(
  "purchases",
  {
    store: text().notNull(),
    transactionId: text().notNull(),
    /** Shared by all renewals of a subscription, which it binds to one account. */
    originalTransactionId: text().notNull(),
    /** The row outlives the account, so that its receipt cannot be used again. */
    userId: referenceAuthor(),
    productId: productId().notNull(),
    startsAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    revokedAt: timestamptz(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index().on(table.store, table.originalTransactionId),
    index().on(table.userId),
    check("purchases_period_check", lt(table.startsAt, table.expiresAt)),
  ],
);
