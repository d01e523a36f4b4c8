import type { ErrorCode, ErrorDetails } from "@sheetwright/core/api/errors";
import { z } from "zod";

export const INVALID_REQUEST_MESSAGE =
  "The server couldn’t read this. Update the app and try again.";

// Replaces Zod's technical default messages. A message that a schema declares takes precedence.
z.config({ customError: () => INVALID_REQUEST_MESSAGE });

interface ApiErrorOptions extends ErrorOptions {
  field?: string;
  retryAfterSeconds?: number;
}

/** An expected failure. Its `message` is shown to users. */
export class ApiError extends Error {
  readonly details: ErrorDetails;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.details = { code, message, field: options.field };
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
