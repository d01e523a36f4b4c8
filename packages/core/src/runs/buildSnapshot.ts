import type { ProjectInputs } from "../projects/projectInputs";
import type { RecordMetadata } from "../records/recordMetadata";
import type { RunSnapshot } from "../records/runContent";

type LiveRecord = RecordMetadata & { deletedAt: string | null };

function omitMetadata<T extends LiveRecord>({
  createdAt,
  updatedAt,
  createdBy,
  deletedAt,
  ...values
}: T): Omit<T, Exclude<keyof LiveRecord, "id">> {
  return values;
}

/** Copies the inputs of a calculation, so that later edits leave its run intact. */
export function buildSnapshot(
  { project, sheets, parts }: ProjectInputs,
  currency: string,
): RunSnapshot {
  return {
    cutType: project.cutType,
    useRemnants: project.useRemnants,
    bandPricePerM: project.bandPricePerM,
    currency,
    sheets: sheets.map(omitMetadata),
    remnants: [],
    parts: parts.map(omitMetadata),
  };
}
