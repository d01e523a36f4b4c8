import { char, pgTable } from "drizzle-orm/pg-core";
import { buildRecordConstraints, recordColumns } from "../sync/recordTable";

export const workspaceSettings = pgTable(
  "workspace_settings",
  { ...recordColumns(), currency: char({ length: 3 }).notNull() },
  buildRecordConstraints,
);
