import type { OpenPaymentStatus } from "@sheetwright/core/plans/openPayment";
import { type QueryClient, skipToken } from "@tanstack/react-query";
import { useAccount } from "@/features/auth/hooks/useSession";
import { getStorageQueryKey, useStorageQuery } from "@/records/useStorageQuery";
import { useReceiptQueue } from "./useReceiptQueue";

const OPEN_PAYMENT_KEY = "openPayment";

export function reloadOpenPayment(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: getStorageQueryKey([OPEN_PAYMENT_KEY]),
  });
}

/** Returns null unless the user's last purchase still waits for the store or the server. */
export function useOpenPayment(): OpenPaymentStatus | null {
  const queue = useReceiptQueue();
  const { data } = useStorageQuery(
    [OPEN_PAYMENT_KEY, useAccount()?.user.id],
    queue ? () => queue.readOpenPaymentStatus() : skipToken,
  );
  return data ?? null;
}
