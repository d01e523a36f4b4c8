import { MAX_QTY } from "@sheetwright/core/records/fields";
import { LABOUR_BASES } from "@sheetwright/core/records/project";
import { CUT_TYPES, FIRST_CUTS } from "@sheetwright/solver/model/job";
import { isNotNull } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { decimal, isBetween } from "../../database/columns";
import { lengthUnit } from "../accounts/tables";
import {
  createPanelColumns,
  createSheetColumns,
  hasValidSize,
} from "../materials/tables";
import {
  buildParentKey,
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";
import { referenceWorkspace } from "../workspaces/tables";

export const cutType = pgEnum("cut_type", CUT_TYPES);
export const firstCut = pgEnum("first_cut", FIRST_CUTS);
export const labourBasis = pgEnum("labour_basis", LABOUR_BASES);

export const projects = pgTable(
  "projects",
  {
    ...createRecordColumns(),
    name: text().notNull(),
    unit: lengthUnit().notNull(),
    cutType: cutType().notNull(),
    firstCut: firstCut().notNull(),
    useRemnants: boolean().notNull(),
    bandPricePerM: decimal(),
    labourRate: decimal(),
    labourBasis: labourBasis().notNull(),
    marginPct: decimal().notNull(),
    isSample: boolean().notNull(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

export const stockSheets = pgTable(
  "stock_sheets",
  {
    ...createRecordColumns(),
    parentId: uuid("project_id").notNull(),
    ...createSheetColumns(),
    qty: integer(),
    sortIndex: doublePrecision().notNull(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey("stock_sheets_project_fk", table, projects),
    index().on(table.workspaceId, table.parentId),
    check("stock_sheets_size_check", hasValidSize(table)),
    check("stock_sheets_qty_check", isBetween(table.qty, 1, MAX_QTY)),
  ],
);

export const parts = pgTable(
  "parts",
  {
    ...createRecordColumns(),
    parentId: uuid("project_id").notNull(),
    code: text().notNull(),
    name: text().notNull(),
    groupName: text().notNull(),
    ...createPanelColumns(),
    isCutSize: boolean().notNull(),
    qty: integer().notNull(),
    shapeId: smallint().notNull(),
    shapeParams: jsonb().notNull(),
    grainLocked: boolean().notNull(),
    rotationAllowed: boolean().notNull(),
    grainSet: jsonb(),
    bandEdges: jsonb().notNull(),
    sortIndex: doublePrecision().notNull(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey("parts_project_fk", table, projects),
    index().on(table.workspaceId, table.parentId),
    check("parts_size_check", hasValidSize(table)),
    check("parts_qty_check", isBetween(table.qty, 1, MAX_QTY)),
  ],
);

/** What remains of a purged project. The feed reports it, and its ID accepts no more operations. */
export const projectTombstones = pgTable(
  "project_tombstones",
  {
    workspaceId: referenceWorkspace(),
    id: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.id] }),
    uniqueIndex().on(table.workspaceId, table.revision),
  ],
);
