import type { Entitlement } from "@sheetwright/core/plans/entitlement";
import {
  getPassPeriod,
  hasExpired,
  isPass,
} from "@sheetwright/core/plans/purchases";
import { min } from "date-fns/min";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { lockUser } from "../accounts/lockUser";
import { getEntitlement } from "../plans/entitlements";
import { listPurchases } from "./listPurchases";
import type { StoreTransaction } from "./receiptVerifier";
import { purchases } from "./tables";

interface Verification {
  payment: StoreTransaction;
  userId: string;
  now: Date;
}

function isLiveSubscription(payment: StoreTransaction, now: Date): boolean {
  const { period, revokedAt } = payment;
  return (
    !isPass(payment) &&
    !revokedAt &&
    period !== null &&
    !hasExpired(period, now)
  );
}

/** Binds the original transaction to the user. Of a deleted account's purchases, only a live subscription can be claimed. */
async function claimPurchases(
  transaction: Transaction,
  { payment, userId, now }: Verification,
): Promise<void> {
  const { store, originalTransactionId } = payment;
  // The first verification has no row to lock, and two accounts can send it at once.
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${originalTransactionId}))`,
  );

  const isRelated = and(
    eq(purchases.store, store),
    eq(purchases.originalTransactionId, originalTransactionId),
  );
  const [earlierPurchase] = await transaction
    .select()
    .from(purchases)
    .where(isRelated)
    .limit(1);
  if (!earlierPurchase || earlierPurchase.userId === userId) return;

  if (earlierPurchase.userId !== null || !isLiveSubscription(payment, now)) {
    throw new ApiError(
      "receipt_in_use",
      "This purchase belongs to another Sheetwright account.",
    );
  }
  await transaction.update(purchases).set({ userId }).where(isRelated);
}

async function resolvePeriod(
  transaction: Transaction,
  { payment: { period }, userId, now }: Verification,
): Promise<{ startsAt: Date; expiresAt: Date }> {
  // A store's clock can be ahead of this server's, and a paid plan must start at once.
  if (period)
    return {
      startsAt: min([period.startsAt, now]),
      expiresAt: new Date(period.expiresAt),
    };

  const pass = getPassPeriod(await listPurchases(transaction, userId), now);
  return {
    startsAt: new Date(pass.startsAt),
    expiresAt: new Date(pass.expiresAt),
  };
}

/** Writes a purchase's dates once. A later receipt of the same transaction can only add a refund. */
async function recordPurchase(
  transaction: Transaction,
  verification: Verification,
): Promise<void> {
  const { payment, userId } = verification;
  const revokedAt = payment.revokedAt ? new Date(payment.revokedAt) : null;
  const period = await resolvePeriod(transaction, verification);
  await transaction
    .insert(purchases)
    .values({ ...payment, ...period, userId, revokedAt })
    .onConflictDoUpdate({
      target: [purchases.store, purchases.transactionId],
      set: { revokedAt },
      setWhere: isNull(purchases.revokedAt),
    });
}

export async function verifyPurchase(
  { database, receiptVerifier, getCurrentTime }: ServerDependencies,
  userId: string,
  receipt: string,
): Promise<Entitlement> {
  const payment = await receiptVerifier.verifyReceipt(receipt);
  if (!payment) {
    throw new ApiError(
      "invalid_receipt",
      "The store didn’t confirm this purchase, so your plan hasn’t changed.",
    );
  }

  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const verification = { payment, userId, now: getCurrentTime() };
    await claimPurchases(transaction, verification);
    await recordPurchase(transaction, verification);
    return getEntitlement(transaction, userId, verification.now);
  });
}
