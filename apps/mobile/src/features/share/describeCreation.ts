import type { ShareLink } from "@sheetwright/core/api/share";
import { formatDay } from "@sheetwright/core/text/formatDate";

/** Returns `created today` or `created 5 Jan`. */
export function describeCreation({ createdAt }: ShareLink): string {
  const day = formatDay(createdAt, new Date());
  return `created ${day[0].toLowerCase()}${day.slice(1)}`;
}
