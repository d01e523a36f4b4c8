import { MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { formatMaterial } from "../units/formatMaterial";
import { formatCount, formatInteger } from "../units/formatQuantities";
import type { LengthUnit } from "../units/lengthUnit";
import type {
  CalculationBlocker,
  MaterialGroup,
  PartProblem,
} from "./checkProject";

export const PART_PROBLEM_LABELS: Record<PartProblem["kind"], string> = {
  doesNotFit: "Does not fit",
  thinStrip: "Too thin to break off",
  setDoesNotFit: "Set does not fit",
  invalidSet: "Set doesn’t match",
  invalidShape: "Impossible shape",
  invalidCutSize: "Too small to cut",
  missingBand: "Band not synced",
  unmatchedMaterial: "No sheet",
  ambiguousMaterial: "Needs a material",
};

export function describeBlocker({ kind, count }: CalculationBlocker): {
  title: string;
  hint: string;
} {
  const hint = count === 1 ? "Fix it to calculate" : "Fix them to calculate";
  switch (kind) {
    case "noSheets":
      return { title: "No sheets yet", hint: "Add one to calculate" };
    case "noParts":
      return { title: "No parts yet", hint: "Add one to calculate" };
    case "tooManyInstances":
      return {
        title: `${formatCount(count - MAX_INSTANCE_COUNT, "part")} too many`,
        hint: `The limit is ${formatInteger(MAX_INSTANCE_COUNT)}`,
      };
    case "invalidTrim":
      return { title: `Too much trim on ${formatCount(count, "sheet")}`, hint };
    case "doesNotFit":
      return {
        title: `${formatCount(count, "part does", "parts do")} not fit`,
        hint,
      };
    case "thinStrip":
      return {
        title: `${formatCount(count, "strip is", "strips are")} too thin`,
        hint,
      };
    case "setDoesNotFit":
      return {
        title: `${formatCount(count, "set does", "sets do")} not fit`,
        hint,
      };
    case "invalidSet":
      return {
        title: `${formatCount(count, "set doesn’t", "sets don’t")} match`,
        hint,
      };
    case "invalidShape":
      return { title: formatCount(count, "impossible shape"), hint };
    case "invalidCutSize":
      return {
        title: `${formatCount(count, "part is", "parts are")} too small`,
        hint,
      };
    case "missingBand":
      return { title: "Edge band not synced", hint: "Sync to calculate" };
    case "unmatchedMaterial":
      return {
        title: `${formatCount(count, "material needs", "materials need")} a sheet`,
        hint,
      };
    case "ambiguousMaterial":
      return {
        title: `${formatCount(count, "part needs", "parts need")} a material`,
        hint,
      };
  }
}

/** Describes the `materialProblem` of a group that has one. */
export function describeMaterialProblem(
  { material, materialProblem }: MaterialGroup,
  unit: LengthUnit,
): string {
  return materialProblem?.kind === "unmatchedMaterial"
    ? `This project has no sheet of ${formatMaterial(material, unit)}. Add one, or cut these parts from another material.`
    : "More than one material matches these parts. Choose the one to cut them from.";
}

export function describeShortage(
  { material, missingSheetCount }: MaterialGroup,
  unit: LengthUnit,
): string {
  return `You need at least ${formatCount(missingSheetCount, "more sheet")} of ${formatMaterial(material, unit)}.`;
}

/** The warning that precedes a calculation. */
export function describeShortages(
  groups: readonly MaterialGroup[],
  unit: LengthUnit,
): string {
  const shortages = groups
    .filter(({ missingSheetCount }) => missingSheetCount > 0)
    .map((group) => describeShortage(group, unit));
  return `${shortages.join(" ")} Some parts will be left out of the layout.`;
}
