import { PAPER_SIZES } from "@sheetwright/core/documents/paperSize";
import { char, pgEnum, pgTable } from "drizzle-orm/pg-core";
import { buildRecordConstraints, recordColumns } from "../sync/recordTable";

export const paperSize = pgEnum("paper_size", PAPER_SIZES);

export const workspaceSettings = pgTable(
  "workspace_settings",
  {
    ...recordColumns(),
    currency: char({ length: 3 }).notNull(),
    paperSize: paperSize().notNull(),
  },
  buildRecordConstraints,
);
