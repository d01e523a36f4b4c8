import { z } from "zod";
import { lengthUnitSchema } from "../records/fields";
import { accountSchema } from "./account";
import { emailSchema, tokenSchema } from "./fields";

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/**
 * The response of `POST /auth/guest`. A guest token is accepted only by
 * `POST /quota/consume` and `POST /auth/sign-out`.
 */
export const guestSessionSchema = z.object({
  token: tokenSchema,
  anonymousTrialUsed: z.boolean(),
});

/** `POST /auth/code`: replaces any earlier code for `email`. Answers 204. */
export const sendCodeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/verify`: creates the account on first use. */
export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .regex(
      new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
      `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`,
    ),
  /** From a `codeRequired` response of `POST /auth/oauth`; links that identity to the account. */
  linkToken: tokenSchema.optional(),
  /** Used only when the account is created. */
  defaultUnit: lengthUnitSchema.optional(),
});

/** The response of `POST /auth/verify`. Send `token` as `Authorization: Bearer <token>`. */
export const signInResponseSchema = z.object({
  status: z.literal("signedIn"),
  token: tokenSchema,
  account: accountSchema,
  isNewAccount: z.boolean(),
});

export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
