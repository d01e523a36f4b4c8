import { index, integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { projects } from "../projects/tables";
import { runs } from "../runs/tables";
import {
  buildParentKey,
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";

export const cutMarks = pgTable(
  "cut_marks",
  {
    ...createRecordColumns(),
    parentId: uuid("run_id").notNull(),
    sheetIndex: integer().notNull(),
    cutOrder: integer().notNull(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey("cut_marks_run_fk", table, runs),
    index().on(
      table.workspaceId,
      table.parentId,
      table.sheetIndex,
      table.cutOrder,
    ),
  ],
);

export const runProgress = pgTable(
  "run_progress",
  {
    ...createRecordColumns(),
    parentId: uuid("project_id").notNull(),
    cutCount: integer().notNull(),
    doneCutCount: integer().notNull(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey("run_progress_project_fk", table, projects),
    index().on(table.workspaceId, table.parentId),
  ],
);
