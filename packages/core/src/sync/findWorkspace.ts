import type { Account } from "../api/account";
import { workspaceScopeSchema } from "../api/fields";
import type { ApiClient } from "../client/apiClient";
import { hasErrorCode } from "../client/apiError";
import { PROJECTS } from "../records/collections";
import { RecordStorage } from "../records/recordStorage";
import type { DocumentStore } from "../storage/documentStore";
import { getWorkspaceNamespace } from "./namespaces";

interface WorkspaceSources {
  documents: DocumentStore;
  client: ApiClient;
  account: Account;
}

/** Searches the account's workspaces on the device, then requests `path`. */
async function findWorkspaceId(
  { documents, client, account }: WorkspaceSources,
  hasRecord: (storage: RecordStorage) => Promise<boolean>,
  path: string,
): Promise<string | null> {
  for (const { id } of account.workspaces) {
    const namespace = getWorkspaceNamespace(account.user.id, id);
    if (await hasRecord(new RecordStorage(documents, namespace))) return id;
  }
  try {
    const { workspaceId } = await client.sendRequest({
      method: "get",
      path,
      responseSchema: workspaceScopeSchema,
    });
    return workspaceId;
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}

/** Resolves to null when none of the account's workspaces has the run. */
export function findRunWorkspaceId(
  sources: WorkspaceSources,
  runId: string,
): Promise<string | null> {
  return findWorkspaceId(
    sources,
    async (storage) => (await storage.listStoredRunIds()).includes(runId),
    `/runs/${runId}/workspace`,
  );
}

/** Resolves to null when none of the account's workspaces has the project, deleted or not. */
export function findProjectWorkspaceId(
  sources: WorkspaceSources,
  projectId: string,
): Promise<string | null> {
  return findWorkspaceId(
    sources,
    async (storage) => {
      const projects = await storage.readServerRecords(PROJECTS);
      return projects.some(({ id }) => id === projectId);
    },
    `/projects/${projectId}/workspace`,
  );
}
