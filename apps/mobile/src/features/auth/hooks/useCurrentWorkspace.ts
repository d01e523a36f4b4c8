import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import { useSession } from "./useSession";

/** Returns undefined unless a user is signed in. */
export function useCurrentWorkspace(): WorkspaceSummary | undefined {
  const session = useSession();
  if (session?.kind !== "user") return undefined;
  return session.account.workspaces.find(
    ({ id }) => id === session.workspaceId,
  );
}
