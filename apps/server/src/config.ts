import { availableParallelism } from "node:os";
import { z } from "zod";

const ENCRYPTION_KEY_BYTE_COUNT = 32;

const originSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => new URL(url).origin);
const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .transform((text) => text.split(",").map((item) => item.trim()))
  .default([]);

const encryptionKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, "base64"))
  .refine(
    (key) => key.length === ENCRYPTION_KEY_BYTE_COUNT,
    `Expected ${ENCRYPTION_KEY_BYTE_COUNT} bytes in base64`,
  );

/** The settings of the commands. */
const baseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.default(20),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
});

const workerConfigSchema = baseConfigSchema.extend({
  WEBHOOK_ENCRYPTION_KEY: encryptionKeySchema,
  // The default leaves one core to the event loop.
  WORKER_THREAD_COUNT: countSchema.default(
    Math.max(1, availableParallelism() - 1),
  ),
});

const serverConfigSchema = workerConfigSchema.extend({
  PORT: countSchema.default(3000),
  PUBLIC_URL: originSchema,
  WEB_DIRECTORY: z.string().optional(),
  WEBSITE_ORIGINS: listSchema.pipe(z.array(originSchema)),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  APPLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  IOS_APP_IDS: listSchema,
  ANDROID_PACKAGE_NAME: z.string().default("com.sheetwright.app"),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema,
  RATE_LIMIT_IP_PER_MINUTE: countSchema.default(30),
  RATE_LIMIT_SESSION_PER_MINUTE: countSchema.default(600),
  RATE_LIMIT_API_PER_MINUTE: countSchema.default(300),
  RATE_LIMIT_WEBHOOK_TESTS_PER_HOUR: countSchema.default(60),
  RATE_LIMIT_CODES_PER_HOUR: countSchema.default(10),
  RATE_LIMIT_INVITATIONS_PER_HOUR: countSchema.default(30),
});

export type BaseConfig = z.infer<typeof baseConfigSchema>;
export type WorkerConfig = z.infer<typeof workerConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Throws an error that names every missing or invalid setting. An empty value counts as missing. */
function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: NodeJS.ProcessEnv,
): T {
  const settings = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(settings), {
    error: (issue) =>
      issue.input === undefined ? "Missing" : z.locales.en().localeError(issue),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    ({ path, message }) => `  ${String(path[0])}: ${message}`,
  );
  throw new Error(`Invalid settings (see .env.example):\n${lines.join("\n")}`);
}

export function parseBaseConfig(environment: NodeJS.ProcessEnv): BaseConfig {
  return parseEnvironment(baseConfigSchema, environment);
}

export function parseWorkerConfig(
  environment: NodeJS.ProcessEnv,
): WorkerConfig {
  return parseEnvironment(workerConfigSchema, environment);
}

export function parseServerConfig(
  environment: NodeJS.ProcessEnv,
): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** Returns every origin that serves the website. Links in e-mails use the first. */
export function listWebsiteOrigins(config: ServerConfig): string[] {
  return [...config.WEBSITE_ORIGINS, config.PUBLIC_URL];
}
