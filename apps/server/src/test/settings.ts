const HIGH_RATE_LIMIT = "1000000";

/** Every required setting but `DATABASE_URL`, and rate limits that a test suite does not reach. */
export const TEST_SETTINGS = {
  PUBLIC_URL: "https://sheetwright.example",
  AUTH_SECRET: "a-secret-that-only-tests-use-0123456789",
  WEBHOOK_ENCRYPTION_KEY: btoa("a-key-that-only-tests-use-012345"),
  WORKER_THREAD_COUNT: "1",
  SMTP_URL: "smtp://smtp.invalid",
  MAIL_FROM: "Sheetwright <hello@sheetwright.example>",
  RATE_LIMIT_IP_PER_MINUTE: HIGH_RATE_LIMIT,
  RATE_LIMIT_SESSION_PER_MINUTE: HIGH_RATE_LIMIT,
  RATE_LIMIT_API_PER_MINUTE: HIGH_RATE_LIMIT,
  RATE_LIMIT_WEBHOOK_TESTS_PER_HOUR: HIGH_RATE_LIMIT,
  RATE_LIMIT_CODES_PER_HOUR: HIGH_RATE_LIMIT,
  RATE_LIMIT_INVITATIONS_PER_HOUR: HIGH_RATE_LIMIT,
};
