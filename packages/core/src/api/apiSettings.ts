import { z } from "zod";
import { idSchema, nameSchema, timestampSchema } from "../records/fields";

export const API_REFERENCE_PATH = "/v1/docs";

/** The events that a webhook can subscribe to. */
export const WEBHOOK_EVENTS = ["job.completed", "job.failed"] as const;
export const WEBHOOK_TIMEOUT_MS = 15_000;

const MAX_URL_LENGTH = 2_000;
const URL_MESSAGE = "Enter a full address that starts with https://.";

const webhookEventSchema = z.enum(WEBHOOK_EVENTS);

export const apiKeyRequestSchema = z.object({ label: nameSchema });

const apiKeySchema = apiKeyRequestSchema.extend({
  id: idSchema,
  /** The last characters of the key. */
  suffix: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});

export const webhookRequestSchema = z.object({
  url: z
    .url({ protocol: /^https?$/, normalize: true, error: URL_MESSAGE })
    .max(MAX_URL_LENGTH, "Use at most 2,000 characters."),
  events: z
    .array(webhookEventSchema)
    .min(1, "Choose at least one event.")
    .max(WEBHOOK_EVENTS.length),
});

const webhookSchema = webhookRequestSchema.extend({
  id: idSchema,
  lastAttemptAt: timestampSchema.nullable(),
  /** The HTTP status of the last attempt; null when it got no response. */
  lastStatus: z.int().nullable(),
  /** True from a 410 response until a test delivery succeeds. */
  isDisabled: z.boolean(),
});

/** The keys and webhooks that one member has in one workspace. */
export const apiSettingsSchema = z.object({
  apiKeys: z.array(apiKeySchema),
  webhooks: z.array(webhookSchema),
});

/** The only response that holds a new API key or a webhook's signing secret. */
export const createdSecretSchema = z.object({
  id: idSchema,
  secret: z.string(),
});

export const testDeliverySchema = webhookSchema.pick({ lastStatus: true });

export type ApiKey = z.infer<typeof apiKeySchema>;
export type ApiSettings = z.infer<typeof apiSettingsSchema>;
export type CreatedSecret = z.infer<typeof createdSecretSchema>;
export type TestDelivery = z.infer<typeof testDeliverySchema>;
export type Webhook = z.infer<typeof webhookSchema>;
export type WebhookEvent = z.infer<typeof webhookEventSchema>;
export type WebhookRequest = z.infer<typeof webhookRequestSchema>;

export function isSuccessStatus(status: number | null): boolean {
  return status !== null && status >= 200 && status < 300;
}
