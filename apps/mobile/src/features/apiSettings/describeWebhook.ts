import { isSuccessStatus } from "@sheetwright/core/api/apiSettings";

/** Returns `url` without the parts that every address has. */
export function formatWebhookUrl(url: string): string {
  return url.replace(/^https:\/\/|\/$/g, "");
}

export function describeDelivery(status: number | null): string {
  return `${isSuccessStatus(status) ? "Delivered" : "Failed"} · ${status ?? "not reached"}`;
}
