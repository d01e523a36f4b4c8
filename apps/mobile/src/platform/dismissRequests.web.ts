/** Calls `listener` on the Escape key. Returns the unsubscribe function. */
export function subscribeToDismissRequests(listener: () => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === "Escape") listener();
  }

  // TextInput stops key events from bubbling, so listen in the capture phase.
  document.addEventListener("keydown", handleKeyDown, true);
  return () => document.removeEventListener("keydown", handleKeyDown, true);
}
