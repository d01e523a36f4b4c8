import { sortDescending } from "@sheetwright/solver/collections";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { PartInstance } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";

export interface RecutCandidate extends PartInstance {
  isCut: boolean;
}

/** Returns the instances that `userId` cut, then teammates', each most recent first. Uncut ones follow in cut order. */
export function listRecutCandidates(
  { sheets, marks }: CuttingRun,
  userId: string | null,
): RecutCandidate[] {
  const sortedMarks = sortDescending(marks, ({ createdBy }) =>
    Number(createdBy !== userId),
  );
  const markIndices = new Map(
    sortedMarks.map(({ sheetIndex, cutOrder }, index) => [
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
