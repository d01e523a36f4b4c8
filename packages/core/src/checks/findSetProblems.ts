import {
  type GrainSet,
  listGrainSets,
} from "@sheetwright/solver/model/grainSet";
import { createMaterialMatcher } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { createSizeResolver } from "../bands/partSizes";
import { describeSetError } from "../grainSets/describeSet";
import { findSetError } from "../grainSets/findSetError";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Part } from "../records/part";

export interface SetProblem {
  kind: "setDoesNotFit" | "invalidSet";
  message: string;
}

export function findSetProblem(
  set: GrainSet<Part>,
  inputs: ProjectInputs,
  stockList: readonly Stock[],
): SetProblem | null {
  const resolveSizes = createSizeResolver(inputs);
  const cutSet = {
    ...set,
    members: set.members.map((part) => ({
      ...part,
      ...resolveSizes(part).cutSize,
    })),
  };
  const error = findSetError(
    cutSet,
    stockList,
    createMaterialMatcher(inputs.sheets),
  );
  if (!error) return null;
  return {
    kind: error.kind === "doesNotFit" ? "setDoesNotFit" : "invalidSet",
    message: describeSetError(error, cutSet, inputs.project.unit),
  };
}

/** Returns the problems of the project's sets, each under the ID of the set's first part. */
export function findSetProblems(
  inputs: ProjectInputs,
  stockList: readonly Stock[],
): Map<string, SetProblem | null> {
  return new Map(
    listGrainSets(inputs.parts).map((set) => [
      set.members[0].id,
      findSetProblem(set, inputs, stockList),
    ]),
  );
}
