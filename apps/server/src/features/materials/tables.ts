import { MAX_LENGTH_MM } from "@sheetwright/core/records/fields";
import { GRAINS } from "@sheetwright/solver/model/job";
import { type SQL, sql } from "drizzle-orm";
import {
  check,
  jsonb,
  type PgColumn,
  pgEnum,
  pgTable,
  text,
} from "drizzle-orm/pg-core";
import { decimal, isBetween } from "../../database/columns";
import {
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";

export const grain = pgEnum("grain", GRAINS);

/** The material and size that sheets and parts have in common. */
export const createPanelColumns = () => ({
  material: text().notNull(),
  thicknessMm: decimal(),
  lengthMm: decimal().notNull(),
  widthMm: decimal().notNull(),
});

export const createSheetColumns = () => ({
  ...createPanelColumns(),
  kerfMm: decimal().notNull(),
  trimMm: decimal().notNull(),
  edgeTrimsMm: jsonb(),
  minBreakOffMm: decimal().notNull(),
  allowanceMm: decimal().notNull(),
  grain: grain().notNull(),
  pricePerSheet: decimal(),
});

export function hasValidSize(
  table: Record<"lengthMm" | "widthMm", PgColumn>,
): SQL {
  return sql`${isBetween(table.lengthMm, 0, MAX_LENGTH_MM)} and ${isBetween(table.widthMm, 0, MAX_LENGTH_MM)}`;
}

export const materials = pgTable(
  "materials",
  { ...createRecordColumns(), ...createSheetColumns() },
  (table) => [
    ...buildRecordConstraints(table),
    check("materials_size_check", hasValidSize(table)),
  ],
);

export const bands = pgTable(
  "bands",
  {
    ...createRecordColumns(),
    name: text().notNull(),
    thicknessMm: decimal().notNull(),
    overhangMm: decimal().notNull(),
    pricePerM: decimal(),
  },
  buildRecordConstraints,
);
