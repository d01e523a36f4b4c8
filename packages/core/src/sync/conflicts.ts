import { dequal } from "dequal";
import { pick } from "es-toolkit/object/pick";
import { formatPartTitle } from "../editor/describePart";
import { buildDeleteChange, buildUpdateChange } from "../records/changes";
import { SYNC_CONFLICTS } from "../records/collections";
import type { Collection, EntityRecord } from "../records/entities";
import { getParentType } from "../records/hierarchy";
import type { FieldValues, RecordChange } from "../records/operation";
import type { RecordStore } from "../records/recordStore";
import type { SyncConflict } from "../records/syncConflict";
import { loadProjectClaimChanges } from "../remnants/reclaimRemnants";
import { formatMaterial } from "../units/formatMaterial";
import { describeFieldGroup, type ValueFormat } from "./conflictFields";

interface ConflictDescription {
  recordName: string;
  fieldLabel: string;
  /** The value that the record holds now. */
  currentText: string;
  replacedText: string;
  /** Whether someone changed the field again after the conflict, so that `keptBy` is no longer its author. */
  isChangedAgain: boolean;
}

/** Returns the collection of the record that `conflict` is about. */
export function getConflictCollection({
  entityType,
  projectId,
}: SyncConflict): Collection {
  return { entityType, parentId: getParentType(entityType) ? projectId : null };
}

function formatRecordName(record: EntityRecord, { unit }: ValueFormat): string {
  if ("code" in record) return formatPartTitle(record);
  if ("name" in record) return record.name;
  return "material" in record ? formatMaterial(record, unit) : "Workspace";
}

export function describeConflict(
  conflict: SyncConflict,
  record: EntityRecord,
  format: ValueFormat,
): ConflictDescription {
  const currentValues = pick<FieldValues, string>(
    { ...record },
    Object.keys(conflict.keptValues),
  );
  const recordName = formatRecordName(record, format);
  const isChangedAgain = !dequal(currentValues, conflict.keptValues);
  if (conflict.kind === "deletion") {
    return {
      recordName,
      isChangedAgain,
      fieldLabel: "Deleted while it was being edited",
      currentText: record.deletedAt ? "Deleted" : "Restored",
      replacedText: "Edited",
    };
  }

  const current = describeFieldGroup(currentValues, format);
  return {
    recordName,
    isChangedAgain,
    fieldLabel: current.label,
    currentText: current.text,
    replacedText: describeFieldGroup(conflict.replacedValues, format).text,
  };
}

/** Returns the changes that resolve `conflict` and leave its record as it is. */
export function buildKeepChanges(conflict: SyncConflict): RecordChange[] {
  return [buildDeleteChange(SYNC_CONFLICTS, conflict, new Date())];
}

/** Resolves to the changes that resolve `conflict` and write the replaced values back to `record`. */
export async function loadRestoreChanges(
  store: RecordStore,
  conflict: SyncConflict,
  record: EntityRecord,
): Promise<RecordChange[]> {
  const restoresProject =
    conflict.kind === "deletion" && conflict.entityType === "project";
  return [
    buildUpdateChange(
      getConflictCollection(conflict),
      record,
      conflict.replacedValues,
    ),
    ...(restoresProject ? await loadProjectClaimChanges(store, record.id) : []),
    ...buildKeepChanges(conflict),
  ];
}
