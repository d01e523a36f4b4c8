import {
  type Axis,
  type Box,
  getBoxAfter,
  getBoxBefore,
  getCrossAxis,
  getLength,
} from "@sheetwright/solver/geometry/box";
import {
  convertBoxToRectangle,
  convertRectangleToBox,
  getSheetGeometry,
} from "@sheetwright/solver/geometry/sheetGeometry";
import type { Cut, Rectangle } from "@sheetwright/solver/model/layout";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import { type CutPosition, getCutPosition } from "./cutPosition";
import type { CutStep, Fence } from "./cutStep";

/** A part or an offcut, with its index in the layout. */
interface Region {
  index: number;
  box: Box;
}

interface Piece {
  box: Box;
  parts: Region[];
  offcuts: Region[];
}

/** A node of the piece tree: `cut` divides `piece` into the halves at its start and its end. */
interface Split extends Record<Fence["edge"], Piece> {
  cut: Cut;
  axis: Axis;
  piece: Piece;
}

function createRegions(rectangles: Rectangle[], kerf: number): Region[] {
  return rectangles.map((rectangle, index) => ({
    index,
    box: convertRectangleToBox(rectangle, kerf),
  }));
}

function isDividedBy(
  { box }: Piece,
  { axis, position, spanStart }: CutPosition,
): boolean {
  return (
    box[getCrossAxis(axis)].start === spanStart &&
    box[axis].start < position &&
    position < box[axis].end
  );
}

function createHalf({ parts, offcuts }: Piece, box: Box, axis: Axis): Piece {
  const { start, end } = box[axis];
  function containsRegion(region: Region): boolean {
    const center = (region.box[axis].start + region.box[axis].end) / 2;
    return start < center && center < end;
  }
  return {
    box,
    parts: parts.filter(containsRegion),
    offcuts: offcuts.filter(containsRegion),
  };
}

/** Rebuilds the piece tree from the stored cuts, so that a newer cut planner never changes an old run's steps. */
function replayCuts(layout: ResolvedLayout<unknown>): {
  splits: Split[];
  leaves: Set<Piece>;
} {
  const { kerf, sheetBox } = getSheetGeometry(layout.stock);
  const partBounds = layout.placedParts.map(({ bounds }) => bounds);
  const leaves: Piece[] = [
    {
      box: sheetBox,
      parts: createRegions(partBounds, kerf),
      offcuts: createRegions(layout.offcuts, kerf),
    },
  ];

  const splits = layout.cuts.map((cut) => {
    const cutPosition = getCutPosition(cut, kerf);
    const { axis, position } = cutPosition;
    const index = leaves.findIndex((leaf) => isDividedBy(leaf, cutPosition));
    if (index < 0) {
      throw new RangeError(`Cut ${cut.order} does not run edge to edge`);
    }
    const [piece] = leaves.splice(index, 1);
    const start = createHalf(
      piece,
      getBoxBefore(piece.box, axis, position),
      axis,
    );
    const end = createHalf(piece, getBoxAfter(piece.box, axis, position), axis);
    // The next cut usually divides the newest piece, so the search starts there.
    leaves.unshift(start, end);
    return { cut, axis, piece, start, end };
  });
  return { splits, leaves: new Set(leaves) };
}

/** The fence sizes a half that holds parts. Without any it takes the wider half, which the blade cannot consume. */
function selectFenceEdge({ axis, start, end }: Split): Fence["edge"] {
  if (start.parts.length > 0) return "start";
  if (end.parts.length > 0) return "end";
  return getLength(start.box[axis]) >= getLength(end.box[axis])
    ? "start"
    : "end";
}

function getStepKind({ cut, axis }: Split): CutStep["kind"] {
  if (cut.stage === 0) return "trim";
  return axis === "y" ? "rip" : "crossCut";
}

/** Returns one step for each cut of a guillotine or multi-stage layout. */
export function buildFenceSteps(layout: ResolvedLayout<unknown>): CutStep[] {
  const { kerf } = getSheetGeometry(layout.stock);
  const { splits, leaves } = replayCuts(layout);

  return splits.map((split) => {
    const { cut, axis, piece, start, end } = split;
    const edge = selectFenceEdge(split);
    const bounds = convertBoxToRectangle(split[edge].box, kerf);
    const freedPieces = [start, end].filter((half) => leaves.has(half));
    return {
      kind: getStepKind(split),
      cutOrders: [cut.order],
      piece: convertBoxToRectangle(piece.box, kerf),
      fence: {
        distanceMm: axis === "x" ? bounds.w : bounds.h,
        axis,
        edge,
        bounds,
        partCount: split[edge].parts.length,
      },
      placementIndices: freedPieces.flatMap(({ parts }) =>
        parts.map(({ index }) => index),
      ),
      offcutIndices: freedPieces.flatMap(({ offcuts }) =>
        offcuts.map(({ index }) => index),
      ),
    };
  });
}
