import { uniq } from "es-toolkit/array/uniq";
import { z } from "zod";
import { entitlementResponseSchema } from "../api/plans";
import { type ApiError, hasErrorCode } from "../client/apiError";
import type { SessionStore } from "../session/sessionStore";
import type { DocumentStore } from "../storage/documentStore";
import { ignoreCorruption } from "../storage/storageError";
import type { TabCoordinator } from "../storage/tabCoordinator";
import {
  getPaidUntilMs,
  type OpenPayment,
  type OpenPaymentStatus,
  openPaymentSchema,
} from "./openPayment";
import type { ProductId } from "./products";

const contentsSchema = z.object({
  receipts: z.array(z.string()),
  openPayment: openPaymentSchema.nullable(),
});

type QueueContents = z.infer<typeof contentsSchema>;

interface ReceiptQueueOptions {
  documents: DocumentStore;
  tabs: TabCoordinator;
  sessionStore: SessionStore;
  userId: string;
}

/** One user's receipts that the server has neither accepted nor refused yet, and their open payment. */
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
    await this.updateContents((stored) => ({
      receipts: [...stored.receipts, ...receipts],
    }));
  }

  addUnverifiedPayment(receipt: string): Promise<void> {
    return this.updateContents(({ receipts }) => ({
      receipts: [...receipts, receipt],
      openPayment: { status: "unverified", receipt },
    }));
  }

  addPendingPayment(productId: ProductId): Promise<void> {
    const paidUntilMs = this.getPaidUntilMs(productId);
    return this.updateContents(() => ({
      openPayment: { status: "pending", productId, paidUntilMs },
    }));
  }

  /** A store drops a pending payment without notice, so only the user can report that. */
  removePendingPayment(): Promise<void> {
    return this.closePayment(({ status }) => status === "pending");
  }

  async readOpenPaymentStatus(): Promise<OpenPaymentStatus | null> {
    return (await this.readContents()).openPayment?.status ?? null;
  }

  /**
   * Sends each receipt, caches the resulting entitlement and resolves to the server's rejections by
   * receipt. It rejects when a receipt got no final answer; that one stays in the queue.
   */
  async verifyReceipts(): Promise<Map<string, ApiError>> {
    const rejections = new Map<string, ApiError>();
    const transientErrors: unknown[] = [];
    for (const receipt of (await this.readContents()).receipts) {
      try {
        await this.verifyReceipt(receipt);
      } catch (error) {
        if (!hasErrorCode(error, "invalid_receipt", "receipt_in_use")) {
          transientErrors.push(error);
          continue;
        }
        rejections.set(receipt, error);
      }
      await this.closePayment(
        (payment) =>
          payment.status === "unverified" && payment.receipt === receipt,
      );
      await this.updateContents(({ receipts }) => ({
        receipts: receipts.filter((other) => other !== receipt),
      }));
    }
    await this.closePayment(
      (payment) =>
        payment.status === "pending" &&
        this.getPaidUntilMs(payment.productId) > payment.paidUntilMs,
    );
    if (transientErrors.length > 0) throw transientErrors[0];
    return rejections;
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

  private getPaidUntilMs(productId: ProductId): number {
    return getPaidUntilMs(
      this.requireSession().getAccount()?.entitlement,
      productId,
    );
  }

  private async closePayment(
    isClosed: (payment: OpenPayment) => boolean,
  ): Promise<void> {
    const { openPayment } = await this.readContents();
    if (openPayment && isClosed(openPayment))
      await this.updateContents(() => ({ openPayment: null }));
  }

  /** A corrupt queue starts empty: the store lists its receipts again at each launch. */
  private async readContents(): Promise<QueueContents> {
    const contents = await this.options.documents
      .readValidDocument(this.key, contentsSchema)
      .catch(ignoreCorruption);
    return contents ?? { receipts: [], openPayment: null };
  }

  private updateContents(
    update: (stored: QueueContents) => Partial<QueueContents>,
  ): Promise<void> {
    const { documents, tabs } = this.options;
    return tabs.runExclusive(this.key, async () => {
      const stored = await this.readContents();
      const { receipts, openPayment } = { ...stored, ...update(stored) };
      if (receipts.length === 0 && !openPayment)
        await documents.removeDocument(this.key);
      else
        await documents.writeDocument(this.key, {
          receipts: uniq(receipts),
          openPayment,
        });
    });
  }
}
