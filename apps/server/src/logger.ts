import { DrizzleQueryError } from "drizzle-orm";
import {
  type DestinationStream,
  type Logger,
  pino,
  stdSerializers,
} from "pino";
import type { BaseConfig } from "./config";

/** A `DrizzleQueryError` lists the query's parameters, so only its cause is logged. */
function serializeError(error: Error): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return stdSerializers.err(cause ?? error);
}

export function createLogger(
  config: BaseConfig,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level: config.LOG_LEVEL,
      serializers: { err: serializeError },
      // pg attaches the failing row as `detail` and the connection's settings as `client`.
      redact: ["err.detail", "err.client"],
    },
    destination,
  );
}
