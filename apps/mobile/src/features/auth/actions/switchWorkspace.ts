import type { SessionStore } from "@sheetwright/core/session/sessionStore";

/** Selects `workspaceId`, which the cached account lacks when the user has joined it on another device. */
export async function switchWorkspace(
  sessionStore: SessionStore,
  workspaceId: string,
): Promise<void> {
  const isListed = sessionStore
    .getAccount()
    ?.workspaces.some(({ id }) => id === workspaceId);
  if (!isListed) await sessionStore.refreshAccount();
  await sessionStore.selectWorkspace(workspaceId);
}
