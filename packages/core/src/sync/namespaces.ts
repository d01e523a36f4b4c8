export const GUEST_NAMESPACE = "guest";

/** Returns the start of every key that belongs to `userId`. */
export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getWorkspaceNamespace(
  userId: string,
  workspaceId: string,
): string {
  return getUserPrefix(userId) + workspaceId;
}

/** Returns the start of the keys of unsaved quotes. A run's ID completes a key. */
export function getQuoteDraftPrefix(namespace: string): string {
  return `${namespace}/quoteDrafts/`;
}
