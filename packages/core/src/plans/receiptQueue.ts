import { z } from "zod";
import { entitlementResponseSchema } from "../api/plans";
import { type ApiError, hasErrorCode } from "../client/apiError";
import type { SessionStore } from "../session/sessionStore";
import type { DocumentStore } from "../storage/documentStore";
import type { TabCoordinator } from "../storage/tabCoordinator";

const receiptsSchema = z.array(z.string()).nullable();

interface ReceiptQueueOptions {
  documents: DocumentStore;
  tabs: TabCoordinator;
  sessionStore: SessionStore;
  userId: string;
}

/** One user's receipts that the server has neither accepted nor refused yet. */
export class ReceiptQueue {
  private readonly options: ReceiptQueueOptions;
  /** Outside the user's namespace, so that a sign-out does not discard a payment. */
  private readonly key: string;

  constructor(options: ReceiptQueueOptions) {
    this.options = options;
    this.key = `receipts/${options.userId}`;
  }

  async addReceipts(receipts: readonly string[]): Promise<void> {
    if (receipts.length === 0) return;
    await this.updateReceipts((stored) => [
      ...new Set([...stored, ...receipts]),
    ]);
  }

  /**
   * Sends each receipt, caches the resulting entitlement and resolves to the server's refusals by
   * receipt. It rejects when a receipt got no final answer; that one stays in the queue.
   */
  async verifyReceipts(): Promise<Map<string, ApiError>> {
    const refusals = new Map<string, ApiError>();
    const transientErrors: unknown[] = [];
    for (const receipt of await this.readReceipts()) {
      try {
        await this.verifyReceipt(receipt);
      } catch (error) {
        if (!hasErrorCode(error, "invalid_receipt", "receipt_in_use")) {
          transientErrors.push(error);
          continue;
        }
        refusals.set(receipt, error);
      }
      await this.updateReceipts((stored) =>
        stored.filter((other) => other !== receipt),
      );
    }
    if (transientErrors.length > 0) throw transientErrors[0];
    return refusals;
  }

  private async verifyReceipt(receipt: string): Promise<void> {
    const { entitlement } = await this.requireSession().apiClient.sendRequest({
      method: "post",
      path: "/billing/verify",
      body: { receipt },
      responseSchema: entitlementResponseSchema,
    });
    await this.requireSession().saveEntitlement(entitlement);
  }

  /** Keeps a receipt, and a late response to it, away from the next user's account. */
  private requireSession(): SessionStore {
    const { sessionStore, userId } = this.options;
    if (sessionStore.getAccount()?.user.id !== userId) {
      throw new Error(`The session of user ${userId} has ended`);
    }
    return sessionStore;
  }

  private async readReceipts(): Promise<string[]> {
    return (
      receiptsSchema.parse(
        await this.options.documents.readDocument(this.key),
      ) ?? []
    );
  }

  private updateReceipts(
    update: (stored: string[]) => string[],
  ): Promise<void> {
    const { documents, tabs } = this.options;
    return tabs.runExclusive(this.key, async () => {
      const receipts = update(await this.readReceipts());
      if (receipts.length > 0)
        await documents.writeDocument(this.key, receipts);
      else await documents.removeDocument(this.key);
    });
  }
}
