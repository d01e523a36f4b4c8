import { type RunUploadRequest, runUploadResponseSchema } from "../api/runs";
import {
  type FeedPage,
  type FeedRecord,
  feedPageSchema,
  getPushPath,
  type OperationResult,
  projectListSchema,
  pushResponseSchema,
  RUN_UPLOAD_PATH,
} from "../api/sync";
import { consumeQuota } from "../client/accountRequests";
import type { ApiClient } from "../client/apiClient";
import { fetchTeam } from "../client/teamRequests";
import type { Entitlement } from "../plans/entitlement";
import type { SyncOperation } from "../records/operation";
import { type RunContent, runContentSchema } from "../records/runContent";

/** A run of 2 MB takes 16 s at 1 Mbit/s. */
const RUN_TRANSFER_TIMEOUT_MS = 60_000;

/** The requests that sync one workspace. */
export class SyncApi {
  private readonly client: ApiClient;
  private readonly workspaceId: string;
  private readonly abortController = new AbortController();

  constructor(client: ApiClient, workspaceId: string) {
    const { signal } = this.abortController;
    this.client = {
      sendRequest: (request) => client.sendRequest({ ...request, signal }),
    };
    this.workspaceId = workspaceId;
  }

  /** Makes the open requests and all later ones reject, even if their responses arrive. */
  abortRequests(): void {
    this.abortController.abort();
  }

  /** All `operations` must have the same push path. */
  async pushOperations(
    operations: SyncOperation[],
  ): Promise<OperationResult[]> {
    const { results } = await this.client.sendRequest({
      method: "put",
      path: getPushPath(operations[0]),
      body: { workspaceId: this.workspaceId, operations },
      responseSchema: pushResponseSchema,
    });
    return results;
  }

  uploadRun(
    operation: SyncOperation,
    details: Omit<RunUploadRequest, "workspaceId" | "operation">,
  ): Promise<{ result: OperationResult; entitlement: Entitlement }> {
    return this.client.sendRequest({
      method: "post",
      path: RUN_UPLOAD_PATH,
      body: { workspaceId: this.workspaceId, operation, ...details },
      responseSchema: runUploadResponseSchema,
      timeoutMs: RUN_TRANSFER_TIMEOUT_MS,
    });
  }

  async consumeTrial(runId: string, guestToken: string): Promise<void> {
    await consumeQuota(this.client, runId, guestToken);
  }

  async fetchProjectList(): Promise<FeedRecord[]> {
    const { records } = await this.client.sendRequest({
      method: "get",
      path: "/projects",
      query: { workspaceId: this.workspaceId },
      responseSchema: projectListSchema,
    });
    return records;
  }

  fetchFeedPage(cursor: number, limit: number): Promise<FeedPage> {
    return this.client.sendRequest({
      method: "get",
      path: "/changes",
      query: { workspaceId: this.workspaceId, cursor, limit },
      responseSchema: feedPageSchema,
    });
  }

  fetchRunContent(runId: string): Promise<RunContent> {
    return this.client.sendRequest({
      method: "get",
      path: `/runs/${runId}/content`,
      query: { workspaceId: this.workspaceId },
      responseSchema: runContentSchema,
      timeoutMs: RUN_TRANSFER_TIMEOUT_MS,
    });
  }

  /** Resolves to the members' display names by user ID. */
  async fetchMemberNames(): Promise<Record<string, string>> {
    const { members } = await fetchTeam(this.client, this.workspaceId);
    return Object.fromEntries(
      members.map(({ userId, displayName }) => [userId, displayName]),
    );
  }
}
