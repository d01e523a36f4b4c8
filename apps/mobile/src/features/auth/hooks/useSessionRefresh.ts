import { isActiveSession } from "@sheetwright/core/session/session";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount, useSession } from "@/features/auth/hooks/useSession";
import { useSessionStore } from "@/features/auth/sessionStoreContext";

/** Fetches the account, or a guest's token, at launch, on foreground and on reconnect. */
export function useSessionRefresh(): void {
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const session = useSession();
  const userId = useAccount()?.user.id;

  useQuery({
    queryKey: ["sessionRefresh", userId],
    queryFn: async () => {
      await (userId
        ? sessionStore.refreshAccount()
        : sessionStore.getGuestToken());
      return null;
    },
    enabled: isActiveSession(session),
  });

  // The next user of this device must not see the previous user's cached responses.
  useEffect(() => {
    if (userId) return () => queryClient.removeQueries({ type: "inactive" });
  }, [queryClient, userId]);
}
