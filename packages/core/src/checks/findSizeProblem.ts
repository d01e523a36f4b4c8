import { hasValidSizes, type PartSizes } from "../bands/partSizes";
import type { Band } from "../records/band";
import { type PartValues, PROJECT_BAND_ID } from "../records/part";

export interface SizeProblem {
  kind: "missingBand" | "invalidCutSize";
  message: string;
}

const INVALID_CUT_SIZE_MESSAGE =
  "The bands or the allowance use up a whole side of this part. Make it larger, or choose a thinner band or a smaller allowance.";

/** Returns why `part` has no cut size, or null. The feed can deliver a part before its band. */
export function findSizeProblem(
  part: PartValues,
  sizes: PartSizes,
  bands: readonly Band[],
): SizeProblem | null {
  const hasMissingBand = Object.values(part.bandEdges).some(
    (bandId) =>
      bandId !== null &&
      bandId !== PROJECT_BAND_ID &&
      !bands.some(({ id }) => id === bandId),
  );
  if (hasMissingBand) {
    return {
      kind: "missingBand",
      message:
        "Its edge band hasn’t reached this device yet, so its cut size is unknown. Sync, or choose another band.",
    };
  }
  return hasValidSizes(sizes)
    ? null
    : { kind: "invalidCutSize", message: INVALID_CUT_SIZE_MESSAGE };
}
