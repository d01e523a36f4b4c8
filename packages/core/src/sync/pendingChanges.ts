import { isChargedRun } from "../plans/calculations";
import type { EntityType } from "../records/entities";
import type { SyncOperation } from "../records/operation";
import type { OutboxContents } from "../records/outboxStorage";
import { formatCount } from "../units/formatQuantities";
import type { RecordAddress } from "./projectOwnership";

type ChangeAction = "added" | "changed" | "deleted" | "restored";
type TitleFormatter = (action: ChangeAction, recordCount: number) => string;

/** One line of the queue: everything of one kind that was done to the records of one collection. */
export interface PendingChange {
  key: string;
  /** Written for users: "4 parts added". */
  title: string;
  /** The last changed record. */
  address: RecordAddress;
  /** Whether it includes a calculation that counts toward the quota. */
  isCharged: boolean;
  changedAt?: string;
}

function createCountTitle(noun: string): TitleFormatter {
  return (action, recordCount) => `${formatCount(recordCount, noun)} ${action}`;
}

const TITLE_FORMATTERS: Record<EntityType, TitleFormatter> = {
  workspaceSettings: () => "Workspace settings changed",
  material: createCountTitle("material"),
  band: createCountTitle("edge band"),
  remnant: createCountTitle("remnant"),
  syncConflict: (_action, recordCount) =>
    `${formatCount(recordCount, "conflict")} resolved`,
  project: (action) => `Project ${action === "added" ? "created" : action}`,
  stockSheet: createCountTitle("sheet"),
  part: createCountTitle("part"),
  run: (action, recordCount) =>
    action === "added"
      ? formatCount(recordCount, "calculation")
      : createCountTitle("run")(action, recordCount),
  runProgress: (action) =>
    action === "deleted" ? "Cutting stopped" : "Cutting started",
  quote: (action, recordCount) =>
    `${formatCount(recordCount, "quote version")} ${action}`,
  cutMark: (action, recordCount) =>
    `${formatCount(recordCount, "cut")} ${action === "deleted" ? "undone" : "marked"}`,
};

function getChangeAction({
  previousValues,
  changedValues,
}: SyncOperation): ChangeAction {
  if (previousValues === null) return "added";
  if (changedValues.deletedAt === undefined) return "changed";
  return changedValues.deletedAt === null ? "restored" : "deleted";
}

/** Summarizes the operations of `entries` for users, the latest change first. */
export function listPendingChanges(
  entries: readonly { operations: SyncOperation[]; createdAt?: string }[],
): PendingChange[] {
  const addedIds = new Set<string>();
  const groups = new Map<
    string,
    Omit<PendingChange, "title"> & {
      action: ChangeAction;
      recordIds: Set<string>;
    }
  >();

  for (const { operations, createdAt } of entries) {
    for (const operation of operations) {
      const { entityType, entityId, parentId, changedValues } = operation;
      const action = getChangeAction(operation);
      // The app creates the settings with the first project; the user did not.
      if (action === "added" && entityType === "workspaceSettings") continue;
      if (action === "changed" && addedIds.has(entityId)) continue;
      // Starting a run sends a create and a restore.
      if (action === "added" && entityType === "runProgress") continue;
      // Only a continuation changes it, and that is listed as a run.
      if (action === "changed" && entityType === "runProgress") continue;
      if (action === "added") addedIds.add(entityId);

      const key = `${entityType}/${entityType === "project" ? entityId : parentId}/${action}`;
      const group = groups.get(key);
      // Deleting first moves the group to the end of the map's order.
      groups.delete(key);
      groups.set(key, {
        key,
        action,
        address: operation,
        recordIds: (group?.recordIds ?? new Set<string>()).add(entityId),
        isCharged: group?.isCharged || isChargedRun(changedValues),
        changedAt: createdAt,
      });
    }
  }

  return [...groups.values()]
    .reverse()
    .map(({ action, recordIds, ...change }) => ({
      ...change,
      title: TITLE_FORMATTERS[change.address.entityType](
        action,
        recordIds.size,
      ),
    }));
}

/** Counts the queue's lines and the rejected changes: all that exists only on this device. */
export function countUnsyncedChanges({
  outbox,
  failures,
}: OutboxContents): number {
  return (
    listPendingChanges(outbox).length + listPendingChanges(failures).length
  );
}
