const UNREACHABLE_LIMIT = "1000000";

export const HIGH_RATE_LIMITS = {
  RATE_LIMIT_IP_PER_MINUTE: UNREACHABLE_LIMIT,
  RATE_LIMIT_SESSION_PER_MINUTE: UNREACHABLE_LIMIT,
  RATE_LIMIT_CODES_PER_HOUR: UNREACHABLE_LIMIT,
  RATE_LIMIT_INVITATIONS_PER_HOUR: UNREACHABLE_LIMIT,
};

/** Every required setting but `DATABASE_URL`. */
export const TEST_SETTINGS = {
  ...HIGH_RATE_LIMITS,
  PUBLIC_URL: "https://sheetwright.example",
  AUTH_SECRET: "a-secret-that-only-tests-use-0123456789",
  SMTP_URL: "smtp://smtp.invalid",
  MAIL_FROM: "Sheetwright <hello@sheetwright.example>",
};
