import {
  type Axis,
  type Box,
  getBoxAfter,
  getBoxBefore,
} from "../geometry/box";

/**
 * A rectangle that exists between two cuts. The root is the untrimmed sheet. A
 * leaf is a part, an offcut, a trimmed edge or a remainder that the blade consumes.
 */
export interface Piece {
  /** Padded by one kerf. */
  box: Box;
  /** Not null when the piece is a finished part. */
  placementIndex: number | null;
  /** The cut that divides the piece; null for a leaf. */
  split: Split | null;
}

/** An edge-to-edge cut at `position` on `axis`, and the two pieces that it produces. */
interface Split {
  axis: Axis;
  position: number;
  stage: number;
  before: Piece;
  after: Piece;
}

export function createPiece(box: Box): Piece {
  return { box, placementIndex: null, split: null };
}

/** Divides the leaf `piece` in place. */
export function splitPiece(
  piece: Piece,
  axis: Axis,
  position: number,
  stage: number,
): Split {
  piece.split = {
    axis,
    position,
    stage,
    before: createPiece(getBoxBefore(piece.box, axis, position)),
    after: createPiece(getBoxAfter(piece.box, axis, position)),
  };
  return piece.split;
}

/** Returns all pieces in sawing order: a strip is finished before the next one is cut. */
export function listPieces(root: Piece): Piece[] {
  const pieces: Piece[] = [];
  const stack = [root];
  for (let piece = stack.pop(); piece; piece = stack.pop()) {
    pieces.push(piece);
    if (piece.split) stack.push(piece.split.after, piece.split.before);
  }
  return pieces;
}
