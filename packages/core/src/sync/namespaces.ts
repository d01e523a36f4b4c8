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
