import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** Formats the local day of `timestamp` relative to `now`: Today, Yesterday, 5 Jan, 18 Dec 2025. */
export function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(timestamp, isSameYear(timestamp, now) ? "d MMM" : "d MMM yyyy");
}
