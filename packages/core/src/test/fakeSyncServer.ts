import { type FeedRecord, PUSH_PATHS } from "../api/sync";
import { applyOutbox } from "../records/applyOutbox";
import type { Collection, EntityRecord } from "../records/entities";
import type { SyncOperation } from "../records/operation";
import type { RunContent } from "../records/runContent";
import type { FakeServer } from "./fakeServer";

const PURGED_ERROR = {
  code: "project_purged",
  message: "This project was deleted and can no longer be restored.",
};

function isFeedRecord(
  change: FeedRecord | string | null,
): change is FeedRecord {
  return change !== null && typeof change !== "string";
}

/** One workspace of the stand-in. It applies every operation without validation and detects no conflicts. */
class FakeWorkspace {
  readonly runContents = new Map<string, RunContent>();
  private readonly recordsByKey = new Map<string, FeedRecord>();
  private readonly purgedProjectIds = new Set<string>();
  /** In revision order. A string is the ID of a purged project, and null was one of its records. */
  private changes: (FeedRecord | string | null)[] = [];

  listRecords(): FeedRecord[] {
    return [...this.recordsByKey.values()];
  }

  setRecord({ entityType, parentId }: Collection, record: EntityRecord): void {
    const item = { entityType, parentId, record };
    this.recordsByKey.set(`${entityType}/${record.id}`, item);
    this.changes.push(item);
  }

  /** Deletes the project with its records and conflicts. */
  purgeProject(projectId: string): void {
    const childIds = this.listRecords()
      .filter(({ parentId }) => parentId === projectId)
      .map(({ record }) => record.id);
    const ownerIds = new Set([projectId, ...childIds]);
    const isPurged = ({ parentId, record }: FeedRecord): boolean =>
      ownerIds.has(parentId ?? record.id) ||
      ("projectId" in record && record.projectId === projectId);

    for (const [key, item] of this.recordsByKey)
      if (isPurged(item)) this.recordsByKey.delete(key);
    this.changes = this.changes.map((change) =>
      isFeedRecord(change) && isPurged(change) ? null : change,
    );
    this.changes.push(projectId);
    this.purgedProjectIds.add(projectId);
  }

  applyOperation(operation: SyncOperation) {
    const { operationId, entityType, entityId, parentId } = operation;
    if (this.purgedProjectIds.has(parentId ?? entityId)) {
      return { operationId, status: "rejected", error: PURGED_ERROR };
    }

    const stored = this.recordsByKey.get(`${entityType}/${entityId}`);
    const records = stored ? [stored.record] : [];
    const entry = {
      id: operationId,
      sequence: 1,
      createdAt: new Date().toISOString(),
      entitlementIssuedAt: null,
      operations: [operation],
    };
    for (const record of applyOutbox(operation, records, [entry], null))
      this.setRecord(operation, record);
    return { operationId, status: "applied" };
  }

  getFeedPage(cursor: number, limit: number) {
    const changes = this.changes.slice(cursor, cursor + limit);
    return {
      records: changes.filter(isFeedRecord),
      purgedProjectIds: changes.filter((change) => typeof change === "string"),
      cursor: cursor + changes.length,
      hasMore: cursor + limit < this.changes.length,
    };
  }
}

/** Adds the sync routes to a `FakeServer`. */
export class FakeSyncServer {
  private readonly server: FakeServer;
  private readonly workspaces = new Map<unknown, FakeWorkspace>();

  constructor(server: FakeServer) {
    this.server = server;
    this.addPushRoutes();
    this.addPullRoutes();
  }

  getWorkspace(
    id: unknown = this.server.account.ownWorkspaceId,
  ): FakeWorkspace {
    const workspace = this.workspaces.get(id) ?? new FakeWorkspace();
    this.workspaces.set(id, workspace);
    return workspace;
  }

  private addPushRoutes(): void {
    for (const path of Object.values(PUSH_PATHS)) {
      this.server.setHandler(
        `PUT ${path.replace("{runId}", ":runId")}`,
        ({ body }) =>
          this.buildResponse(body.workspaceId, (workspace) => ({
            results: (body.operations as SyncOperation[]).map((operation) =>
              workspace.applyOperation(operation),
            ),
          })),
      );
    }
    this.server.setHandler("POST /runs", ({ body }) =>
      this.buildResponse(body.workspaceId, (workspace) => {
        const operation = body.operation as SyncOperation;
        workspace.runContents.set(
          operation.entityId,
          body.content as RunContent,
        );
        return {
          result: workspace.applyOperation(operation),
          entitlement: this.server.account.entitlement,
        };
      }),
    );
  }

  private addPullRoutes(): void {
    this.server.setHandler("GET /projects", ({ query }) =>
      this.buildResponse(query.workspaceId, (workspace) => ({
        records: workspace
          .listRecords()
          .filter(({ entityType }) => entityType === "project"),
      })),
    );
    this.server.setHandler("GET /changes", ({ query }) =>
      this.buildResponse(query.workspaceId, (workspace) =>
        workspace.getFeedPage(Number(query.cursor), Number(query.limit)),
      ),
    );
    this.server.setHandler("GET /runs/:runId/content", ({ path, query }) =>
      this.buildResponse(query.workspaceId, (workspace) =>
        workspace.runContents.get(path.split("/")[2]),
      ),
    );
  }

  private buildResponse(
    workspaceId: unknown,
    buildBody: (workspace: FakeWorkspace) => unknown,
  ) {
    const isMember = this.server.account.workspaces.some(
      ({ id }) => id === workspaceId,
    );
    return isMember
      ? { body: buildBody(this.getWorkspace(workspaceId)) }
      : {
          status: 403,
          body: { error: { code: "not_member", message: "Not a member" } },
        };
  }
}
