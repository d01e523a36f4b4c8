import hashText from "@emotion/hash";
import { EDGES } from "@sheetwright/solver/model/job";
import { weakMapMemoize } from "reselect";
import { createBandLookup } from "../bands/usedBands";
import type { ProjectInputValues } from "../projects/projectInputs";
import type { PartValues } from "../records/part";
import type { ProjectValues } from "../records/project";
import type { SnapshotBand } from "../records/runContent";
import type { StockSheetValues } from "../records/stockSheet";

type SheetInputs = Omit<StockSheetValues, "deletedAt">;
type PartInputs = Omit<PartValues, "deletedAt">;

interface RunInputs
  extends Pick<
    ProjectValues,
    "cutType" | "firstCut" | "useRemnants" | "bandPricePerM"
  > {
  sheets: SheetInputs[];
  parts: PartInputs[];
  bands: readonly SnapshotBand[];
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
    sheet.minBreakOffMm,
    sheet.allowanceMm,
    sheet.grain,
    sheet.qty,
    sheet.pricePerSheet,
  ];
}

function listBandInputs(band: SnapshotBand): unknown[] {
  return [band.name, band.thicknessMm, band.overhangMm, band.pricePerM];
}

function listPartInputs(
  part: PartInputs,
  getBand: (bandId: string | null) => SnapshotBand | undefined,
): unknown[] {
  return [
    part.code,
    part.name,
    part.groupName,
    part.material,
    part.thicknessMm,
    part.lengthMm,
    part.widthMm,
    part.isCutSize,
    part.qty,
    part.shapeId,
    Object.entries(part.shapeParams).sort(),
    part.grainLocked,
    part.rotationAllowed,
    part.grainSet && [
      part.grainSet.id,
      part.grainSet.direction,
      part.grainSet.positions,
    ],
    EDGES.map((edge) => {
      const band = getBand(part.bandEdges[edge]);
      return band ? listBandInputs(band) : part.bandEdges[edge];
    }),
  ];
}

/**
 * Returns the canonical text of everything that a run's layout and cost depend on. It leaves
 * out the project's name, display unit, labour and margin, and the remnant library.
 */
export function serializeInputs({
  cutType,
  firstCut,
  useRemnants,
  bandPricePerM,
  sheets,
  parts,
  bands,
}: RunInputs): string {
  const getBand = createBandLookup(bands);
  return JSON.stringify([
    cutType,
    firstCut,
    useRemnants,
    bandPricePerM,
    sheets.map(listSheetInputs),
    parts.map((part) => listPartInputs(part, getBand)),
  ]);
}

/** Unchanged records keep their identity, so an edit hashes only the edited parts. */
const getPartHasher = weakMapMemoize((bands: RunInputs["bands"]) => {
  const getBand = createBandLookup(bands);
  return weakMapMemoize((part: PartInputs): string =>
    hashText(JSON.stringify(listPartInputs(part, getBand))),
  );
});

const hashParts = weakMapMemoize(
  (parts: PartInputs[], bands: RunInputs["bands"]): string => {
    const hashPart = getPartHasher(bands);
    return hashText(parts.map((part) => hashPart(part)).join());
  },
);

/** Returns a hash of the values that `serializeInputs` covers. */
export function hashInputs({
  project,
  sheets,
  parts,
  bands,
}: ProjectInputValues & Pick<RunInputs, "bands">): string {
  const otherInputs = serializeInputs({ ...project, sheets, parts: [], bands });
  return hashText(otherInputs + hashParts(parts, bands));
}
