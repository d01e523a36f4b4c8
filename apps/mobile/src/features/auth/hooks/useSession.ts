import type { Account } from "@sheetwright/core/api/account";
import type { Session } from "@sheetwright/core/session/session";
import { useStore } from "zustand";
import { useSessionStore } from "@/features/auth/sessionStoreContext";

/** Returns null until the user has left Welcome, and after a sign-out. */
export function useSession(): Session | null {
  return useStore(useSessionStore().state, (state) => state.session);
}

/** Returns the account that is cached on the device; null unless a user is signed in. */
export function useAccount(): Account | null {
  const session = useSession();
  return session?.kind === "user" ? session.account : null;
}

/** Like `useAccount`, but also during an expired session, so that the forms below Sign-in stay mounted. */
export function useLastAccount(): Account | null {
  const session = useSession();
  return session && session.kind !== "guest" ? session.account : null;
}
