import {
  type ShareLink,
  type ShareLinkQuery,
  type ShareRequest,
  shareLinkListSchema,
  shareLinkSchema,
} from "../api/share";
import { type ApiClient, noContentSchema } from "./apiClient";
import { hasErrorCode } from "./apiError";

export function createShareLink(
  client: ApiClient,
  body: ShareRequest,
): Promise<ShareLink> {
  return client.sendRequest({
    method: "post",
    path: "/share",
    body,
    responseSchema: shareLinkSchema,
  });
}

/** Resolves to no links for a project that has not synced yet. */
export async function fetchShareLinks(
  client: ApiClient,
  query: ShareLinkQuery,
): Promise<ShareLink[]> {
  try {
    const { links } = await client.sendRequest({
      method: "get",
      path: "/share",
      query,
      responseSchema: shareLinkListSchema,
    });
    return links;
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return [];
    throw error;
  }
}

export function revokeShareLink(
  client: ApiClient,
  shareLinkId: string,
): Promise<void> {
  return client.sendRequest({
    method: "delete",
    path: `/share/${shareLinkId}`,
    responseSchema: noContentSchema,
  });
}
