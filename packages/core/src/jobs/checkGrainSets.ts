import { listGrainSets } from "@sheetwright/solver/model/grainSet";
import { createMaterialMatcher } from "@sheetwright/solver/model/materialKey";
import { listStock } from "@sheetwright/solver/model/stock";
import { findSetError, type SetError } from "../grainSets/findSetError";
import type { RunSnapshot } from "../records/runContent";
import type { JobIssue } from "./jobIssue";
import type { JobDocument } from "./jobSchema";

const SET_ERROR_MESSAGES: Record<SetError["kind"], string> = {
  mixedMaterials: "The parts of a set must have the same material",
  unevenQuantities:
    "The qty of each part must be the same multiple of its count in partIds",
  doesNotFit: "The set does not fit any sheet or remnant of its material",
};

export function* checkSetPartIds({
  grainSets,
  parts,
}: JobDocument): Generator<JobIssue> {
  const availableIds = new Set(parts.map(({ id }) => id));
  for (const [index, { partIds }] of grainSets.entries()) {
    for (const partId of new Set(partIds)) {
      if (availableIds.delete(partId)) continue;
      yield {
        path: ["grainSets", index, "partIds", partIds.indexOf(partId)],
        message: `Expected the id of a part that is in no other set, received "${partId}"`,
      };
    }
  }
}

/** `snapshot` must come from `buildJobSnapshot`, where the ID of a set is its index. */
export function* checkGrainSets(snapshot: RunSnapshot): Generator<JobIssue> {
  const stockList = listStock(snapshot);
  const matchMaterial = createMaterialMatcher(snapshot.sheets);
  for (const set of listGrainSets(snapshot.parts)) {
    const error = findSetError(set, stockList, matchMaterial);
    if (error)
      yield {
        path: ["grainSets", Number(set.id)],
        message: SET_ERROR_MESSAGES[error.kind],
      };
  }
}
