import { sortDescending } from "@sheetwright/solver/collections";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { PartInstance } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";

export interface RecutCandidate extends PartInstance {
  isCut: boolean;
}

/** Returns the instances of `run`, most recently cut first. Uncut ones follow in cut order. */
export function listRecutCandidates({
  sheets,
  marks,
}: CuttingRun): RecutCandidate[] {
  const markIndices = new Map(
    marks.map(({ sheetIndex, cutOrder }, index) => [
      `${sheetIndex}/${cutOrder}`,
      index,
    ]),
  );

  function getMarkIndex({ sheetIndex, stepIndex }: PartInstance): number {
    const [cutOrder] = sheets[sheetIndex].steps[stepIndex].cutOrders;
    return markIndices.get(`${sheetIndex}/${cutOrder}`) ?? -1;
  }

  const instances = sheets
    .flatMap((sheet) => sheet.instances)
    .filter(({ isOutdated }) => !isOutdated);
  return sortDescending(instances, getMarkIndex).map((instance) => ({
    ...instance,
    isCut: getMarkIndex(instance) >= 0,
  }));
}

/** Returns the instance at `bounds` of a sheet; undefined in a recut and for one that a continuation has replaced. */
export function findRecutCandidate(
  run: CuttingRun,
  sheetIndex: number,
  { x, y }: Rectangle,
): PartInstance | undefined {
  if (run.recut) return undefined;
  return run.sheets[sheetIndex].instances.find(
    ({ bounds, isOutdated }) => bounds.x === x && bounds.y === y && !isOutdated,
  );
}
