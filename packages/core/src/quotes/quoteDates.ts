import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Returns the local day of `date` as an ISO 8601 date. */
export function formatIsoDay(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Formats the day that is `dayCount` days after `issuedOn`: `8 January 2027`. */
export function formatQuoteDate(issuedOn: string, dayCount = 0): string {
  return format(addDays(parseISO(issuedOn), dayCount), "d MMMM yyyy");
}
