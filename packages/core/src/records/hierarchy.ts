import { type Collection, ENTITIES, type EntityType } from "./entities";

export const ENTITY_TYPES = Object.keys(ENTITIES) as EntityType[];

/** Returns null for an entity that belongs directly to the workspace. */
export function getParentType(entityType: EntityType): EntityType | null {
  return ENTITIES[entityType].parentType;
}

/** Returns the collections directly under the record `parentId` of `parentType`. */
export function listChildCollections(
  parentType: EntityType,
  parentId: string,
): Collection[] {
  return ENTITY_TYPES.filter(
    (entityType) => getParentType(entityType) === parentType,
  ).map((entityType) => ({ entityType, parentId }));
}
