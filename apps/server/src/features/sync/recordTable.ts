import {
  bigint,
  type ExtraConfigColumn,
  foreignKey,
  index,
  jsonb,
  type PgColumn,
  type PgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { isoTimestamp } from "../../database/columns";
import { referenceAuthor } from "../accounts/tables";
import { referenceWorkspace } from "../workspaces/tables";

/**
 * The table of a synced entity: `createRecordColumns`, a `parentId` if the entity has a
 * parent, and one column for each field of its schema.
 */
export type RecordTable = PgTable &
  Record<"workspaceId" | "id" | "revision", PgColumn>;

export const createRecordColumns = () => ({
  workspaceId: referenceWorkspace(),
  id: uuid().notNull(),
  revision: bigint({ mode: "number" }).notNull(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
  createdBy: referenceAuthor(),
  /** The user who last changed each field. Fields that are unchanged since creation are absent. */
  fieldAuthors: jsonb().notNull(),
});

/** Clients choose IDs, so the key includes the workspace: an ID never reaches another workspace's row. */
export function buildRecordConstraints(
  table: Record<
    "workspaceId" | "id" | "revision" | "createdBy",
    ExtraConfigColumn
  >,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.workspaceId, table.id] }),
    uniqueIndex().on(table.workspaceId, table.revision),
    index().on(table.createdBy),
  ];
}

/** Requires `parentId` to be a row of `parentTable` in the same workspace, and deletes the row with its parent. */
export function buildParentKey(
  name: string,
  {
    workspaceId,
    parentId,
  }: Record<"workspaceId" | "parentId", ExtraConfigColumn>,
  parentTable: RecordTable,
): PgTableExtraConfigValue {
  return foreignKey({
    name,
    columns: [workspaceId, parentId],
    foreignColumns: [parentTable.workspaceId, parentTable.id],
  }).onDelete("cascade");
}
