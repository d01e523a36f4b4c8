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

/** `hashText` reads only the low byte of each character, so it cannot tell "Stol" from "Stůl". */
interface TextDigests {
  lowBytes: string;
  /** Empty for a text without wide characters. */
  wideText: string;
}

const WIDE_CHARACTER_PATTERN = /[\u0100-\uffff]/;
const WIDE_DIGEST_LENGTH = 8;

function digestText(text: string): TextDigests {
  return {
    lowBytes: hashText(text),
    wideText: WIDE_CHARACTER_PATTERN.test(text)
      ? hashText(encodeURI(text))
      : "",
  };
}

/** Unchanged records keep their identity, so an edit hashes only the edited parts. */
const getPartDigester = weakMapMemoize((bands: RunInputs["bands"]) => {
  const getBand = createBandLookup(bands);
  return weakMapMemoize(
    (part: PartInputs): TextDigests =>
      digestText(JSON.stringify(listPartInputs(part, getBand))),
  );
});

const digestParts = weakMapMemoize(
  (parts: PartInputs[], bands: RunInputs["bands"]): TextDigests => {
    const digestPart = getPartDigester(bands);
    const digests = parts.map((part) => digestPart(part));
    return {
      lowBytes: hashText(digests.map(({ lowBytes }) => lowBytes).join()),
      wideText: hashText(digests.map(({ wideText }) => wideText).join()),
    };
  },
);

/** Returns a hash of the values that `serializeInputs` covers. Compare it with `hasSameInputs`. */
export function hashInputs({
  project,
  sheets,
  parts,
  bands,
}: ProjectInputValues & Pick<RunInputs, "bands">): string {
  const otherInputs = serializeInputs({ ...project, sheets, parts: [], bands });
  const { lowBytes, wideText } = digestParts(parts, bands);
  return (
    hashText(otherInputs + lowBytes) +
    hashText(encodeURI(otherInputs) + wideText).padStart(
      WIDE_DIGEST_LENGTH,
      "0",
    )
  );
}

/** The hash of a run that was stored before version 1.3 lacks the wide digest. */
export function hasSameInputs(
  { inputsHash: first }: { inputsHash: string },
  { inputsHash: second }: { inputsHash: string },
): boolean {
  return (
    first === second ||
    first === second.slice(0, -WIDE_DIGEST_LENGTH) ||
    second === first.slice(0, -WIDE_DIGEST_LENGTH)
  );
}
