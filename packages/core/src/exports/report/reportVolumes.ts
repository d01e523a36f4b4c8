import type { BatchRange } from "../../documents/batch";
import { type ContinuedRun, listKeptLayouts } from "../../recuts/continuedRun";
import type { ResolvedLayout } from "../../runs/resolveLayouts";

/** The size limit of one PDF, which a phone's print engine holds in memory. A row is about 1 KB of HTML. */
const MAX_VOLUME_ROW_COUNT = 5_000;
/** A layout's header, figures and thumbnail are as large as this many rows. */
const LAYOUT_OVERHEAD_ROW_COUNT = 20;

/** One PDF of a cutting report. Its range holds the run's own sheet numbers. */
export interface ReportVolume extends BatchRange {
  volumeIndex: number;
  volumeCount: number;
  layoutCount: number;
}

function estimateRowCount({ placements, cuts }: ResolvedLayout): number {
  return LAYOUT_OVERHEAD_ROW_COUNT + placements.length + cuts.length;
}

/** The first group also holds the summary's table of unplaced parts. */
function groupLayouts(run: ContinuedRun): ResolvedLayout[][] {
  let group: ResolvedLayout[] = [];
  const groups = [group];
  let groupRowCount = run.continuation ? 0 : run.content.unplacedParts.length;
  for (const layout of listKeptLayouts(run)) {
    const rowCount = estimateRowCount(layout);
    if (group.length > 0 && groupRowCount + rowCount > MAX_VOLUME_ROW_COUNT) {
      group = [];
      groups.push(group);
      groupRowCount = 0;
    }
    group.push(layout);
    groupRowCount += rowCount;
  }
  return groups;
}

function getSheetRange(layouts: readonly ResolvedLayout[]): BatchRange {
  const lastLayout = layouts.at(-1);
  if (!lastLayout) return { firstNumber: 0, lastNumber: 0 };
  return {
    firstNumber: layouts[0].firstSheetIndex + 1,
    lastNumber: lastLayout.firstSheetIndex + lastLayout.count,
  };
}

/** Returns at least one volume, without building any page. A layout is never split, even when it exceeds the limit. */
export function listReportVolumes(run: ContinuedRun): ReportVolume[] {
  const groups = groupLayouts(run);
  return groups.map((layouts, volumeIndex) => ({
    ...getSheetRange(layouts),
    volumeIndex,
    volumeCount: groups.length,
    layoutCount: layouts.length,
  }));
}

/** Returns `2 of 9`. */
export function formatVolumeNumber({
  volumeIndex,
  volumeCount,
}: ReportVolume): string {
  return `${volumeIndex + 1} of ${volumeCount}`;
}
