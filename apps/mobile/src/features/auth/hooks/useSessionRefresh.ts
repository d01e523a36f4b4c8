import { isActiveSession } from "@sheetwright/core/session/session";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { showToast } from "@/components/showToast";
import { useAccount, useSession } from "@/features/auth/hooks/useSession";
import { useSessionStore } from "@/features/auth/sessionStoreContext";

const CORRUPT_SESSION_MESSAGE =
  "Your sign-in couldn’t be read. Your work is safe: continue the way you did before.";

/** Fetches the account, or a guest's token, and revokes ended sessions: at launch, on foreground and on reconnect. */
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

  useQuery({
    queryKey: ["sessionRevocation", userId],
    queryFn: async () => {
      await sessionStore.revocations.revokeTokens();
      return null;
    },
    retry: true,
  });

  const wasCorrupt = useStore(sessionStore.state, (state) => state.wasCorrupt);
  useEffect(() => {
    if (wasCorrupt) showToast(CORRUPT_SESSION_MESSAGE, { variant: "error" });
  }, [wasCorrupt]);

  // The next user of this device must not see the previous user's cached responses.
  useEffect(() => {
    if (userId) return () => queryClient.removeQueries({ type: "inactive" });
  }, [queryClient, userId]);
}
