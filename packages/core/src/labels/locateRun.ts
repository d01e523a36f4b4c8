import type { Account } from "../api/account";
import { workspaceScopeSchema } from "../api/fields";
import type { ApiClient } from "../client/apiClient";
import { hasErrorCode } from "../client/apiError";
import { getRunCollection, PROJECTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import { RecordStorage } from "../records/recordStorage";
import type { RecordStore } from "../records/recordStore";
import type { DocumentStore } from "../storage/documentStore";
import { getWorkspaceNamespace } from "../sync/namespaces";

/** Resolves to null unless a live project in `store` has the run. */
export async function findRunProjectId(
  store: RecordStore,
  runId: string,
): Promise<string | null> {
  const projects = await store.loadRecords(PROJECTS);
  for (const project of projects.filter(isLiveRecord)) {
    const runs = await store.loadRecords(getRunCollection(project.id));
    if (runs.some((run) => run.id === runId && isLiveRecord(run)))
      return project.id;
  }
  return null;
}

async function fetchRunWorkspaceId(
  client: ApiClient,
  runId: string,
): Promise<string | null> {
  try {
    const { workspaceId } = await client.sendRequest({
      method: "get",
      path: `/runs/${runId}/workspace`,
      responseSchema: workspaceScopeSchema,
    });
    return workspaceId;
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}

/** Searches the account's workspaces on the device, then on the server. Resolves to null when none has the run. */
export async function findRunWorkspaceId(
  documents: DocumentStore,
  client: ApiClient,
  { user, workspaces }: Account,
  runId: string,
): Promise<string | null> {
  for (const { id } of workspaces) {
    const storage = new RecordStorage(
      documents,
      getWorkspaceNamespace(user.id, id),
    );
    if ((await storage.listStoredRunIds()).includes(runId)) return id;
  }
  return fetchRunWorkspaceId(client, runId);
}
