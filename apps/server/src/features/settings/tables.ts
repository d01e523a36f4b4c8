import { PAPER_SIZES } from "@sheetwright/core/documents/paperSize";
import { char, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
import { decimal } from "../../database/columns";
import {
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";

export const paperSize = pgEnum("paper_size", PAPER_SIZES);

export const workspaceSettings = pgTable(
  "workspace_settings",
  {
    ...createRecordColumns(),
    currency: char({ length: 3 }).notNull(),
    paperSize: paperSize().notNull(),
    businessName: text().notNull(),
    contactDetails: text().notNull(),
    taxName: text().notNull(),
    taxPct: decimal(),
  },
  buildRecordConstraints,
);
