import {
  boolean,
  check,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createPanelColumns, grain, hasValidSize } from "../materials/tables";
import {
  buildRecordConstraints,
  createRecordColumns,
} from "../sync/recordTable";

/** The project and run IDs have no foreign keys, because a remnant outlives a purge. */
export const remnants = pgTable(
  "remnants",
  {
    ...createRecordColumns(),
    ...createPanelColumns(),
    grain: grain().notNull(),
    location: text().notNull(),
    sourceProjectId: uuid(),
    sourceRunId: uuid(),
    isKeptByUser: boolean(),
    reservedProjectId: uuid(),
    usedByProjectId: uuid(),
    usedByRunId: uuid(),
    usedSheetIndex: integer(),
  },
  (table) => [
    ...buildRecordConstraints(table),
    check("remnants_size_check", hasValidSize(table)),
  ],
);
