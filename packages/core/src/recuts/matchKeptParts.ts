import { groupBy } from "@sheetwright/solver/collections";
import {
  countSetPositions,
  indexGrainSets,
} from "@sheetwright/solver/model/grainSet";
import { createMaterialMatcher } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { canRotatePart } from "@sheetwright/solver/model/stock";
import { dequal } from "dequal";
import { weakMapMemoize } from "reselect";
import { buildCutOutline } from "../bands/cutOutline";
import { createSizeResolver, isSameSize } from "../bands/partSizes";
import type { ProjectInputs } from "../projects/projectInputs";
import { type Part, RECTANGLE_SHAPE_ID } from "../records/part";
import type { SnapshotPart } from "../records/runContent";
import { buildSnapshotPart } from "../runs/buildSnapshot";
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

const getCutOutline = weakMapMemoize(buildCutOutline);

/** Moving a band changes the cut outline of a shape even when its size stays the same. */
function hasSameOutline(first: SnapshotPart, second: SnapshotPart): boolean {
  return (
    isSameSize(first, second) &&
    first.shapeId === second.shapeId &&
    dequal(first.shapeParams, second.shapeParams) &&
    (first.shapeId === RECTANGLE_SHAPE_ID ||
      dequal(getCutOutline(first), getCutOutline(second)))
  );
}

/** The grain runs through a set only if its members were cut in that order and direction. */
function matchesSetPosition(
  { part: { grainSet: cutSet } }: KeptInstance,
  { grainSet }: SnapshotPart,
): boolean {
  return (
    !grainSet ||
    (cutSet?.direction === grainSet.direction &&
      dequal(cutSet.positions, grainSet.positions))
  );
}

function matchesPart(
  instance: KeptInstance,
  part: SnapshotPart,
  materialKeys: string[],
): boolean {
  const { stock, rotated } = instance;
  return (
    hasSameOutline(instance.part, part) &&
    matchesSetPosition(instance, part) &&
    materialKeys.includes(stock.materialKey) &&
    (!rotated || canRotatePart(part, stock))
  );
}

function getLabelKey({
  groupName,
  name,
  lengthMm,
  widthMm,
}: SnapshotPart): string {
  return JSON.stringify([groupName, name, lengthMm, widthMm]);
}

/**
 * Returns up to `qty` usable instances for each part, by part ID. An import that replaces the part
 * list changes IDs and codes, so the instances of a deleted part go to one with the same label.
 */
function assignInstances(
  inputs: ProjectInputs,
  instances: KeptInstance[],
): Map<string, KeptInstance[]> {
  const resolveSizes = createSizeResolver(inputs);
  const matchMaterial = createMaterialMatcher(inputs.sheets);
  const partIds = new Set(inputs.parts.map(({ id }) => id));
  const instancesByKey = groupBy(instances, ({ part }) =>
    partIds.has(part.id) ? part.id : getLabelKey(part),
  );
  // The operator may have discarded an instance that an earlier continuation declared outdated.
  const unassignedInstances = new Set(
    instances.filter(({ isOutdated }) => !isOutdated),
  );

  return new Map(
    inputs.parts.map((part) => {
      const cutPart = buildSnapshotPart(part, resolveSizes);
      const partInstances = [part.id, getLabelKey(cutPart)]
        .flatMap((key) => instancesByKey.get(key) ?? [])
        .filter(
          (instance) =>
            unassignedInstances.has(instance) &&
            matchesPart(instance, cutPart, matchMaterial(part)),
        )
        .slice(0, part.qty);
      for (const instance of partInstances)
        unassignedInstances.delete(instance);
      return [part.id, partInstances];
    }),
  );
}

/** Matches the instances on `keptSheets` to the project's current parts. */
export function matchKeptParts(
  inputs: ProjectInputs,
  keptSheets: readonly CutSheet[],
): PartMatch {
  const instances = keptSheets.flatMap((sheet) =>
    sheet.instances.map((instance) => ({
      ...instance,
      stock: sheet.layout.stock,
    })),
  );
  const instancesByPartId = assignInstances(inputs, instances);
  const setsByPartId = indexGrainSets(inputs.parts);
  const matchedInstances = new Set<KeptInstance>();
  const missingParts: Part[] = [];

  function listCandidates({ id }: Part): KeptInstance[] {
    return instancesByPartId.get(id) ?? [];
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
    const matches = listCandidates(part).slice(0, getMaxMatchCount(part));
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
