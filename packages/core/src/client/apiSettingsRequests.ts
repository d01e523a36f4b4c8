import {
  type ApiSettings,
  apiSettingsSchema,
  type CreatedSecret,
  createdSecretSchema,
  type TestDelivery,
  testDeliverySchema,
  WEBHOOK_TIMEOUT_MS,
  type WebhookRequest,
} from "../api/apiSettings";
import { type ApiClient, noContentSchema } from "./apiClient";

/** The server answers when the delivery has ended. */
const TEST_DELIVERY_TIMEOUT_MS = WEBHOOK_TIMEOUT_MS + 10_000;

export function fetchApiSettings(
  client: ApiClient,
  workspaceId: string,
): Promise<ApiSettings> {
  return client.sendRequest({
    method: "get",
    path: `/workspaces/${workspaceId}/api-settings`,
    responseSchema: apiSettingsSchema,
  });
}

export function createApiKey(
  client: ApiClient,
  workspaceId: string,
  label: string,
): Promise<CreatedSecret> {
  return client.sendRequest({
    method: "post",
    path: `/workspaces/${workspaceId}/api-keys`,
    body: { label },
    responseSchema: createdSecretSchema,
  });
}

export function revokeApiKey(
  client: ApiClient,
  apiKeyId: string,
): Promise<void> {
  return client.sendRequest({
    method: "delete",
    path: `/api-keys/${apiKeyId}`,
    responseSchema: noContentSchema,
  });
}

export function createWebhook(
  client: ApiClient,
  workspaceId: string,
  body: WebhookRequest,
): Promise<CreatedSecret> {
  return client.sendRequest({
    method: "post",
    path: `/workspaces/${workspaceId}/webhooks`,
    body,
    responseSchema: createdSecretSchema,
  });
}

export function updateWebhook(
  client: ApiClient,
  webhookId: string,
  body: WebhookRequest,
): Promise<void> {
  return client.sendRequest({
    method: "put",
    path: `/webhooks/${webhookId}`,
    body,
    responseSchema: noContentSchema,
  });
}

export function deleteWebhook(
  client: ApiClient,
  webhookId: string,
): Promise<void> {
  return client.sendRequest({
    method: "delete",
    path: `/webhooks/${webhookId}`,
    responseSchema: noContentSchema,
  });
}

export function sendTestDelivery(
  client: ApiClient,
  webhookId: string,
): Promise<TestDelivery> {
  return client.sendRequest({
    method: "post",
    path: `/webhooks/${webhookId}/test`,
    responseSchema: testDeliverySchema,
    timeoutMs: TEST_DELIVERY_TIMEOUT_MS,
  });
}
