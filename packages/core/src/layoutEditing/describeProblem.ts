import type { Stock } from "@sheetwright/solver/model/stock";
import { formatSetName } from "../grainSets/describeSet";
import { formatLength } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { getOverhang } from "./collision";
import type { LayoutProblem } from "./findProblems";
import type { PlacementGroup } from "./placementGroup";

/** Two longer names would not fit one notice. */
const MAX_NAME_LENGTH = 20;

export const FREE_SPACE_ADVICE = "Move it to free space to save.";

interface Description {
  title: string;
  message: string;
}

export function formatGroupName({ placedParts }: PlacementGroup): string {
  const members = placedParts.map(({ part }) => part);
  if (members.length > 1) return formatSetName({ members });

  const [part] = members;
  return part.name && part.name.length <= MAX_NAME_LENGTH
    ? part.name
    : `Part ${part.code}`;
}

function formatOtherName({ group, otherGroups }: LayoutProblem): string {
  const otherName = formatGroupName(otherGroups.at(0) ?? group);
  return otherName === formatGroupName(group)
    ? `another ${otherName}`
    : otherName;
}

export function describeProblem(
  problem: LayoutProblem,
  stock: Stock,
  unit: LengthUnit,
): Description {
  const name = formatGroupName(problem.group);
  const overhangHint = `Move it ${formatLength(getOverhang(problem.group.bounds, stock.usableBounds), unit)} inwards to save.`;

  switch (problem.kind) {
    case "overlap":
      return {
        title: `${name} overlaps ${formatOtherName(problem)}`,
        message: FREE_SPACE_ADVICE,
      };
    case "kerfGap":
      return {
        title: `${name} is too close to ${formatOtherName(problem)}`,
        message: `Leave ${formatLength(stock.kerfMm, unit)} for the blade.`,
      };
    case "trim":
      return { title: `${name} is in the edge trim`, message: overhangHint };
    case "outOfBounds":
      return { title: `${name} is off the sheet`, message: overhangHint };
    case "notGuillotine":
      return {
        title: "These parts can’t be cut edge to edge",
        message: "Line them up to save.",
      };
    case "stageLimit":
      return {
        title: `${name} needs a fourth stage`,
        message: "Line it up with a strip.",
      };
    case "thinStrip":
      return {
        title: `${name} leaves too thin a strip`,
        message: `Leave none, or at least ${formatLength(stock.minBreakOffMm, unit)}.`,
      };
    case "firstCut":
      return {
        title: `${name} blocks the first cut`,
        message: "Line it up with a strip.",
      };
    case "brokenSet":
      return {
        title: `${name} is apart from its set`,
        message: "Undo to put it back.",
      };
    case "grain":
      return {
        title: `${name} lies across the grain`,
        message: "Tap it to turn it back.",
      };
    case "rotation":
      return {
        title: `${name} must not be turned`,
        message: "Tap it to turn it back.",
      };
    case "material":
    case "unknownPart":
      return {
        title: `${name} doesn’t belong on this sheet`,
        message: "Undo to put it back.",
      };
  }
}

export function describeBlockedRotation(
  group: PlacementGroup,
  stock: Stock,
): Description {
  const isGrainLocked =
    stock.hasGrain && group.placedParts.some(({ part }) => part.grainLocked);
  return {
    title: `${formatGroupName(group)} can’t be turned`,
    message: isGrainLocked
      ? "Its grain must follow the sheet’s grain."
      : "Rotation is off for this part.",
  };
}
