import type { WebhookPolicy } from "../features/webhooks/policy";

/** Lets tests and the dev server deliver webhooks to a receiver on this machine. */
export const LOOPBACK_POLICY: WebhookPolicy = {
  allowsHttp: true,
  allowedPrivateAddresses: ["127.0.0.1", "::1"],
};
