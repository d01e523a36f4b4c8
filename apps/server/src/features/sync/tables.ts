import type { ErrorDetails } from "@sheetwright/core/api/errors";
import { syncConflictValuesSchema } from "@sheetwright/core/records/syncConflict";
import {
  index,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { referenceAuthor } from "../accounts/tables";
import { projects } from "../projects/tables";
import { referenceWorkspace } from "../workspaces/tables";
import {
  buildParentKey,
  buildRecordConstraints,
  createRecordColumns,
} from "./recordTable";

export const conflictKind = pgEnum(
  "conflict_kind",
  syncConflictValuesSchema.shape.kind.enum,
);

/** The result of every operation, which a retry receives again. */
export const operationResults = pgTable(
  "operation_results",
  {
    workspaceId: referenceWorkspace(),
    operationId: uuid().notNull(),
    /** Null when the operation was applied. */
    error: json().$type<ErrorDetails>(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.operationId] })],
);

export const syncConflicts = pgTable(
  "sync_conflicts",
  {
    ...createRecordColumns(),
    kind: conflictKind().notNull(),
    projectId: uuid(),
    entityType: text().notNull(),
    entityId: uuid().notNull(),
    keptValues: jsonb().notNull(),
    keptBy: referenceAuthor(),
    replacedValues: jsonb().notNull(),
    replacedBy: referenceAuthor(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey(
      "sync_conflicts_project_fk",
      { workspaceId: table.workspaceId, parentId: table.projectId },
      projects,
    ),
    index().on(table.keptBy),
    index().on(table.replacedBy),
  ],
);
