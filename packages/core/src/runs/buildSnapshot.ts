import type { JobRemnant } from "@sheetwright/solver/model/job";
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

function pickJobRemnant({
  id,
  material,
  thicknessMm,
  lengthMm,
  widthMm,
  grain,
}: JobRemnant): JobRemnant {
  return { id, material, thicknessMm, lengthMm, widthMm, grain };
}

/** Copies the inputs of a calculation, so that later edits leave its run intact. */
export function buildSnapshot(
  { project, sheets, parts }: ProjectInputs,
  currency: string,
  remnants: readonly JobRemnant[] = [],
): RunSnapshot {
  return {
    cutType: project.cutType,
    useRemnants: project.useRemnants,
    bandPricePerM: project.bandPricePerM,
    currency,
    sheets: sheets.map(omitMetadata),
    remnants: remnants.map(pickJobRemnant),
    parts: parts.map(omitMetadata),
  };
}
