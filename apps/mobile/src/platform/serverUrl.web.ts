/** The server hosts the website. */
export function getServerUrl(): string {
  return window.location.origin;
}
