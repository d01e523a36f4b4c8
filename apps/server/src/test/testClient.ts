import { accountSchema } from "@sheetwright/core/api/account";
import { signInResponseSchema } from "@sheetwright/core/api/auth";
import { errorResponseSchema } from "@sheetwright/core/api/errors";
import {
  type RunUploadRequest,
  runUploadResponseSchema,
} from "@sheetwright/core/api/runs";
import {
  feedPageSchema,
  getPushPath,
  MAX_FEED_PAGE_SIZE,
  pushResponseSchema,
} from "@sheetwright/core/api/sync";
import { teamSchema } from "@sheetwright/core/api/teams";
import type { EntityType } from "@sheetwright/core/records/entities";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import {
  createOperation,
  createProjectOperations,
  createRunUpload,
} from "./factories";

/** Sends JSON requests, with a session token if it has one. */
export class TestClient {
  readonly token: string | undefined;
  private readonly serverUrl: string;

  constructor(serverUrl: string, token?: string) {
    this.serverUrl = serverUrl;
    this.token = token;
  }

  /** Throws when an error response does not have the API's error format. */
  async sendRequest(
    method: string,
    path: string,
    requestBody?: unknown,
    headers: Record<string, string> = {},
  ) {
    const response = await fetch(`${this.serverUrl}${path}`, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: JSON.stringify(requestBody),
    });
    const text = await response.text();
    const isJson = response.headers.get("Content-Type") === "application/json";
    const body = isJson ? JSON.parse(text) : null;
    const errorCode = response.ok
      ? null
      : errorResponseSchema.parse(body).error.code;
    return {
      status: response.status,
      headers: response.headers,
      body,
      errorCode,
    };
  }

  get(path: string) {
    return this.sendRequest("GET", path);
  }

  post(path: string, body?: unknown) {
    return this.sendRequest("POST", path, body);
  }

  put(path: string, body: unknown) {
    return this.sendRequest("PUT", path, body);
  }

  patch(path: string, body: unknown) {
    return this.sendRequest("PATCH", path, body);
  }

  delete(path: string) {
    return this.sendRequest("DELETE", path);
  }
}

/** A signed-in device. Its methods parse each response with the schema that the app uses. */
export class TestUser extends TestClient {
  readonly userId: string;
  readonly email: string;
  /** The workspace that the methods address; at first the user's own. */
  workspaceId: string;

  constructor(serverUrl: string, signInResponse: unknown) {
    const { token, account } = signInResponseSchema.parse(signInResponse);
    super(serverUrl, token);
    this.userId = account.user.id;
    this.email = account.user.email;
    this.workspaceId = account.ownWorkspaceId;
  }

  async getAccount() {
    return accountSchema.parse((await this.get("/me")).body);
  }

  async getEntitlement() {
    return (await this.getAccount()).entitlement;
  }

  async getTeam() {
    const { body } = await this.get(`/workspaces/${this.workspaceId}/team`);
    return teamSchema.parse(body);
  }

  /** A change that already has an `operationId` keeps it. */
  async pushChanges(changes: RecordChange[]) {
    const { body } = await this.put(getPushPath(changes[0]), {
      workspaceId: this.workspaceId,
      operations: changes.map(createOperation),
    });
    return pushResponseSchema.parse(body).results;
  }

  async pushProject(inputs = createProjectInputs()) {
    await this.pushChanges(createProjectOperations(inputs));
    return inputs;
  }

  async uploadRun(run: UnsavedRun, overrides: Partial<RunUploadRequest> = {}) {
    const request = { ...createRunUpload(this.workspaceId, run), ...overrides };
    return runUploadResponseSchema.parse(
      (await this.post("/runs", request)).body,
    );
  }

  async pullPage(cursor = 0, limit = MAX_FEED_PAGE_SIZE) {
    const { body } = await this.get(
      `/changes?workspaceId=${this.workspaceId}&cursor=${cursor}&limit=${limit}`,
    );
    return feedPageSchema.parse(body);
  }

  /** Resolves to the records of `entityType` on the feed's first page. */
  async pullRecords(entityType: EntityType) {
    const { records } = await this.pullPage();
    return records
      .filter((item) => item.entityType === entityType)
      .map(({ record }) => record);
  }
}
