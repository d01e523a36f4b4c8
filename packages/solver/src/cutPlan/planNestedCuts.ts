import {
  AXES,
  type Axis,
  type Box,
  compareReadingOrder,
  getCrossAxis,
} from "../geometry/box";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import { selectDisjointOffcuts } from "./reusableOffcuts";
import { type CutLine, hasGap, type SheetPlan } from "./sheetPlan";

const NESTED_STAGE = 1;

/** One or more collinear edges of padded part boxes. */
interface Segment {
  axis: Axis;
  position: number;
  start: number;
  end: number;
  /** The index, in reading order, of the first part that needs this segment. */
  partIndex: number;
}

/** Returns the part edges across `axis` that are not edges of the sheet. */
function listEdges(
  sheetBox: Box,
  sortedBoxes: readonly Box[],
  axis: Axis,
): Segment[] {
  const edges: Segment[] = [];
  sortedBoxes.forEach((box, partIndex) => {
    const { start, end } = box[getCrossAxis(axis)];
    if (hasGap(sheetBox[axis].start, box[axis].start)) {
      edges.push({ axis, position: box[axis].start, start, end, partIndex });
    }
    if (hasGap(box[axis].end, sheetBox[axis].end)) {
      edges.push({ axis, position: box[axis].end, start, end, partIndex });
    }
  });
  return edges;
}

/** Joins collinear edges that touch or overlap. Reuses the elements of `edges`. */
function mergeEdges(edges: Segment[]): Segment[] {
  edges.sort(
    (first, second) =>
      first.position - second.position || first.start - second.start,
  );
  const segments: Segment[] = [];
  for (const edge of edges) {
    const previous = segments.at(-1);
    if (previous?.position === edge.position && edge.start <= previous.end) {
      previous.end = Math.max(previous.end, edge.end);
      previous.partIndex = Math.min(previous.partIndex, edge.partIndex);
    } else {
      segments.push(edge);
    }
  }
  return segments;
}

/** Ends the cut on the centre lines of the cuts that it meets, or at the sheet's edge. */
function convertSegmentToCutLine(
  { axis, position, start, end }: Segment,
  { sheetBox, kerf }: SheetGeometry,
): CutLine {
  const sheetInterval = sheetBox[getCrossAxis(axis)];
  const span = {
    start: Math.max(start - kerf / 2, sheetInterval.start),
    end: Math.min(end - kerf / 2, sheetInterval.end - kerf),
  };
  return { axis, position, span, stage: NESTED_STAGE };
}

/** Returns cuts along the parts' outlines, shared edges once, that free the parts in reading order. */
export function planNestedCuts(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
): SheetPlan {
  const sortedBoxes = [...partBoxes].sort(compareReadingOrder);
  const cutLines = AXES.flatMap((axis) =>
    mergeEdges(listEdges(sheet.sheetBox, sortedBoxes, axis)),
  )
    .sort((first, second) => first.partIndex - second.partIndex)
    .map((segment) => convertSegmentToCutLine(segment, sheet));
  return { cutLines, offcutBoxes: selectDisjointOffcuts(sheet, sortedBoxes) };
}
