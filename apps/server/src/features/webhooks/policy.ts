/** Where webhooks may be sent. Every public https address is allowed. */
export interface WebhookPolicy {
  allowsHttp: boolean;
  /** IP addresses that are allowed although they are not public. */
  allowedPrivateAddresses: string[];
}

export const PUBLIC_HTTPS_POLICY: WebhookPolicy = {
  allowsHttp: false,
  allowedPrivateAddresses: [],
};
