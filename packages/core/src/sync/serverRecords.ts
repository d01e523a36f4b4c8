import { groupBy } from "@sheetwright/solver/collections";
import type { FeedPage, FeedRecord } from "../api/sync";
import { PROJECTS, SYNC_CONFLICTS } from "../records/collections";
import { type EntityType, getCollectionKey } from "../records/entities";
import { listChildCollections } from "../records/hierarchy";
import type { RecordStorage } from "../records/recordStorage";
import { ignoreCorruption } from "../storage/storageError";

/** Inserts or replaces `feedRecords`, with one write per collection. */
export async function mergeServerRecords(
  storage: RecordStorage,
  feedRecords: FeedRecord[],
): Promise<void> {
  for (const group of groupBy(feedRecords, getCollectionKey).values()) {
    const [{ entityType, parentId }] = group;
    const collection = { entityType, parentId };
    const records = [
      ...(await storage.readServerRecords(collection)),
      ...group.map(({ record }) => record),
    ];
    const recordsById = new Map(records.map((record) => [record.id, record]));
    await storage.writeServerRecords(collection, [...recordsById.values()]);
  }
}

/** Removes the deepest records first, so that a repeat after a crash still finds the rest. */
async function removeDescendants(
  storage: RecordStorage,
  entityType: EntityType,
  id: string,
): Promise<void> {
  if (entityType === "run") await storage.removeRunContent(id);
  for (const collection of listChildCollections(entityType, id)) {
    const records = await storage
      .readServerRecords(collection)
      .catch(ignoreCorruption);
    for (const record of records ?? []) {
      await removeDescendants(storage, collection.entityType, record.id);
    }
    await storage.writeServerRecords(collection, []);
  }
}

/** Removes the projects with their records, run contents and conflicts. */
async function removePurgedProjects(
  storage: RecordStorage,
  projectIds: string[],
): Promise<void> {
  for (const id of projectIds) await removeDescendants(storage, "project", id);
  await storage.removeOrphanedQuoteDrafts();

  const purgedIds = new Set<string | null>(projectIds);
  const conflicts = await storage.readServerRecords(SYNC_CONFLICTS);
  await storage.writeServerRecords(
    SYNC_CONFLICTS,
    conflicts.filter(({ projectId }) => !purgedIds.has(projectId)),
  );
  const projects = await storage.readServerRecords(PROJECTS);
  await storage.writeServerRecords(
    PROJECTS,
    projects.filter(({ id }) => !purgedIds.has(id)),
  );
}

/**
 * Applies consecutive `pages`. A page's purges precede its records, because a copy of
 * a purged project reuses its run IDs, and with them the keys of the runs' cut marks.
 */
export async function applyFeedPages(
  storage: RecordStorage,
  pages: FeedPage[],
): Promise<void> {
  let pendingRecords: FeedRecord[] = [];
  for (const { purgedProjectIds, records } of pages) {
    if (purgedProjectIds.length > 0) {
      await mergeServerRecords(storage, pendingRecords);
      await removePurgedProjects(storage, purgedProjectIds);
      pendingRecords = [];
    }
    pendingRecords.push(...records);
  }
  await mergeServerRecords(storage, pendingRecords);
}
