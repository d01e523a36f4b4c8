/** NetInfo's web version ignores these two events in browsers that have `navigator.connection`. */
export function subscribeToConnectivity(
  listener: (isOnline: boolean) => void,
): () => void {
  const controller = new AbortController();
  const notifyListener = (): void => listener(navigator.onLine);
  for (const eventName of ["online", "offline"]) {
    window.addEventListener(eventName, notifyListener, {
      signal: controller.signal,
    });
  }
  notifyListener();
  return () => controller.abort();
}
