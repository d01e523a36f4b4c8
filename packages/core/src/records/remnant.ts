import { z } from "zod";
import { sheetIndexSchema } from "./cutMark";
import { idSchema, optionalNameSchema } from "./fields";
import { materialValuesSchema } from "./material";
import type { RecordMetadata } from "./recordMetadata";

/** A kept piece in the workspace library. It outlives the projects and runs that it names. */
export const remnantValuesSchema = materialValuesSchema
  .pick({
    deletedAt: true,
    material: true,
    thicknessMm: true,
    lengthMm: true,
    widthMm: true,
    grain: true,
  })
  .extend({
    /** Where the piece is stored, such as a rack. */
    location: optionalNameSchema,
    /** Null, like `sourceRunId`, for a piece that was added manually. */
    sourceProjectId: idSchema.nullable(),
    sourceRunId: idSchema.nullable(),
    /** False while only a recut has added the offcut. Unset for a manual piece, and up to version 1.3. */
    isKeptByUser: z.boolean().nullish(),
    /** Other projects do not use a reserved remnant. */
    reservedProjectId: idSchema.nullable(),
    /** The three `used` fields are the claim of a started run. They change together. */
    usedByProjectId: idSchema.nullable(),
    usedByRunId: idSchema.nullable(),
    usedSheetIndex: sheetIndexSchema.nullable(),
  });

export type RemnantValues = z.infer<typeof remnantValuesSchema>;
export type Remnant = RemnantValues & RecordMetadata;
