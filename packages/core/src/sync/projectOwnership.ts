import type { Collection, EntityType } from "../records/entities";
import { getParentType } from "../records/hierarchy";
import type { RecordChange } from "../records/operation";
import type { RecordState } from "../records/recordState";
import type { RecordStore } from "../records/recordStore";

export type RecordAddress = Pick<
  RecordChange,
  "entityType" | "parentId" | "entityId"
>;

/**
 * Returns the ID of the project that the record is or belongs to, at any depth. Returns null for
 * a record outside a project, and when a collection between the two is not loaded.
 */
export function findProjectId(
  state: RecordState,
  { entityType, parentId, entityId }: RecordAddress,
): string | null {
  if (entityType === "project") return entityId;
  const parentType = getParentType(entityType);
  if (parentId === null || parentType === "project") return parentId;

  const parents = Object.values(state.loadedCollections).find(
    ({ collection, records }) =>
      collection.entityType === parentType &&
      records.some(({ id }) => id === parentId),
  );
  return parents
    ? findProjectId(state, { ...parents.collection, entityId: parentId })
    : null;
}

/** Loads every collection of `entityType` and resolves to the IDs of its records. */
async function loadRecordIds(
  store: RecordStore,
  entityType: EntityType,
): Promise<string[]> {
  const parentType = getParentType(entityType);
  const parentIds = parentType
    ? await loadRecordIds(store, parentType)
    : [null];
  const collections = parentIds.map(
    (parentId): Collection => ({ entityType, parentId }),
  );
  const records = await Promise.all(
    collections.map((collection) => store.loadRecords(collection)),
  );
  return records.flat().map(({ id }) => id);
}

/** Loads the collections that `findProjectId` needs for `addresses`, and resolves to the state that holds them. */
export async function loadAncestors(
  store: RecordStore,
  addresses: RecordAddress[],
): Promise<RecordState> {
  const parentTypes = addresses.flatMap(
    ({ entityType }) => getParentType(entityType) ?? [],
  );
  for (const parentType of new Set(parentTypes))
    await loadRecordIds(store, parentType);
  return store.state.getState();
}
