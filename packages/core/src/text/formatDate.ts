import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { lowerFirst } from "es-toolkit/string/lowerFirst";

/** Appends the year once the month's name is ambiguous without it. */
function formatDate(timestamp: string, pattern: string, now: Date): string {
  const needsYear = differenceInCalendarMonths(now, timestamp) >= 12;
  return format(timestamp, needsYear ? `${pattern} yyyy` : pattern);
}

/** Formats the local day of `timestamp` relative to `now`: Today, Yesterday, 5 Jan, 18 Dec 2025. */
export function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return formatDate(timestamp, "d MMM", now);
}

/** Like `formatDay`, for the middle of a sentence: today, yesterday, 5 Jan. */
export function formatDayInSentence(timestamp: string, now: Date): string {
  return lowerFirst(formatDay(timestamp, now));
}

/** Formats the week or month of `timestamp` relative to `now`: This week, Last week, December. */
export function formatPeriod(timestamp: string, now: Date): string {
  // Negative when `timestamp` comes from a clock that is ahead of this device's.
  const weekCount = differenceInCalendarISOWeeks(now, timestamp);
  if (weekCount <= 0) return "This week";
  if (weekCount === 1) return "Last week";
  return formatDate(timestamp, "MMMM", now);
}
