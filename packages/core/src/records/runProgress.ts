import { z } from "zod";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

/** Records that cutting has started. It has its run's ID, and deleting it returns the run to draft. */
export const runProgressValuesSchema = deletableSchema.extend({
  /** The number of cuts to mark. For a continued run, the server derives it from the kept sheets. */
  cutCount: z.int32().positive(),
  /** The server derives this from the run's marks, so that a list never has to load them. */
  doneCutCount: z.int32().nonnegative(),
});

export type RunProgress = z.infer<typeof runProgressValuesSchema> &
  RecordMetadata;
