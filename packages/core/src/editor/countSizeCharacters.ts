import { weakMapMemoize } from "reselect";
import type { PartSize } from "../shapes/shape";
import { formatLengthValue } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";

/** Counts the characters of both formatted sides. Memoized, because a part list calls it for every part after each edit. */
export const countSizeCharacters = weakMapMemoize(
  ({ lengthMm, widthMm }: PartSize, unit: LengthUnit): number =>
    formatLengthValue(lengthMm, unit).length +
    formatLengthValue(widthMm, unit).length,
);
