import { ENTITIES, type EntityType } from "@sheetwright/core/records/entities";
import type { FieldValues } from "@sheetwright/core/records/operation";
import { deletableSchema } from "@sheetwright/core/records/recordMetadata";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { createJsonRowCodec, type JsonRowCodec } from "../../database/jsonRows";
import { cutMarks, runProgress } from "../cutMarks/tables";
import { bands, materials } from "../materials/tables";
import { parts, projects, stockSheets } from "../projects/tables";
import { quotes } from "../quotes/tables";
import { remnants } from "../remnants/tables";
import { runs } from "../runs/tables";
import { workspaceSettings } from "../settings/tables";
import type { RecordTable } from "./recordTable";
import { syncConflicts } from "./tables";

/** What clients may do besides deleting and restoring: create and edit, only create, or neither. */
type WriteMode = "editable" | "insertOnly" | "serverWritten";

/** Makes a schema field without a column a type error. */
type FieldColumns<T extends EntityType> = Record<
  keyof (typeof ENTITIES)[T]["schema"]["shape"],
  PgColumn
>;

interface EntityDefinition {
  table: RecordTable;
  codec: JsonRowCodec;
  /** Validates `changedValues` of a create operation. */
  createSchema: z.ZodType<FieldValues>;
  /** Validates `changedValues` of any other operation. */
  patchSchema: z.ZodType<FieldValues>;
}

function defineEntity<T extends EntityType>(
  entityType: T,
  table: RecordTable & FieldColumns<T>,
  writeMode: WriteMode,
): EntityDefinition {
  const schema: z.ZodObject = ENTITIES[entityType].schema;
  const editableSchema: z.ZodObject =
    writeMode === "editable" ? schema : deletableSchema;
  return {
    table,
    codec: createJsonRowCodec(table),
    createSchema: writeMode === "serverWritten" ? z.never() : schema.strict(),
    patchSchema: editableSchema.partial().strict(),
  };
}

/** Rows are written in this order, so an entity must follow those that it references. */
export const ENTITY_DEFINITIONS: Record<EntityType, EntityDefinition> = {
  workspaceSettings: defineEntity(
    "workspaceSettings",
    workspaceSettings,
    "editable",
  ),
  material: defineEntity("material", materials, "editable"),
  band: defineEntity("band", bands, "editable"),
  remnant: defineEntity("remnant", remnants, "editable"),
  project: defineEntity("project", projects, "editable"),
  stockSheet: defineEntity("stockSheet", stockSheets, "editable"),
  part: defineEntity("part", parts, "editable"),
  run: defineEntity("run", runs, "insertOnly"),
  runProgress: {
    ...defineEntity("runProgress", runProgress, "insertOnly"),
    // A continuation reduces `cutCount` to the sheets that it keeps.
    patchSchema: ENTITIES.runProgress.schema
      .omit({ doneCutCount: true })
      .partial()
      .strict(),
  },
  quote: defineEntity("quote", quotes, "insertOnly"),
  cutMark: defineEntity("cutMark", cutMarks, "insertOnly"),
  syncConflict: defineEntity("syncConflict", syncConflicts, "serverWritten"),
};

export const ENTITY_TYPES = Object.keys(ENTITY_DEFINITIONS) as EntityType[];
