import type { Rectangle } from "@sheetwright/solver/model/layout";
import { maxBy } from "es-toolkit/array/maxBy";
import { drawHatchedBox } from "../diagram/layers/hatching";
import { drawParts } from "../diagram/layers/parts";
import { drawSelection } from "../diagram/layers/selection";
import { formatRectangle } from "../diagram/paths";
import type { PathPrimitive, Primitive } from "../diagram/primitives";
import {
  getCenter,
  getShortSide,
  intersectRectangles,
} from "../diagram/rectangles";
import { createPartScene, type DiagramView } from "../diagram/scene";
import {
  createSpan,
  drawTextBlock,
  getBlockHeight,
  getBlockWidth,
} from "../diagram/textBlock";
import { transformRectangle } from "../diagram/transform";
import type { LengthUnit } from "../units/lengthUnit";
import { drawGroup, drawInvalidGroup } from "./drawGroup";
import type { LayoutProblem } from "./findProblems";
import type { PlacementGroup } from "./placementGroup";
import type { SheetFeedback } from "./sheetFeedback";

const LABEL_FONT_SIZE = 11;
const LABEL_PADDING = 6;
const OVERLAP_OPACITY = 0.6;
const DASHED_STROKE = { strokeWidth: 1.25, strokeOpacity: 1, dashLength: 3.5 };

export interface EditorMarks extends SheetFeedback {
  /** The groups that the diagram omits because they can lie on another part or off the sheet. */
  detachedGroups: readonly PlacementGroup[];
  selectedGroup: PlacementGroup | null;
}

/** Covers the dragged group in the diagram, which therefore needs no redraw. */
function drawOriginCover(
  { transform, palette }: DiagramView,
  { bounds }: PlacementGroup,
): PathPrimitive {
  return {
    kind: "path",
    data: formatRectangle(transformRectangle(transform, bounds)),
    fill: palette.card,
  };
}

function drawOrigin(
  view: DiagramView,
  { drag, detachedGroups }: EditorMarks,
): PathPrimitive[] {
  if (!drag) return [];
  const outlines = drawParts(
    createPartScene(view, drag.origin.placedParts),
  ).map(({ kind, data }) => ({
    kind,
    data,
    stroke: view.palette.gray[9],
    ...DASHED_STROKE,
  }));
  return detachedGroups.includes(drag.origin)
    ? outlines
    : [drawOriginCover(view, drag.origin), ...outlines];
}

/** Returns the largest strip of `box` beside `cover`, or `box` when they do not overlap. */
function findUncoveredBox(box: Rectangle, cover: Rectangle): Rectangle {
  const overlap = intersectRectangles(box, cover);
  if (getShortSide(overlap) <= 0) return box;
  const right = overlap.x + overlap.w;
  const bottom = overlap.y + overlap.h;
  return maxBy(
    [
      { ...box, w: overlap.x - box.x },
      { ...box, h: overlap.y - box.y },
      { ...box, x: right, w: box.x + box.w - right },
      { ...box, y: bottom, h: box.y + box.h - bottom },
    ],
    ({ w, h }) => w * h,
  );
}

/** Uses the first form that fits `box`: one line, two lines, or one line that reads upward. */
function drawFreeLabel(box: Rectangle, color: string): Primitive[] {
  const words = ["Fits", "here"].map((word) =>
    createSpan(word, LABEL_FONT_SIZE, "semibold"),
  );
  const label = [
    { block: [words], isVertical: false },
    { block: words.map((word) => [word]), isVertical: false },
    { block: [words], isVertical: true },
  ].find(
    ({ block, isVertical }) =>
      getBlockWidth(block) + LABEL_PADDING <= (isVertical ? box.h : box.w) &&
      getBlockHeight(block) + LABEL_PADDING <= (isVertical ? box.w : box.h),
  );
  return label
    ? drawTextBlock(label.block, getCenter(box), label.isVertical, color)
    : [];
}

function drawFreePosition(
  view: DiagramView,
  { freeBounds, problems }: EditorMarks,
): Primitive[] {
  if (!freeBounds) return [];
  const { success, successSurface } = view.palette;
  const labelBox = transformRectangle(
    view.transform,
    findUncoveredBox(freeBounds, problems[0].group.bounds),
  );
  return [
    {
      ...drawSelection(view, freeBounds),
      fill: successSurface,
      stroke: success,
      ...DASHED_STROKE,
    },
    ...drawFreeLabel(labelBox, success),
  ];
}

function drawOverlaps(
  { transform, viewport, palette }: DiagramView,
  { group, otherGroups }: LayoutProblem,
): PathPrimitive[] {
  return otherGroups
    .map(({ bounds }) =>
      transformRectangle(transform, intersectRectangles(bounds, group.bounds)),
    )
    .map((box) => intersectRectangles(box, viewport))
    .filter((box) => getShortSide(box) > 0)
    .map((box) => ({
      ...drawHatchedBox(box, palette),
      stroke: palette.card,
      strokeOpacity: OVERLAP_OPACITY,
    }));
}

/** The dragged group is omitted: it is a separate view that follows the finger. */
function drawProblems(
  view: DiagramView,
  { problems, drag }: EditorMarks,
  unit: LengthUnit,
): Primitive[] {
  const otherGroups = new Set(
    problems.flatMap((problem) => problem.otherGroups),
  );
  const staticProblems = problems
    .filter(({ group }) => group !== drag?.preview)
    .reverse();
  const invalidGroups = new Set(staticProblems.map(({ group }) => group));
  return [
    ...[...otherGroups].map(({ bounds }) => ({
      ...drawSelection(view, bounds),
      stroke: view.palette.error,
    })),
    ...[...invalidGroups].flatMap((group) =>
      drawInvalidGroup(view, group, unit),
    ),
    ...staticProblems.flatMap((problem) => drawOverlaps(view, problem)),
  ];
}

/** Returns the layer that the editor draws above a sheet's diagram, bottom first. */
export function drawEditorMarks(
  view: DiagramView,
  marks: EditorMarks,
  unit: LengthUnit,
): Primitive[] {
  const { detachedGroups, selectedGroup, drag } = marks;
  return [
    ...drawOrigin(view, marks),
    ...drawFreePosition(view, marks),
    ...detachedGroups
      .filter((group) => group !== drag?.origin)
      .flatMap((group) => drawGroup(view, group, unit)),
    ...(selectedGroup && !drag && !detachedGroups.includes(selectedGroup)
      ? [drawSelection(view, selectedGroup.bounds)]
      : []),
    ...drawProblems(view, marks, unit),
  ];
}
