import { getSetBlank } from "@sheetwright/solver/geometry/setGeometry";
import {
  type GrainSet,
  indexGrainSets,
} from "@sheetwright/solver/model/grainSet";
import type { JobPart, SetDirection } from "@sheetwright/solver/model/job";
import { describeUsableSize } from "../checks/describeFitProblem";
import { formatLength, formatSize } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import type { SetError } from "./findSetError";

type CodedPart = JobPart & { code: string };

export const SET_DIRECTION_NAMES: Record<SetDirection, string> = {
  endToEnd: "Along the grain",
  sideBySide: "Side by side",
};

/** A set takes the code of its first part. */
export function formatSetName({
  members,
}: Pick<GrainSet<CodedPart>, "members">): string {
  return `Set ${members[0].code}`;
}

export function formatSetPosition(
  name: string,
  memberIndices: readonly number[],
  memberCount: number,
): string {
  return memberIndices.length === memberCount
    ? `${name} · ${memberCount} in a row`
    : `${name} · ${memberIndices.map((index) => index + 1).join(", ")} of ${memberCount}`;
}

/** Returns the set and position of each part that is in a set, by part ID: `Set D · 2 of 3`. */
export function describeMemberships(
  parts: readonly CodedPart[],
): Map<string, string> {
  return new Map(
    [...indexGrainSets(parts)].map(([partId, set]) => {
      const memberIndices = set.members.flatMap(({ id }, index) =>
        id === partId ? index : [],
      );
      return [
        partId,
        formatSetPosition(
          formatSetName(set),
          memberIndices,
          set.members.length,
        ),
      ];
    }),
  );
}

export function describeSetError(
  error: SetError,
  set: GrainSet,
  unit: LengthUnit,
): string {
  switch (error.kind) {
    case "mixedMaterials":
      return "The parts of a set must be cut from the same material.";
    case "unevenQuantities":
      return "The quantities no longer make whole sets. Change them, or save the set again.";
    case "doesNotFit": {
      const stock = error.largestStock;
      const { lengthMm, widthMm } = getSetBlank(set, stock);
      return [
        `Together these parts take ${formatSize(lengthMm, widthMm, unit)}.`,
        describeUsableSize(stock, unit),
        stock.minBreakOffMm > 0 &&
          `No strip may be under ${formatLength(stock.minBreakOffMm, unit)}.`,
      ]
        .filter(Boolean)
        .join(" ");
    }
  }
}
