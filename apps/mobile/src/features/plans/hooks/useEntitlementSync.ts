import { syncReceipts } from "@sheetwright/core/plans/checkout";
import { isEntitlementStale } from "@sheetwright/core/plans/entitlement";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useDependencies } from "@/dependencies";
import { useAccount } from "@/features/auth/hooks/useSession";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { reloadOpenPayment } from "./useOpenPayment";
import { useReceiptQueue } from "./useReceiptQueue";

export const ENTITLEMENT_SYNC_KEY = "entitlementSync";

/** Sends the receipts at launch, on foreground, on reconnect and at an expiry, and retries until the server answers. */
export function useEntitlementSync(deviceTime: Date): void {
  const { billing } = useDependencies();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const account = useAccount();
  const queue = useReceiptQueue();
  const isStale =
    account !== null && isEntitlementStale(account.entitlement, deviceTime);

  useQuery({
    queryKey: [ENTITLEMENT_SYNC_KEY, account?.user.id, isStale],
    queryFn: queue
      ? async () => {
          await syncReceipts(billing, queue).finally(() =>
            reloadOpenPayment(queryClient),
          );
          // Another device can have sent the renewal.
          if (isStale) await sessionStore.refreshAccount();
          return null;
        }
      : skipToken,
    retry: true,
  });
}
