import { copyLink } from "@/lib/copyLink";

/** Opens the browser's share sheet. Many desktop browsers have none, and copy the link. */
export async function sendLink(url: string, title: string): Promise<void> {
  if (!navigator.share) return copyLink(url);
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const isCancelled =
      error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) throw error;
  }
}
