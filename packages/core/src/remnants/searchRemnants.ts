import type { Remnant } from "../records/remnant";
import { matchesQuery } from "../text/matchesQuery";
import { getShortCode } from "../text/shortCode";
import { formatMaterial } from "../units/formatMaterial";
import type { LengthUnit } from "../units/lengthUnit";
import { parseLength } from "../units/parseLength";

/** A decimal or a fraction, with an optional unit. */
const LENGTH_SOURCE = String.raw`\d+(?:[.,]\d+|(?:[ -]\d+)?/\d+)?(?: ?(?:mm|cm|in\b|["”]))?`;
/** `600 x 400`. The width is optional, so that the list stays useful while it is typed. */
const SIZE_PATTERN = new RegExp(
  String.raw`\b(${LENGTH_SOURCE})\s*[x×*]\s*(${LENGTH_SOURCE})?`,
  "i",
);

/** The longer side of the size goes along the longer side of the remnant, whatever the grain. */
function canHoldSize(
  { lengthMm, widthMm }: Remnant,
  firstMm: number,
  secondMm: number,
): boolean {
  return (
    (lengthMm >= firstMm && widthMm >= secondMm) ||
    (lengthMm >= secondMm && widthMm >= firstMm)
  );
}

/**
 * Returns the remnants whose material, code or location contains the words of `query`. If
 * there are none, a size in `query`, such as `oak 600 x 400` or `900`, is one that they must hold.
 */
export function searchRemnants(
  remnants: readonly Remnant[],
  query: string,
  unit: LengthUnit,
): Remnant[] {
  function matchWords(words: string): Remnant[] {
    return remnants.filter((remnant) =>
      matchesQuery(
        `${formatMaterial(remnant, unit)} ${getShortCode(remnant.id)} ${remnant.location}`,
        words,
      ),
    );
  }

  const textMatches = matchWords(query);
  if (textMatches.length > 0) return textMatches;

  const [sizeText, firstText, secondText = "0"] = SIZE_PATTERN.exec(query) ?? [
    query,
    query,
  ];
  const firstMm = parseLength(firstText, unit);
  const secondMm = parseLength(secondText, unit);
  if (firstMm === null || secondMm === null) return [];
  return matchWords(query.replace(sizeText, "")).filter((remnant) =>
    canHoldSize(remnant, firstMm, secondMm),
  );
}
