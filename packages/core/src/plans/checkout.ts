import type { Billing } from "./billing";
import type { OpenPaymentStatus } from "./openPayment";
import type { ProductId } from "./products";
import type { ReceiptQueue } from "./receiptQueue";

/** "unverified" is a completed payment whose receipt waits in the queue. */
type CheckoutStatus = OpenPaymentStatus | "verified" | "cancelled";

/** Buys `productId` unless a payment is still open. Rejects when the store fails or the server refuses the receipt. */
export async function purchaseProduct(
  billing: Billing,
  queue: ReceiptQueue,
  productId: ProductId,
): Promise<CheckoutStatus> {
  const openStatus = await queue.readOpenPaymentStatus();
  if (openStatus) return openStatus;

  const result = await billing.purchase(productId);
  if (result.status === "pending") await queue.addPendingPayment(productId);
  if (result.status !== "purchased") return result.status;

  await queue.addUnverifiedPayment(result.receipt);
  const rejections = await queue.verifyReceipts().catch(() => null);
  if (!rejections) return "unverified";

  const refusal = rejections.get(result.receipt);
  if (refusal) throw refusal;
  return "verified";
}

/** Verifies the store account's purchases. Rejects when the server refuses all of them. */
export async function restorePurchases(
  billing: Billing,
  queue: ReceiptQueue,
): Promise<void> {
  const { receipts } = await billing.restore();
  await queue.addReceipts(receipts);
  const rejections = await queue.verifyReceipts();
  const isEveryReceiptRefused =
    receipts.length > 0 && receipts.every((receipt) => rejections.has(receipt));
  if (isEveryReceiptRefused) throw rejections.get(receipts[0]);
}

/** Sends the queued receipts and the store's current ones, which records renewals, refunds and late payments. */
export async function syncReceipts(
  billing: Billing,
  queue: ReceiptQueue,
): Promise<void> {
  // An unreachable store must not block the queued receipts.
  const { receipts } = await billing
    .getEntitlement()
    .catch(() => ({ receipts: [] }));
  await queue.addReceipts(receipts);
  await queue.verifyReceipts();
}
