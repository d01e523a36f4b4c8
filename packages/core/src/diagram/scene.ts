import { groupBy } from "@sheetwright/solver/collections";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { buildCutOutline } from "../bands/cutOutline";
import { getPartCodeIndex } from "../projects/partCode";
import type { SnapshotPart } from "../records/runContent";
import type { PlacedPart, ResolvedLayout } from "../runs/resolveLayouts";
import type { Outline } from "../shapes/outline";
import { placeOutline } from "../shapes/placeOutline";
import { getPartTint, type Palette, type PartTint } from "../theme/palette";
import { insetRectangle, overlapsRectangle } from "./rectangles";
import { type SheetTransform, transformRectangle } from "./transform";

export interface DiagramView {
  layout: ResolvedLayout;
  transform: SheetTransform;
  /** The visible region in points. What lies outside it is not drawn. */
  viewport: Rectangle;
  palette: Palette;
}

/** The visible instances of one part in one orientation, which share their paths and label texts. */
export interface PartGroup {
  part: SnapshotPart;
  tint: PartTint;
  /** Clockwise quarter turns on screen: the placement's plus the sheet's. */
  quarterTurnCount: number;
  /** Bounding boxes in points, all of the same size. Never empty. */
  boxes: Rectangle[];
}

/** The input of every layer. */
export interface Scene extends DiagramView {
  partGroups: PartGroup[];
}

function createPartGroup(
  { transform, viewport, palette }: DiagramView,
  instances: PlacedPart[],
): PartGroup {
  const [{ part, rotated }] = instances;
  return {
    part,
    tint: getPartTint(palette, getPartCodeIndex(part.code)),
    quarterTurnCount: Number(rotated) + Number(transform.isRotated),
    boxes: instances
      .map(({ bounds }) => transformRectangle(transform, bounds))
      .filter((box) => overlapsRectangle(box, viewport)),
  };
}

export function createScene(view: DiagramView): Scene {
  const partGroups = [
    ...groupBy(view.layout.placedParts, ({ part }) => part).values(),
  ]
    .flatMap((instances) => [
      ...groupBy(instances, ({ rotated }) => rotated).values(),
    ])
    .map((instances) => createPartGroup(view, instances))
    .filter(({ boxes }) => boxes.length > 0);
  return { ...view, partGroups };
}

/** Returns the scene of only `placedParts`. */
export function createPartScene(
  view: DiagramView,
  placedParts: PlacedPart[],
): Scene {
  return createScene({ ...view, layout: { ...view.layout, placedParts } });
}

/** Returns the outline of `group`, `inset` inside a bounding box whose top left corner is the origin. */
export function placeGroupOutline(
  { part, boxes, quarterTurnCount }: PartGroup,
  inset: number,
): Outline {
  const bounds = { ...boxes[0], x: 0, y: 0 };
  const { segments } = placeOutline(
    buildCutOutline(part),
    insetRectangle(bounds, inset),
    quarterTurnCount,
  );
  return { bounds, segments };
}
