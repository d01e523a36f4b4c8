import { ReceiptQueue } from "@sheetwright/core/plans/receiptQueue";
import { useDependencies } from "@/dependencies";
import { useAccount } from "@/features/auth/hooks/useSession";
import { useSessionStore } from "@/features/auth/sessionStoreContext";

/** Returns null unless a user is signed in. */
export function useReceiptQueue(): ReceiptQueue | null {
  const { documents, tabs } = useDependencies();
  const sessionStore = useSessionStore();
  const userId = useAccount()?.user.id;
  return userId
    ? new ReceiptQueue({ documents, tabs, sessionStore, userId })
    : null;
}
