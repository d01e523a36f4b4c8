import axios, {
  type AxiosAdapter,
  type AxiosError,
  type GenericAbortSignal,
  isAxiosError,
} from "axios";
import axiosRetry, { exponentialDelay, isNetworkError } from "axios-retry";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import { z } from "zod";
import { errorResponseSchema } from "../api/errors";
import { ApiError } from "./apiError";

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const IDEMPOTENT_METHODS = ["get", "put"];

/** The `responseSchema` of a route that answers 204. */
export const noContentSchema = z.literal("").transform((): void => undefined);

interface ApiRequest<T> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  responseSchema: z.ZodType<T>;
  timeoutMs?: number;
  /** Replaces the session's token. */
  token?: string;
  signal?: GenericAbortSignal;
}

export interface ApiClient {
  /** Resolves to the parsed response body, or rejects with an `ApiError`. */
  sendRequest<T>(request: ApiRequest<T>): Promise<T>;
}

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the token that `getToken` still returns. */
  onUnauthorized: () => void;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
}

/** A timeout or a 429 is not repeated here, because the caller would wait too long for the result. */
function isRetryable(error: AxiosError): boolean {
  const isServerError = (error.response?.status ?? 0) >= 500;
  return (
    IDEMPOTENT_METHODS.includes(error.config?.method ?? "") &&
    (isNetworkError(error) || isServerError)
  );
}

function convertError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorResponseSchema.safeParse(response?.data);
  if (!response || !body.success) {
    const message =
      "Can’t reach Sheetwright. Check your connection and try again.";
    // The cause is text, because an AxiosError holds the token and would put it in logs.
    return new ApiError({ code: "unreachable", message }, String(error));
  }

  const retryAfterSeconds = Number(response.headers["retry-after"]) || 0;
  return new ApiError({
    ...body.data.error,
    retryAfterMs: secondsToMilliseconds(retryAfterSeconds),
  });
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
  adapter,
}: ApiClientOptions): ApiClient {
  const instance = axios.create({ baseURL: baseUrl, adapter });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: exponentialDelay,
  });

  return {
    async sendRequest<T>(request: ApiRequest<T>): Promise<T> {
      const token = request.token ?? getToken();
      try {
        const { data } = await instance.request({
          method: request.method,
          url: request.path,
          params: request.query,
          data: request.body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
          signal: request.signal,
        });
        return request.responseSchema.parse(data);
      } catch (error) {
        const apiError = convertError(error);
        const isCurrentToken = token !== null && token === getToken();
        if (apiError.code === "unauthorized" && isCurrentToken)
          onUnauthorized();
        throw apiError;
      }
    },
  };
}
