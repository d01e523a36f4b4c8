import type { ReceiptVerifier } from "@sheetwright/server/features/billing/receiptVerifier";
import { parseFakeReceipt } from "./fakeReceipt";

export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const transaction = parseFakeReceipt(receipt);
    return transaction && { ...transaction, store: "fake" };
  },
};
