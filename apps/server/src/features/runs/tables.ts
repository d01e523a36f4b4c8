import { PLANS } from "@sheetwright/core/plans/products";
import { runValuesSchema } from "@sheetwright/core/records/run";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { STOP_REASONS } from "@sheetwright/solver/model/solution";
import {
  boolean,
  char,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { decimal } from "../../database/columns";
import { cutType, projects } from "../projects/tables";
import {
  buildParentKey,
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";

export const runKind = pgEnum("run_kind", runValuesSchema.shape.kind.enum);
export const runPlan = pgEnum("run_plan", PLANS);
export const stopReason = pgEnum("stop_reason", STOP_REASONS);

export const runs = pgTable(
  "runs",
  {
    ...createRecordColumns(),
    parentId: uuid("project_id").notNull(),
    number: integer().notNull(),
    kind: runKind().notNull(),
    parentRunId: uuid(),
    originalRunId: uuid(),
    plan: runPlan().notNull(),
    inputsHash: text().notNull(),
    cutType: cutType().notNull(),
    stopReason: stopReason().notNull(),
    isSheetCountMinimal: boolean().notNull(),
    sheetsUsed: integer().notNull(),
    unplacedCount: integer().notNull(),
    yieldPct: decimal().notNull(),
    wasteAreaMm2: decimal().notNull(),
    cutLengthMm: decimal().notNull(),
    bandLengthMm: decimal().notNull(),
    totalCost: decimal(),
    currency: char({ length: 3 }).notNull(),
    unitPrices: jsonb().notNull(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey("runs_project_fk", table, projects),
    uniqueIndex().on(table.workspaceId, table.parentId, table.number),
  ],
);

/** A run's snapshot and layouts. They are immutable and always read whole, so they are one document. */
export const runContents = pgTable(
  "run_contents",
  {
    workspaceId: uuid().notNull(),
    runId: uuid().notNull(),
    content: json().$type<RunContent>().notNull(),
  },
  ({ workspaceId, runId }) => [
    primaryKey({ columns: [workspaceId, runId] }),
    buildParentKey(
      "run_contents_run_fk",
      { workspaceId, parentId: runId },
      runs,
    ),
  ],
);
