import type { JobRemnant } from "@sheetwright/solver/model/job";
import { createSizeResolver, type SizeResolver } from "../bands/partSizes";
import { listUsedBands } from "../bands/usedBands";
import type { ProjectInputs } from "../projects/projectInputs";
import type { RecordMetadata } from "../records/recordMetadata";
import type { RunSnapshot, SnapshotPart } from "../records/runContent";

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

export function pickJobRemnant({
  id,
  material,
  thicknessMm,
  lengthMm,
  widthMm,
  grain,
}: JobRemnant): JobRemnant {
  return { id, material, thicknessMm, lengthMm, widthMm, grain };
}

export function buildSnapshotPart(
  part: Omit<SnapshotPart, "finishedSize" | "edgeOffsetsMm">,
  resolveSizes: SizeResolver,
): SnapshotPart {
  const { cutSize, finishedSize, edgeOffsetsMm } = resolveSizes(part);
  return { ...part, ...cutSize, finishedSize, edgeOffsetsMm };
}

/** Copies the inputs of a calculation, so that later edits leave its run intact. Parts take their cut sizes. */
export function buildSnapshot(
  { project, sheets, parts, bands }: ProjectInputs,
  currency: string,
  remnants: readonly JobRemnant[] = [],
): RunSnapshot {
  const resolveSizes = createSizeResolver({ sheets, bands });
  return {
    cutType: project.cutType,
    firstCut: project.firstCut,
    useRemnants: project.useRemnants,
    bandPricePerM: project.bandPricePerM,
    currency,
    sheets: sheets.map(omitMetadata),
    remnants: remnants.map(pickJobRemnant),
    parts: parts.map((part) =>
      buildSnapshotPart(omitMetadata(part), resolveSizes),
    ),
    bands: listUsedBands(bands, parts).map(omitMetadata),
  };
}
