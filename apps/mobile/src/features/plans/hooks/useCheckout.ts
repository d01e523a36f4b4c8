import {
  type CheckoutStatus,
  purchaseProduct,
  restorePurchases,
} from "@sheetwright/core/plans/checkout";
import { getPlanName } from "@sheetwright/core/plans/describePlan";
import { getPlanStatus } from "@sheetwright/core/plans/entitlement";
import type { ProductId } from "@sheetwright/core/plans/products";
import type { ReceiptQueue } from "@sheetwright/core/plans/receiptQueue";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { showToast } from "@/components/showToast";
import { useDependencies } from "@/dependencies";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { playHaptic } from "@/lib/haptics";
import { runUserAction } from "@/lib/runUserAction";
import { usePlan } from "../plansContext";
import { ENTITLEMENT_SYNC_KEY } from "./useEntitlementSync";
import { useReceiptQueue } from "./useReceiptQueue";

type StoreRequest = "purchase" | "restore";
export type OpenPaymentStatus = Extract<
  CheckoutStatus,
  "pending" | "unverified"
>;

interface OpenPayment {
  status: OpenPaymentStatus;
  /** The payment is complete once the entitlement lists more purchases than this. */
  purchaseCount: number;
}

export interface Checkout {
  activeRequest: StoreRequest | null;
  /** Null unless the last purchase still waits for the store or the server. */
  openPaymentStatus: OpenPaymentStatus | null;
  startPurchase: (productId: ProductId) => void;
  startRestore: () => void;
}

/** Buys and restores plans; a guest is sent to Sign-in instead. `onActivate` follows each one that gives a plan. */
export function useCheckout(onActivate: () => void): Checkout {
  const { billing } = useDependencies();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const receiptQueue = useReceiptQueue();
  const openSignIn = useOpenSignIn();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [payment, setPayment] = useState<OpenPayment | null>(null);
  const purchaseCount = usePlan().entitlement?.purchases.length ?? 0;

  async function sendRequest(
    request: StoreRequest,
    send: (queue: ReceiptQueue) => Promise<void>,
  ): Promise<void> {
    if (!receiptQueue) return openSignIn({ reason: "purchase" });

    setActiveRequest(request);
    await runUserAction(() => send(receiptQueue));
    setActiveRequest(null);
    // Starts the retries of any receipt that is still queued.
    void queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_SYNC_KEY] });
  }

  function announcePlan(activeSuffix: string, inactiveMessage: string): void {
    const status = getPlanStatus(
      sessionStore.getAccount()?.entitlement ?? null,
      new Date(),
    );
    if (status.plan === "free") {
      showToast(inactiveMessage);
      return;
    }
    playHaptic("success");
    onActivate();
    showToast(`${getPlanName(status)} ${activeSuffix}`);
  }

  return {
    activeRequest,
    openPaymentStatus:
      payment && purchaseCount <= payment.purchaseCount ? payment.status : null,
    startPurchase: (productId) =>
      sendRequest("purchase", async (queue) => {
        const status = await purchaseProduct(billing, queue, productId);
        if (status === "cancelled")
          showToast("Purchase cancelled. You haven’t been charged.");
        else if (status === "verified")
          announcePlan("is active", "That purchase has already ended.");
        else setPayment({ status, purchaseCount });
      }),
    startRestore: () =>
      sendRequest("restore", async (queue) => {
        await restorePurchases(billing, queue);
        announcePlan("restored", "There’s no active purchase to restore.");
      }),
  };
}
