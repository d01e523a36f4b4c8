import type {
  CuttingJob,
  JobPart,
  JobSheet,
} from "@sheetwright/solver/model/job";
import type { RunSnapshot, SnapshotPart } from "../records/runContent";

type JobInputs = Pick<RunSnapshot, keyof CuttingJob>;

function buildJobSheet(sheet: JobSheet): JobSheet {
  return {
    id: sheet.id,
    material: sheet.material,
    thicknessMm: sheet.thicknessMm,
    lengthMm: sheet.lengthMm,
    widthMm: sheet.widthMm,
    grain: sheet.grain,
    kerfMm: sheet.kerfMm,
    trimMm: sheet.trimMm,
    edgeTrimsMm: sheet.edgeTrimsMm,
    minBreakOffMm: sheet.minBreakOffMm,
    qty: sheet.qty,
    pricePerSheet: sheet.pricePerSheet,
  };
}

function buildJobPart(part: SnapshotPart): JobPart {
  return {
    id: part.id,
    material: part.material,
    thicknessMm: part.thicknessMm,
    lengthMm: part.lengthMm,
    widthMm: part.widthMm,
    qty: part.qty,
    grainLocked: part.grainLocked,
    rotationAllowed: part.rotationAllowed,
    grainSet: part.grainSet,
  };
}

/** Converts a run's snapshot to the solver's input. A shape is placed by its bounding box. */
export function buildJob(snapshot: JobInputs): CuttingJob {
  return {
    cutType: snapshot.cutType,
    firstCut: snapshot.firstCut,
    useRemnants: snapshot.useRemnants,
    sheets: snapshot.sheets.map(buildJobSheet),
    remnants: snapshot.remnants,
    parts: snapshot.parts.map(buildJobPart),
  };
}
