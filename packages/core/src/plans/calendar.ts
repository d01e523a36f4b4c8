/** Returns the UTC month of `time` as YYYY-MM. */
export function getCalcMonth(time: Date): string {
  return time.toISOString().slice(0, "YYYY-MM".length);
}

/** Returns the start of the UTC day of `time`. */
export function getUtcDayStart(time: Date): Date {
  return new Date(
    Date.UTC(time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate()),
  );
}

/** Returns the start of the UTC month after that of `time`. */
export function getQuotaResetTime(time: Date): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth() + 1));
}
