import type { MaterialSpec } from "@sheetwright/solver/model/job";
import {
  createMaterialMatcher,
  getMaterialKey,
} from "@sheetwright/solver/model/materialKey";
import { MIN_LENGTH_MM } from "../records/fields";
import type { PartValues } from "../records/part";
import type { SnapshotBand } from "../records/runContent";
import type { EdgeOffsets } from "../shapes/offsetOutline";
import type { PartGeometry, PartSize } from "../shapes/shape";
import {
  type EdgeFinish,
  getCutSize,
  getEdgeOffsets,
  getFinishedSize,
} from "./cutSize";
import { mapEdges } from "./mapEdges";
import { createBandLookup } from "./usedBands";

type AllowanceSheet = MaterialSpec & { allowanceMm: number };

/** The fields of a part that determine its two sizes. */
type SizedPart = PartGeometry &
  MaterialSpec &
  Pick<PartValues, "bandEdges" | "isCutSize">;

export interface PartSizes {
  cutSize: PartSize;
  finishedSize: PartSize;
  edgeOffsetsMm: EdgeOffsets;
}

export type SizeResolver = (part: SizedPart) => PartSizes;

/** A material's allowance is the largest among its sheets. A part that matches no single material has none. */
function createAllowanceLookup(
  sheets: readonly AllowanceSheet[],
): (part: MaterialSpec) => number {
  const matchMaterial = createMaterialMatcher(sheets);
  const allowancesMm = new Map<string, number>();
  for (const sheet of sheets) {
    const materialKey = getMaterialKey(sheet);
    allowancesMm.set(
      materialKey,
      Math.max(sheet.allowanceMm, allowancesMm.get(materialKey) ?? 0),
    );
  }

  return (part) => {
    const materialKeys = matchMaterial(part);
    return materialKeys.length === 1
      ? (allowancesMm.get(materialKeys[0]) ?? 0)
      : 0;
  };
}

/** A band that `bands` lacks has no thickness here; `checkProject` blocks its part. */
export function createSizeResolver({
  sheets,
  bands,
}: {
  sheets: readonly AllowanceSheet[];
  bands: readonly SnapshotBand[];
}): SizeResolver {
  const getAllowanceMm = createAllowanceLookup(sheets);
  const getBand = createBandLookup(bands);

  return (part) => {
    const enteredSize = { lengthMm: part.lengthMm, widthMm: part.widthMm };
    const finish: EdgeFinish = {
      allowanceMm: getAllowanceMm(part),
      bandThicknessesMm: mapEdges(
        (edge) => getBand(part.bandEdges[edge])?.thicknessMm ?? 0,
      ),
    };
    return {
      cutSize: part.isCutSize ? enteredSize : getCutSize(part, finish),
      finishedSize: part.isCutSize
        ? getFinishedSize(part, finish)
        : enteredSize,
      edgeOffsetsMm: getEdgeOffsets(finish),
    };
  };
}

export function isSameSize(first: PartSize, second: PartSize): boolean {
  return first.lengthMm === second.lengthMm && first.widthMm === second.widthMm;
}

/** Returns false when the bands or the allowance consume the part. */
export function hasValidSizes({ cutSize, finishedSize }: PartSizes): boolean {
  return [cutSize, finishedSize].every(
    ({ lengthMm, widthMm }) => Math.min(lengthMm, widthMm) >= MIN_LENGTH_MM,
  );
}
