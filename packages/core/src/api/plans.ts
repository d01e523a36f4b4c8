import { z } from "zod";
import { entitlementSchema } from "../plans/entitlement";
import { idSchema } from "../records/fields";

/**
 * `POST /quota/consume`: counts the calculation of `runId` once, or fails with
 * `trial_used`, `quota_exceeded` or `fair_use`. A run that a guest token consumed
 * is the trial, and uses none of the monthly quota of the account that uploads it.
 */
export const consumeRequestSchema = z.object({ runId: idSchema });

/** `POST /billing/verify`. `invalid_receipt` and `receipt_in_use` are final; retry any other failure. */
export const verifyReceiptRequestSchema = z.object({
  /** The store adapter's proof of one transaction. Only the server's `ReceiptVerifier` reads it. */
  receipt: z.string().min(1),
});

/** The response of both routes. */
export const entitlementResponseSchema = z.object({
  entitlement: entitlementSchema,
});
