import type { Readable } from "node:stream";
import { WEBHOOK_TIMEOUT_MS } from "@sheetwright/core/api/apiSettings";
import axios from "axios";
import { getUnixTime } from "date-fns/getUnixTime";
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from "request-filtering-agent";
import { Webhook } from "standardwebhooks";
import type { WebhookPolicy } from "./policy";

/** Both fields stay the same across the attempts of one delivery. */
export interface WebhookMessage {
  id: string;
  body: string;
}

/** Signs and sends `message`. Resolves to the response's status, and rejects when there is no response. */
export async function postMessage(
  { id, body }: WebhookMessage,
  { url, secret }: { url: string; secret: string },
  policy: WebhookPolicy,
): Promise<number> {
  const sentAt = new Date();
  // The agents check each resolved address as they connect, which also stops DNS rebinding.
  const agentOptions = { allowIPAddressList: policy.allowedPrivateAddresses };
  const response = await axios.post<Readable>(url, Buffer.from(body), {
    headers: {
      "Content-Type": "application/json",
      "User-Agent": "Sheetwright-Webhooks",
      "webhook-id": id,
      "webhook-timestamp": getUnixTime(sentAt),
      "webhook-signature": new Webhook(secret).sign(id, sentAt, body),
    },
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // A proxy would hide the destination from the agents.
    proxy: false,
    maxRedirects: 0,
    responseType: "stream",
    decompress: false,
    validateStatus: null,
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
  response.data.destroy();
  return response.status;
}
