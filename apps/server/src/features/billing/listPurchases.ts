import type { Purchase } from "@sheetwright/core/plans/purchases";
import { and, eq, isNull } from "drizzle-orm";
import type { Executor } from "../../database/database";
import { purchases, WEB_STORE } from "./tables";

/** Resolves to the user's purchases, without those that were refunded. */
export async function listPurchases(
  executor: Executor,
  userId: string,
): Promise<Purchase[]> {
  const rows = await executor
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), isNull(purchases.revokedAt)))
    .orderBy(purchases.startsAt);
  return rows.map(({ productId, store, startsAt, expiresAt }) => ({
    productId,
    source: store === WEB_STORE ? "web" : "store",
    startsAt: startsAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  }));
}
