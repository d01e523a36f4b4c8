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
  type SheetGeometry,
} from "@sheetwright/solver/geometry/sheetGeometry";
import type { Cut, Rectangle } from "@sheetwright/solver/model/layout";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import { type CutPosition, getCutPosition } from "./cutPosition";
import type { CutStep, Fence } from "./cutStep";

/** Exceeds every fixed-point coordinate, and its square is a safe integer. */
const CORNER_KEY_STRIDE = 90_000_000;

interface Piece {
  box: Box;
  /** Null for a leaf. */
  split: Split | null;
  /** Includes the parts of both halves. */
  partCount: number;
  /** Empty unless the piece is a leaf. */
  placementIndices: number[];
  /** Empty unless the piece is a leaf. */
  offcutIndices: number[];
}

/** A node of the piece tree: `cut` divides `piece` into the halves at its start and its end. */
interface Split extends Record<Fence["edge"], Piece> {
  cut: Cut;
  axis: Axis;
  position: number;
  piece: Piece;
}

interface PieceTree {
  root: Piece;
  /** In cut order. */
  splits: Split[];
  leavesByCorner: ReadonlyMap<number, Piece>;
}

function createPiece(box: Box): Piece {
  return {
    box,
    split: null,
    partCount: 0,
    placementIndices: [],
    offcutIndices: [],
  };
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

function getCornerKey({ x, y }: Box): number {
  return x.start * CORNER_KEY_STRIDE + y.start;
}

/** Rebuilds the piece tree from the stored cuts, so that a newer cut planner never changes an old run's steps. */
function replayCuts(
  cuts: readonly Cut[],
  { sheetBox, kerf }: SheetGeometry,
): PieceTree {
  const root = createPiece(sheetBox);
  const leaves = [root];
  const splits = cuts.map((cut) => {
    const cutPosition = getCutPosition(cut, kerf);
    const { axis, position } = cutPosition;
    // A cut usually divides the newest piece, so the search starts there.
    let index = leaves.length - 1;
    while (index >= 0 && !isDividedBy(leaves[index], cutPosition)) index--;
    if (index < 0) {
      throw new RangeError(`Cut ${cut.order} does not run edge to edge`);
    }
    const [piece] = leaves.splice(index, 1);
    const start = createPiece(getBoxBefore(piece.box, axis, position));
    const end = createPiece(getBoxAfter(piece.box, axis, position));
    leaves.push(end, start);
    piece.split = { cut, axis, position, piece, start, end };
    return piece.split;
  });
  const leavesByCorner = new Map(
    leaves.map((leaf) => [getCornerKey(leaf.box), leaf]),
  );
  return { root, splits, leavesByCorner };
}

/** Returns the leaf that contains the center of `rectangle`. */
function findLeaf(
  { root, leavesByCorner }: PieceTree,
  rectangle: Rectangle,
  kerf: number,
): Piece {
  const box = convertRectangleToBox(rectangle, kerf);
  const centerX = (box.x.start + box.x.end) / 2;
  const centerY = (box.y.start + box.y.end) / 2;
  // The corners differ only where the planner has left a gap under its tolerance uncut.
  let piece = leavesByCorner.get(getCornerKey(box)) ?? root;
  while (piece.split) {
    const { axis, position, start, end } = piece.split;
    piece = (axis === "x" ? centerX : centerY) < position ? start : end;
  }
  return piece;
}

/** Returns one split per cut, with the parts and offcuts of `layout` assigned to their pieces. */
function listSplits(
  { cuts, placedParts, offcuts }: ResolvedLayout<unknown>,
  sheet: SheetGeometry,
): Split[] {
  const tree = replayCuts(cuts, sheet);
  placedParts.forEach(({ bounds }, index) => {
    const leaf = findLeaf(tree, bounds, sheet.kerf);
    leaf.placementIndices.push(index);
    leaf.partCount++;
  });
  offcuts.forEach((offcut, index) => {
    findLeaf(tree, offcut, sheet.kerf).offcutIndices.push(index);
  });
  // A piece is divided before its halves are, so the reverse order counts bottom-up.
  for (const { piece, start, end } of [...tree.splits].reverse())
    piece.partCount = start.partCount + end.partCount;
  return tree.splits;
}

/** The fence sizes a half that holds parts. Without any it takes the wider half, which the blade cannot consume. */
function selectFenceEdge({ axis, start, end }: Split): Fence["edge"] {
  if (start.partCount > 0) return "start";
  if (end.partCount > 0) return "end";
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
  const sheet = getSheetGeometry(layout.stock);
  const { kerf } = sheet;

  return listSplits(layout, sheet).map((split) => {
    const { cut, axis, piece, start, end } = split;
    const edge = selectFenceEdge(split);
    const bounds = convertBoxToRectangle(split[edge].box, kerf);
    return {
      kind: getStepKind(split),
      cutOrders: [cut.order],
      piece: convertBoxToRectangle(piece.box, kerf),
      fence: {
        distanceMm: axis === "x" ? bounds.w : bounds.h,
        axis,
        edge,
        bounds,
        partCount: split[edge].partCount,
      },
      placementIndices: start.placementIndices.concat(end.placementIndices),
      offcutIndices: start.offcutIndices.concat(end.offcutIndices),
    };
  });
}
