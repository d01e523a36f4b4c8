import { dequal } from "dequal";
import { pick } from "es-toolkit/object/pick";
import {
  type Collection,
  ENTITIES,
  type EntityRecord,
  type EntityType,
  type EntityValues,
} from "./entities";
import type { FieldValues, RecordChange } from "./operation";

/** Fields that only make sense together. They are sent, merged and restored as one. */
const COUPLED_FIELD_NAMES = [
  ["material", "thicknessMm"],
  ["shapeId", "shapeParams"],
  ["trimMm", "edgeTrimsMm"],
  ["labourRate", "labourBasis"],
  ["usedByProjectId", "usedByRunId", "usedSheetIndex"],
];

/** Returns `fieldName` together with the fields that are coupled to it. */
export function getFieldGroup(fieldName: string): string[] {
  return (
    COUPLED_FIELD_NAMES.find((group) => group.includes(fieldName)) ?? [
      fieldName,
    ]
  );
}

/** Drops everything that is not a value of `entityType`, such as a record's metadata. */
function pickEntityValues(
  entityType: EntityType,
  values: FieldValues,
): FieldValues {
  return pick(values, Object.keys(ENTITIES[entityType].schema.shape));
}

/** `values` may be an existing record, which makes the new record its copy. */
export function buildCreateChange<T extends EntityType>(
  collection: Collection<T>,
  entityId: string,
  values: Omit<EntityValues<T>, "deletedAt">,
): RecordChange {
  return {
    ...collection,
    entityId,
    previousValues: null,
    changedValues: pickEntityValues(collection.entityType, {
      ...values,
      deletedAt: null,
    }),
  };
}

/** Includes only the fields of `values` that differ from `record`. */
export function buildUpdateChange<T extends EntityType>(
  collection: Collection<T>,
  record: EntityRecord<T>,
  values: Partial<EntityValues<T>>,
): RecordChange {
  const oldValues = pickEntityValues(collection.entityType, { ...record });
  const newValues = pickEntityValues(collection.entityType, {
    ...record,
    ...values,
  });
  const fieldNames = Object.keys(newValues)
    .filter((fieldName) => !dequal(oldValues[fieldName], newValues[fieldName]))
    .flatMap(getFieldGroup);
  return {
    ...collection,
    entityId: record.id,
    previousValues: pick(oldValues, fieldNames),
    changedValues: pick(newValues, fieldNames),
  };
}

export function buildDeleteChange<T extends EntityType>(
  collection: Collection<T>,
  record: EntityRecord<T>,
  deletedAt: Date,
): RecordChange {
  return {
    ...collection,
    entityId: record.id,
    previousValues: pickEntityValues(collection.entityType, { ...record }),
    changedValues: { deletedAt: deletedAt.toISOString() },
  };
}

export function buildRestoreChange(
  collection: Collection,
  entityId: string,
): RecordChange {
  return {
    ...collection,
    entityId,
    previousValues: {},
    changedValues: { deletedAt: null },
  };
}

/** Deletes what `changes` created, restores what they deleted and reverts what they updated. */
export function buildUndoChanges(
  changes: readonly RecordChange[],
  now: Date,
): RecordChange[] {
  return changes.map((change) => {
    const { entityId, previousValues, changedValues } = change;
    if (changedValues.deletedAt) return buildRestoreChange(change, entityId);
    return {
      ...change,
      previousValues: changedValues,
      changedValues: previousValues ?? { deletedAt: now.toISOString() },
    };
  });
}
