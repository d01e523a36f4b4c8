import type { SyncOperation } from "@sheetwright/core/records/operation";
import { and, eq, inArray } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { listBandKeys } from "../materials/bandReferences";
import { projectTombstones } from "../projects/tables";
import { readRecords } from "./recordQueries";
import {
  getParentKey,
  type RecordKey,
  type StoredRecord,
} from "./storedRecord";

function formatKey({ entityType, id }: RecordKey): string {
  return `${entityType}/${id}`;
}

/** The records that one push reads and changes. Operations apply to it in memory, and the changes are written together. */
export class WorkingSet {
  private readonly records = new Map<string, StoredRecord>();
  private readonly changedRecords = new Map<string, StoredRecord>();
  private readonly purgedProjectIds = new Set<string>();

  /** Loads the records that `operations` address or reference, with all their ancestors. */
  static async load(
    transaction: Transaction,
    workspaceId: string,
    operations: SyncOperation[],
  ): Promise<WorkingSet> {
    const keys = operations
      .flatMap((operation) => [
        { entityType: operation.entityType, id: operation.entityId },
        getParentKey(operation),
        ...listBandKeys(operation),
      ])
      .filter((key) => key !== null);
    const workingSet = new WorkingSet();
    await workingSet.loadRecords(transaction, workspaceId, keys);
    await workingSet.loadTombstones(transaction, workspaceId, keys);
    return workingSet;
  }

  getRecord(key: RecordKey): StoredRecord | undefined {
    return this.records.get(formatKey(key));
  }

  setRecord(record: StoredRecord): void {
    this.records.set(formatKey(record), record);
    this.changedRecords.set(formatKey(record), record);
  }

  /** Returns the project that `record` is or belongs to; undefined for a workspace-level record. */
  findProject(record: StoredRecord): StoredRecord | undefined {
    if (record.entityType === "project") return record;
    const parentKey = getParentKey(record);
    const parent = parentKey && this.getRecord(parentKey);
    return parent ? this.findProject(parent) : undefined;
  }

  isPurged({ entityType, id }: RecordKey): boolean {
    return entityType === "project" && this.purgedProjectIds.has(id);
  }

  listChangedRecords(): StoredRecord[] {
    return [...this.changedRecords.values()];
  }

  private async loadRecords(
    transaction: Transaction,
    workspaceId: string,
    keys: RecordKey[],
  ): Promise<void> {
    if (keys.length === 0) return;

    const records = await readRecords(transaction, workspaceId, keys);
    for (const record of records) this.records.set(formatKey(record), record);
    const missingParentKeys = records
      .flatMap((record) => getParentKey(record) ?? [])
      .filter((key) => !this.getRecord(key));
    await this.loadRecords(transaction, workspaceId, missingParentKeys);
  }

  private async loadTombstones(
    transaction: Transaction,
    workspaceId: string,
    keys: RecordKey[],
  ): Promise<void> {
    const missingProjectIds = new Set(
      keys
        .filter((key) => key.entityType === "project" && !this.getRecord(key))
        .map(({ id }) => id),
    );
    if (missingProjectIds.size === 0) return;

    const tombstones = await transaction
      .select({ id: projectTombstones.id })
      .from(projectTombstones)
      .where(
        and(
          eq(projectTombstones.workspaceId, workspaceId),
          inArray(projectTombstones.id, [...missingProjectIds]),
        ),
      );
    for (const { id } of tombstones) this.purgedProjectIds.add(id);
  }
}
