import { secondsInHour, secondsInMinute } from "date-fns/constants";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { rateLimits } from "./tables";

/** The window of each limit, by the setting that holds its request count. */
const WINDOW_SECONDS = {
  RATE_LIMIT_IP_PER_MINUTE: secondsInMinute,
  RATE_LIMIT_SESSION_PER_MINUTE: secondsInMinute,
  RATE_LIMIT_API_PER_MINUTE: secondsInMinute,
  RATE_LIMIT_WEBHOOK_TESTS_PER_HOUR: secondsInHour,
  RATE_LIMIT_CODES_PER_HOUR: secondsInHour,
  RATE_LIMIT_INVITATIONS_PER_HOUR: secondsInHour,
};

function createRateLimitError(waitMs: number): ApiError {
  const waitText = formatDistanceStrict(0, waitMs, { roundingMethod: "ceil" });
  return new ApiError(
    "rate_limited",
    `Too many tries. Try again in ${waitText}.`,
    {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    },
  );
}

/** Counts one request of `key` and throws `rate_limited` when it exceeds the limit in `settingName`. */
export async function consumeRateLimit(
  { config, database }: ServerDependencies,
  settingName: keyof typeof WINDOW_SECONDS,
  key: string,
): Promise<void> {
  // The limiter keeps its state in the table, which the migration creates and the worker clears.
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: settingName,
    points: config[settingName],
    duration: WINDOW_SECONDS[settingName],
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? createRateLimitError(rejection.msBeforeNext)
      : rejection;
  }
}
