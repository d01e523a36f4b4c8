import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import { useSession } from "./useSession";

/** Returns undefined for a guest and after a sign-out. */
export function useCurrentWorkspace(): WorkspaceSummary | undefined {
  const session = useSession();
  if (!session || session.kind === "guest") return undefined;
  return session.account.workspaces.find(
    ({ id }) => id === session.workspaceId,
  );
}
