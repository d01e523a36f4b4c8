import { groupBy } from "@sheetwright/solver/collections";
import {
  countSetPositions,
  indexGrainSets,
} from "@sheetwright/solver/model/grainSet";
import { createMaterialMatcher } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { canRotatePart } from "@sheetwright/solver/model/stock";
import { dequal } from "dequal";
import { createSizeResolver } from "../bands/partSizes";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Part } from "../records/part";
import type { CutSheet, PartInstance } from "../workshop/cutSheets";

interface KeptInstance extends PartInstance {
  stock: Stock;
}

interface PartMatch {
  /** The project's parts, each with the `qty` that the kept sheets lack. */
  missingParts: Part[];
  matchedInstances: PartInstance[];
  /** The instances that the project no longer needs as they are cut. */
  unmatchedInstances: PartInstance[];
}

/** `part` must have its cut size. */
function matchesPart(
  instance: KeptInstance,
  part: Part,
  materialKeys: string[],
): boolean {
  const { stock, rotated } = instance;
  return (
    instance.part.lengthMm === part.lengthMm &&
    instance.part.widthMm === part.widthMm &&
    instance.part.shapeId === part.shapeId &&
    dequal(instance.part.shapeParams, part.shapeParams) &&
    materialKeys.includes(stock.materialKey) &&
    (!rotated || canRotatePart(part, stock))
  );
}

/** Assigns the instances on `keptSheets` to the project's current parts by their codes. */
export function matchKeptParts(
  inputs: ProjectInputs,
  keptSheets: readonly CutSheet[],
): PartMatch {
  const resolveSizes = createSizeResolver(inputs);
  const matchMaterial = createMaterialMatcher(inputs.sheets);
  const instances = keptSheets.flatMap((sheet) =>
    sheet.instances.map((instance) => ({
      ...instance,
      stock: sheet.layout.stock,
    })),
  );
  const instancesByCode = groupBy(instances, ({ part }) => part.code);
  const setsByPartId = indexGrainSets(inputs.parts);
  const matchedInstances = new Set<KeptInstance>();
  const missingParts: Part[] = [];

  function listCandidates(part: Part): KeptInstance[] {
    const cutPart = { ...part, ...resolveSizes(part).cutSize };
    // The operator may have discarded an instance that an earlier continuation declared outdated.
    return (instancesByCode.get(part.code) ?? []).filter(
      (instance) =>
        !instance.isOutdated &&
        matchesPart(instance, cutPart, matchMaterial(part)),
    );
  }

  /** A grain-matched set that lacks one member is cut again as a whole. */
  function getMaxMatchCount(part: Part): number {
    const set = setsByPartId.get(part.id);
    if (!set) return part.qty;
    const keptCopyCounts = set.members.map((member) =>
      Math.floor(listCandidates(member).length / countSetPositions(member)),
    );
    return Math.min(set.copyCount, ...keptCopyCounts) * countSetPositions(part);
  }

  for (const part of inputs.parts) {
    const matches = listCandidates(part)
      .filter((instance) => !matchedInstances.has(instance))
      .slice(0, getMaxMatchCount(part));
    for (const instance of matches) matchedInstances.add(instance);
    if (matches.length < part.qty)
      missingParts.push({ ...part, qty: part.qty - matches.length });
  }
  return {
    missingParts,
    matchedInstances: [...matchedInstances],
    unmatchedInstances: instances.filter(
      (instance) => !matchedInstances.has(instance),
    ),
  };
}
