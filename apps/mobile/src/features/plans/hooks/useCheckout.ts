import {
  purchaseProduct,
  restorePurchases,
} from "@sheetwright/core/plans/checkout";
import { getPlanName } from "@sheetwright/core/plans/describePlan";
import { getPlanStatus } from "@sheetwright/core/plans/entitlement";
import type { OpenPaymentStatus } from "@sheetwright/core/plans/openPayment";
import type { ProductId } from "@sheetwright/core/plans/products";
import type { ReceiptQueue } from "@sheetwright/core/plans/receiptQueue";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { showToast } from "@/components/showToast";
import { useDependencies } from "@/dependencies";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { describeError } from "@/lib/describeError";
import { playHaptic } from "@/lib/haptics";
import { logger } from "@/lib/logger";
import { runUserAction } from "@/lib/runUserAction";
import { ENTITLEMENT_SYNC_KEY } from "./useEntitlementSync";
import { reloadOpenPayment, useOpenPayment } from "./useOpenPayment";
import { useReceiptQueue } from "./useReceiptQueue";

type StoreRequest = "purchase" | "restore";

interface CheckoutNotice {
  tone: "neutral" | "error";
  title: string;
  message?: string;
}

export interface Checkout {
  /** Why the last request gave no plan. */
  notice: CheckoutNotice | null;
  activeRequest: StoreRequest | null;
  openPaymentStatus: OpenPaymentStatus | null;
  startPurchase: (productId: ProductId) => void;
  startRestore: () => void;
  dismissPendingPayment: () => void;
}

/** Buys and restores plans; a guest is sent to Sign-in instead. `onActivate` follows each one that gives a plan. */
export function useCheckout(onActivate: () => void): Checkout {
  const { billing } = useDependencies();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const receiptQueue = useReceiptQueue();
  const openSignIn = useOpenSignIn();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);
  const openPaymentStatus = useOpenPayment();

  async function sendRequest(
    request: StoreRequest,
    send: (queue: ReceiptQueue) => Promise<void>,
  ): Promise<void> {
    if (!receiptQueue) return openSignIn({ reason: "purchase" });

    setActiveRequest(request);
    setNotice(null);
    await send(receiptQueue).catch((error: unknown) => {
      logger.warn(`Store request "${request}" failed`, error);
      setNotice({ tone: "error", title: describeError(error) });
    });
    setActiveRequest(null);
    reloadOpenPayment(queryClient);
    // Starts the retries of any receipt that is still queued.
    void queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_SYNC_KEY] });
  }

  function reportPlanStatus(
    activeSuffix: string,
    inactiveMessage: string,
  ): void {
    const status = getPlanStatus(
      sessionStore.getAccount()?.entitlement ?? null,
      new Date(),
    );
    if (status.plan === "free") {
      setNotice({ tone: "neutral", title: inactiveMessage });
      return;
    }
    playHaptic("success");
    onActivate();
    showToast(`${getPlanName(status)} ${activeSuffix}`);
  }

  return {
    notice,
    activeRequest,
    openPaymentStatus,
    startPurchase: (productId) =>
      sendRequest("purchase", async (queue) => {
        const status = await purchaseProduct(billing, queue, productId);
        if (status === "cancelled")
          setNotice({
            tone: "neutral",
            title: "Purchase cancelled",
            message: "You haven’t been charged.",
          });
        else if (status === "verified")
          reportPlanStatus("is active", "That purchase has already ended.");
      }),
    startRestore: () =>
      sendRequest("restore", async (queue) => {
        await restorePurchases(billing, queue);
        reportPlanStatus("restored", "There’s no active purchase to restore.");
      }),
    dismissPendingPayment: () =>
      runUserAction(async () => {
        await receiptQueue?.removePendingPayment();
        reloadOpenPayment(queryClient);
      }),
  };
}
