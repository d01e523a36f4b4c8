import { z } from "zod";

/** Every error code of the API, with its HTTP status. Only `unauthorized` ends a session. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  invalid_id_token: 400,
  unauthorized: 401,
  account_required: 403,
  not_member: 403,
  admin_required: 403,
  trial_used: 403,
  quota_exceeded: 403,
  plan_required: 403,
  not_found: 404,
  already_member: 409,
  last_admin: 409,
  successor_required: 409,
  receipt_in_use: 409,
  limit_reached: 409,
  job_not_completed: 409,
  invitation_unavailable: 410,
  project_purged: 410,
  payload_too_large: 413,
  invalid_layout: 422,
  invalid_receipt: 422,
  idempotency_conflict: 422,
  too_many_attempts: 429,
  rate_limited: 429,
  fair_use: 429,
  internal: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorDetailsSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** Written for users; the app shows it as it is. */
  message: z.string(),
  /** The dotted path of the input that caused the error. */
  field: z.string().optional(),
});

/** The body of every response with a status of 400 or above. */
export const errorResponseSchema = z.object({ error: errorDetailsSchema });

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
