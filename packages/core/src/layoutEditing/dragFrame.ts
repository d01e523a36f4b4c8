import type { Rectangle } from "@sheetwright/solver/model/layout";
import { moveInside } from "../diagram/rectangles";
import type { Point } from "../shapes/outline";
import { type LengthUnit, MM_PER_UNIT } from "../units/lengthUnit";
import {
  type CollisionContext,
  findCollisions,
  getOverhang,
} from "./collision";
import { type SnapResult, snapBounds } from "./snapping";

/** A coordinate that does not snap is a multiple of this, so that a fence can be set to it. */
const GRID_PITCHES_MM: Record<LengthUnit, number> = {
  mm: 1,
  cm: 1,
  in: MM_PER_UNIT.in / 16,
};

/** What stays constant during one drag. */
export interface Drag extends CollisionContext {
  startBounds: Rectangle;
  unit: LengthUnit;
  /** 0 turns snapping off. */
  snapRangeMm: number;
}

export interface DragFrame extends SnapResult {
  /** Changes whenever the group collides with something else. Null in free space. */
  collisionKey: string | null;
}

/** The center stays on the sheet, so that the group remains within reach. */
function getUnsnappedBounds(
  { startBounds, stock, unit }: Drag,
  offset: Point,
): Rectangle {
  "worklet";
  const { w, h } = startBounds;
  const pitch = GRID_PITCHES_MM[unit];
  const x = Math.round((startBounds.x + offset.x) / pitch) * pitch;
  const y = Math.round((startBounds.y + offset.y) / pitch) * pitch;
  return moveInside(
    { x, y, w, h },
    { x: -w / 2, y: -h / 2, w: stock.bounds.w + w, h: stock.bounds.h + h },
  );
}

/** Returns the state of `drag` when the finger is `offset` mm from where it started. */
export function computeDragFrame(drag: Drag, offset: Point): DragFrame {
  "worklet";
  const { bounds, snappedAxisCount } = snapBounds(
    getUnsnappedBounds(drag, offset),
    drag,
    drag.snapRangeMm,
  );
  const collisions = findCollisions(bounds, drag);
  const isInTrim = getOverhang(bounds, drag.stock.usableBounds) > 0;
  const isOffSheet = getOverhang(bounds, drag.stock.bounds) > 0;
  return {
    bounds,
    snappedAxisCount,
    collisionKey:
      isInTrim || collisions.length > 0
        ? JSON.stringify([isInTrim, isOffSheet, collisions])
        : null,
  };
}
