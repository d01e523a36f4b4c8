import hashText from "@emotion/hash";
import { EDGES } from "@sheetwright/solver/model/job";
import type { ProjectInputValues } from "../projects/projectInputs";
import type { PartValues } from "../records/part";
import type { ProjectValues } from "../records/project";
import type { StockSheetValues } from "../records/stockSheet";

type SheetInputs = Omit<StockSheetValues, "deletedAt">;
type PartInputs = Omit<PartValues, "deletedAt">;

interface RunInputs
  extends Pick<ProjectValues, "cutType" | "useRemnants" | "bandPricePerM"> {
  sheets: SheetInputs[];
  parts: PartInputs[];
}

// Tuples make the hash independent of key order, which PostgreSQL's jsonb does not keep.

function listSheetInputs(sheet: SheetInputs): unknown[] {
  return [
    sheet.material,
    sheet.thicknessMm,
    sheet.lengthMm,
    sheet.widthMm,
    sheet.kerfMm,
    EDGES.map((edge) => sheet.edgeTrimsMm?.[edge] ?? sheet.trimMm),
    sheet.grain,
    sheet.qty,
    sheet.pricePerSheet,
  ];
}

function listPartInputs(part: PartInputs): unknown[] {
  return [
    part.code,
    part.name,
    part.groupName,
    part.material,
    part.thicknessMm,
    part.lengthMm,
    part.widthMm,
    part.qty,
    part.shapeId,
    Object.entries(part.shapeParams).sort(),
    part.grainLocked,
    part.rotationAllowed,
    EDGES.map((edge) => part.bandEdges[edge]),
  ];
}

/**
 * Returns the canonical text of everything that a run's layout and cost depend on. It leaves
 * out the project's name, display unit, labour and margin, and the remnant library.
 */
export function serializeInputs({
  cutType,
  useRemnants,
  bandPricePerM,
  sheets,
  parts,
}: RunInputs): string {
  return JSON.stringify([
    cutType,
    useRemnants,
    bandPricePerM,
    sheets.map(listSheetInputs),
    parts.map(listPartInputs),
  ]);
}

/** Returns the hash of `serializeInputs`. */
export function hashInputs({
  project,
  sheets,
  parts,
}: ProjectInputValues): string {
  return hashText(serializeInputs({ ...project, sheets, parts }));
}
