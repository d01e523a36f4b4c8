import type { ProjectInputs } from "../projects/projectInputs";
import { ignoreCorruption } from "../storage/storageError";
import { loadLocalCopy } from "./localCopies";
import { listOperations } from "./outboxOperations";
import { countUnsyncedChanges } from "./pendingChanges";
import { findProjectId, loadAncestors } from "./projectOwnership";
import type { LocalWorkspace } from "./workspaceRegistry";

/** A workspace that is still on the device, although the user is no longer a member of it. */
export interface RemovedWorkspace {
  id: string;
  /** Null when the device never pulled it. */
  name: string | null;
  unsyncedChangeCount: number;
  /** The projects that hold unsynced changes. */
  localCopies: ProjectInputs[];
}

/** A corrupt collection can no longer be pulled again, so its project is left out of `localCopies`. */
export async function loadRemovedWorkspace({
  id,
  store,
}: LocalWorkspace): Promise<RemovedWorkspace> {
  const operations = listOperations(store.state.getState().outbox).filter(
    ({ entityType, changedValues }) =>
      !(entityType === "project" && changedValues.deletedAt),
  );
  await loadAncestors(store, operations).catch(ignoreCorruption);
  const state = store.state.getState();
  const projectIds = new Set(
    operations.map((operation) => findProjectId(state, operation)),
  );
  const localCopies = await Promise.all(
    [...projectIds].map((projectId) =>
      loadLocalCopy(store, projectId).catch(ignoreCorruption),
    ),
  );
  return {
    id,
    name: state.feed?.workspaceName ?? null,
    unsyncedChangeCount: countUnsyncedChanges(state),
    localCopies: [
      ...localCopies,
      ...state.failures.map(({ localCopy }) => localCopy),
    ].filter((localCopy) => localCopy !== null),
  };
}
