import { copyText } from "@/lib/copyText";

/** Opens the browser's share sheet. Many desktop browsers have none, and copy the link. */
export async function sendLink(url: string, title: string): Promise<void> {
  if (!navigator.share) return copyText(url, "Link copied");
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const isCancelled =
      error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) throw error;
  }
}
