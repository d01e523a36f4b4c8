import type { z } from "zod";
import { bandValuesSchema } from "./band";
import { cutMarkValuesSchema } from "./cutMark";
import { materialValuesSchema } from "./material";
import { partValuesSchema } from "./part";
import { projectValuesSchema } from "./project";
import { quoteValuesSchema } from "./quote";
import type { RecordMetadata } from "./recordMetadata";
import { remnantValuesSchema } from "./remnant";
import { runValuesSchema } from "./run";
import { runProgressValuesSchema } from "./runProgress";
import { stockSheetValuesSchema } from "./stockSheet";
import { syncConflictValuesSchema } from "./syncConflict";
import { workspaceSettingsValuesSchema } from "./workspaceSettings";

/** Every synced entity: the schema of its values and the entity that owns it (null: the workspace). */
export const ENTITIES = {
  workspaceSettings: {
    schema: workspaceSettingsValuesSchema,
    parentType: null,
  },
  material: { schema: materialValuesSchema, parentType: null },
  band: { schema: bandValuesSchema, parentType: null },
  remnant: { schema: remnantValuesSchema, parentType: null },
  syncConflict: { schema: syncConflictValuesSchema, parentType: null },
  project: { schema: projectValuesSchema, parentType: null },
  stockSheet: { schema: stockSheetValuesSchema, parentType: "project" },
  part: { schema: partValuesSchema, parentType: "project" },
  run: { schema: runValuesSchema, parentType: "project" },
  runProgress: { schema: runProgressValuesSchema, parentType: "project" },
  quote: { schema: quoteValuesSchema, parentType: "project" },
  cutMark: { schema: cutMarkValuesSchema, parentType: "run" },
} as const;

export type EntityType = keyof typeof ENTITIES;
export type EntityValues<T extends EntityType> = z.infer<
  (typeof ENTITIES)[T]["schema"]
>;
export type EntityRecord<T extends EntityType = EntityType> = EntityValues<T> &
  RecordMetadata;

/** Addresses the records of one entity type under one parent record. */
export interface Collection<T extends EntityType = EntityType> {
  entityType: T;
  /** Null for records that belong directly to the workspace. */
  parentId: string | null;
}

export function getCollectionKey({ entityType, parentId }: Collection): string {
  return parentId === null ? entityType : `${entityType}/${parentId}`;
}
