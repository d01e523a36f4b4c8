import type { ErrorCode } from "../api/errors";

/** "unreachable" covers no response, a timeout and a response that is not the API's, such as a captive portal's page. */
type ApiErrorCode = ErrorCode | "unreachable";

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  field?: string;
  retryAfterMs?: number;
}

/** A failed API request. `message` is written for users. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  /** The dotted path of the input that the server refused. */
  readonly field: string | undefined;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(details: ApiErrorDetails, cause?: unknown) {
    super(details.message, { cause });
    this.code = details.code;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
