import { createHmac, randomInt } from "node:crypto";
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from "@sheetwright/core/api/auth";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, sql } from "drizzle-orm";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { consumeRateLimit } from "../rateLimits/service";
import { buildCodeEmail } from "./codeEmail";
import { emailCodes } from "./tables";

const MAX_ATTEMPT_COUNT = 5;

/** A keyed hash, because a million candidates are quickly tried against a plain one. */
function hashCode(secret: string, email: string, code: string): string {
  return createHmac("sha256", secret).update(`${email}:${code}`).digest("hex");
}

/** Sends a new code to `email`, which replaces any earlier one. */
export async function sendEmailCode(
  dependencies: ServerDependencies,
  email: string,
): Promise<void> {
  const { config, database, mailer, getCurrentTime } = dependencies;
  await consumeRateLimit(dependencies, "RATE_LIMIT_CODES_PER_HOUR", email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    "0",
  );
  const values = {
    email,
    codeHash: hashCode(config.AUTH_SECRET, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(getCurrentTime(), EMAIL_CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(emailCodes)
    .values(values)
    .onConflictDoUpdate({ target: emailCodes.email, set: values });
  await mailer.sendMail(buildCodeEmail(email, code));
}

/** Consumes the code of `email`, or throws. It takes no transaction: a failed attempt must stay counted. */
export async function consumeEmailCode(
  { config, database, getCurrentTime }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const options = { field: "code" };
  const [attempt] = await database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        gt(emailCodes.expiresAt, getCurrentTime()),
      ),
    )
    .returning({ count: emailCodes.attemptCount });
  if (!attempt) {
    throw new ApiError(
      "code_expired",
      "This code has expired. Ask for a new one.",
      options,
    );
  }
  if (attempt.count > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      "too_many_attempts",
      "Too many wrong tries. Ask for a new code.",
      options,
    );
  }

  const codeHash = hashCode(config.AUTH_SECRET, email, code);
  const { rowCount } = await database
    .delete(emailCodes)
    .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, codeHash)));
  if (rowCount === 0) {
    throw new ApiError(
      "invalid_code",
      "That code isn’t right. Check the latest e-mail and try again.",
      options,
    );
  }
}
