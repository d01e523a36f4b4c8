import { sum } from "es-toolkit/math/sum";
import type { WorkspaceSummary } from "../api/account";
import { PROJECTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { LocalWorkspace } from "../sync/workspaceRegistry";

/** Counts the live projects that the user or guest of `store` created in it, without the sample. */
export async function countOwnProjects(store: RecordStore): Promise<number> {
  const projects = await store.loadRecords(PROJECTS);
  return projects.filter(
    (project) =>
      isLiveRecord(project) &&
      !project.isSample &&
      project.createdBy === store.userId,
  ).length;
}

function isNewerThanSummary(
  store: RecordStore,
  { revision }: WorkspaceSummary,
): boolean {
  const { outbox, feed } = store.state.getState();
  return outbox.length > 0 || (feed !== null && feed.cursor >= revision);
}

/** Sums over all of a user's workspaces, taking for each the device's count or the server's, whichever is newer. */
export async function countAllOwnProjects(
  summaries: readonly WorkspaceSummary[],
  localWorkspaces: readonly LocalWorkspace[],
): Promise<number> {
  const counts = await Promise.all(
    summaries.map((summary) => {
      const store = localWorkspaces.find(({ id }) => id === summary.id)?.store;
      return store && isNewerThanSummary(store, summary)
        ? countOwnProjects(store)
        : summary.ownProjectCount;
    }),
  );
  return sum(counts);
}
