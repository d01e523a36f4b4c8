import type { Href } from "expo-router";
import { z } from "zod";

const signInReasonSchema = z.enum([
  "trialUsed",
  "purchase",
  "share",
  "team",
  "invitation",
  "link",
]);

/** The URL parameters that every sign-in step passes on. An invalid value is dropped. */
export const signInParamsSchema = z.object({
  reason: signInReasonSchema.optional().catch(undefined),
  /** The in-app path that opens after sign-in; never another site's URL. */
  returnTo: z
    .string()
    .regex(/^\/(\w|$)/)
    .optional()
    .catch(undefined),
});

export type SignInReason = z.infer<typeof signInReasonSchema>;
export type SignInParams = z.infer<typeof signInParamsSchema>;

export function getSignInRoute(params: SignInParams): Href {
  return { pathname: "/welcome", params };
}
