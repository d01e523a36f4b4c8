import type { Rectangle } from "@sheetwright/solver/model/layout";
import {
  fitAlongLongSide,
  ONE_LINE_MIN_SIDE,
  SIZE_FONT_SIZE,
  TWO_LINE_MIN_SIDE,
} from "../diagram/labelForms";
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
import { createSpan, drawTextBlock } from "../diagram/textBlock";
import { transformRectangle } from "../diagram/transform";
import type { LengthUnit } from "../units/lengthUnit";
import { drawGroup, drawInvalidGroup, drawOverlap } from "./drawGroup";
import type { LayoutProblem } from "./findProblems";
import type { PlacementGroup } from "./placementGroup";
import type { SheetFeedback } from "./sheetFeedback";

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

function drawFreePosition(view: DiagramView, bounds: Rectangle): Primitive[] {
  const { success, successSurface } = view.palette;
  const box = transformRectangle(view.transform, bounds);
  const words = ["Fits", "here"].map((word) =>
    createSpan(word, SIZE_FONT_SIZE, "semibold"),
  );
  const label =
    fitAlongLongSide([words], box, ONE_LINE_MIN_SIDE) ??
    fitAlongLongSide(
      words.map((word) => [word]),
      box,
      TWO_LINE_MIN_SIDE,
    );
  return [
    {
      ...drawSelection(view, bounds),
      fill: successSurface,
      stroke: success,
      ...DASHED_STROKE,
    },
    ...(label
      ? drawTextBlock(label.block, getCenter(box), label.isUpward, success)
      : []),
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
    .map((box) => drawOverlap(box, palette));
}

/** The dragged group is omitted: it is a separate view that follows the finger. */
function drawProblems(
  view: DiagramView,
  { problems, drag }: EditorMarks,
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
    ...[...invalidGroups].flatMap((group) => drawInvalidGroup(view, group)),
    ...staticProblems.flatMap((problem) => drawOverlaps(view, problem)),
  ];
}

/** Returns the layer that the editor draws above a sheet's diagram, bottom first. */
export function drawEditorMarks(
  view: DiagramView,
  marks: EditorMarks,
  unit: LengthUnit,
): Primitive[] {
  const { detachedGroups, selectedGroup, freeBounds, drag } = marks;
  return [
    ...drawOrigin(view, marks),
    ...(freeBounds ? drawFreePosition(view, freeBounds) : []),
    ...detachedGroups
      .filter((group) => group !== drag?.origin)
      .flatMap((group) => drawGroup(view, group, unit)),
    ...(selectedGroup && !drag && !detachedGroups.includes(selectedGroup)
      ? [drawSelection(view, selectedGroup.bounds)]
      : []),
    ...drawProblems(view, marks),
  ];
}
