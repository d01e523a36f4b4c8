import { quoteValuesSchema } from "@sheetwright/core/records/quote";
import {
  char,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { decimal } from "../../database/columns";
import { projects } from "../projects/tables";
import {
  buildParentKey,
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";

export const materialBasis = pgEnum(
  "material_basis",
  quoteValuesSchema.shape.materialBasis.enum,
);

export const quotes = pgTable(
  "quotes",
  {
    ...createRecordColumns(),
    parentId: uuid("project_id").notNull(),
    runId: uuid().notNull(),
    number: text().notNull(),
    customer: text().notNull(),
    /** An ISO 8601 date. It is text because the `date` type refuses the year 0000. */
    issuedOn: char({ length: 10 }).notNull(),
    validityDayCount: integer(),
    notes: text().notNull(),
    currency: char({ length: 3 }).notNull(),
    materialBasis: materialBasis().notNull(),
    lines: jsonb().notNull(),
    marginPct: decimal().notNull(),
    taxName: text().notNull(),
    taxPct: decimal(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    buildParentKey("quotes_project_fk", table, projects),
    index().on(table.workspaceId, table.parentId),
  ],
);
