import { pick } from "es-toolkit/object/pick";
import type { RunContent, RunSnapshot } from "../records/runContent";
import type { ContinuedRun } from "../recuts/continuedRun";
import type { LengthUnit } from "../units/lengthUnit";

/** The ISO 4217 code for "no currency". */
const NO_CURRENCY = "XXX";

/* The allow-lists. A new snapshot field is a type error in `buildSharedSnapshot` until it is listed or blanked. */
const PANEL_FIELDS = [
  "id",
  "material",
  "thicknessMm",
  "lengthMm",
  "widthMm",
] as const;
const REMNANT_FIELDS = [...PANEL_FIELDS, "grain"] as const;
const SHEET_FIELDS = [
  ...REMNANT_FIELDS,
  "kerfMm",
  "trimMm",
  "edgeTrimsMm",
  "minBreakOffMm",
  "allowanceMm",
  "sortIndex",
] as const;
const BAND_FIELDS = ["id", "name", "thicknessMm", "overhangMm"] as const;
const PART_FIELDS = [
  ...PANEL_FIELDS,
  "code",
  "name",
  "groupName",
  "qty",
  "isCutSize",
  "finishedSize",
  "edgeOffsetsMm",
  "shapeId",
  "shapeParams",
  "grainLocked",
  "rotationAllowed",
  "grainSet",
  "bandEdges",
  "sortIndex",
] as const;

/** Everything that a share page can show. */
export interface SharedRun extends ContinuedRun {
  projectName: string;
  unit: LengthUnit;
  runNumber: number;
  /** A result of `buildSharedContent`. */
  content: RunContent;
}

function buildSharedSnapshot(snapshot: RunSnapshot): RunSnapshot {
  return {
    cutType: snapshot.cutType,
    firstCut: snapshot.firstCut,
    useRemnants: snapshot.useRemnants,
    currency: NO_CURRENCY,
    bandPricePerM: null,
    sheets: snapshot.sheets.map((sheet) => ({
      ...pick(sheet, SHEET_FIELDS),
      qty: null,
      pricePerSheet: null,
    })),
    remnants: snapshot.remnants.map((remnant) => pick(remnant, REMNANT_FIELDS)),
    parts: snapshot.parts.map((part) => pick(part, PART_FIELDS)),
    bands: snapshot.bands.map((band) => ({
      ...pick(band, BAND_FIELDS),
      pricePerM: null,
    })),
  };
}

/** Keeps geometry, names and materials, and drops prices and stock levels. */
export function buildSharedContent({
  solverVersion,
  snapshot,
  layouts,
  unplacedParts,
  recut,
}: RunContent): RunContent {
  return {
    solverVersion,
    snapshot: buildSharedSnapshot(snapshot),
    layouts,
    unplacedParts,
    recut,
  };
}
