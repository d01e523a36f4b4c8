import type { Rectangle } from "@sheetwright/solver/model/layout";
import { getDiagramColors } from "../diagram/diagramColors";
import { estimateTextWidth } from "../diagram/estimateTextWidth";
import { fitCodeLabel } from "../diagram/labelForms";
import { formatCutsPath } from "../diagram/layers/cuts";
import { drawHatching } from "../diagram/layers/hatching";
import { drawPartLabels } from "../diagram/layers/partLabels";
import { drawParts } from "../diagram/layers/parts";
import { drawSelection } from "../diagram/layers/selection";
import { drawTrim, MIN_TRIM_WIDTH } from "../diagram/layers/trim";
import { formatLine, formatRectangle } from "../diagram/paths";
import type {
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from "../diagram/primitives";
import {
  centerRectangle,
  getCenter,
  getShortSide,
  insetRectangle,
  overlapsRectangle,
} from "../diagram/rectangles";
import {
  createPartScene,
  createScene,
  type DiagramView,
  type Scene,
} from "../diagram/scene";
import { transformRectangle } from "../diagram/transform";
import type { PartTint } from "../theme/palette";
import type { LengthUnit } from "../units/lengthUnit";
import type { CutSheet, PartInstance } from "./cutSheets";
import {
  drawFenceDistance,
  drawFenceTab,
  fitDistanceLabel,
  overlapsDistanceLabel,
} from "./drawFence";
import { drawNextCut } from "./drawNextCut";

const PIECE_STROKE_WIDTH = 2.5;
/** Leaves the waiting parts at 40%. */
const DIMMING_OPACITY = 0.6;
const CUT_STROKE_WIDTH = 0.9;
const DASH_LENGTH = 3.5;
const MAX_CHECK_MARK_SIZE = 20;
const MIN_CHECK_MARK_SIZE = 6;

interface StepDiagramOptions {
  sheet: CutSheet;
  stepIndex: number;
  /** Whether each step of `sheet` is done. */
  doneFlags: readonly boolean[];
  unit: LengthUnit;
}

function drawTintedParts(scene: Scene, tint: PartTint): PathPrimitive[] {
  return drawParts({
    ...scene,
    partGroups: scene.partGroups.map((group) => ({ ...group, tint })),
  });
}

function drawCodes(
  scene: Scene,
  unit: LengthUnit,
  fill: string,
): TextPrimitive[] {
  return drawPartLabels(scene, unit, fitCodeLabel)
    .filter((label) => label.kind === "text")
    .map((label) => ({
      ...label,
      fill,
    }));
}

function getCodeBox({ x, y, text, fontSize }: TextPrimitive): Rectangle {
  return centerRectangle(
    { x, y: y - fontSize / 2 },
    estimateTextWidth(text, fontSize),
    fontSize,
  );
}

function formatCheckMark(box: Rectangle): string {
  const size = Math.min(MAX_CHECK_MARK_SIZE, getShortSide(box) / 2);
  if (size < MIN_CHECK_MARK_SIZE) return "";
  const { x, y } = getCenter(box);
  const corner = { x: x - size / 6, y: y + size / 3 };
  return (
    formatLine(corner, -size / 3, -size / 3) +
    formatLine(corner, size / 1.5, -size / 1.5)
  );
}

function drawFinishedParts(scene: Scene): PathPrimitive[] {
  const { gray } = scene.palette;
  const data = scene.partGroups
    .flatMap(({ boxes }) => boxes.map(formatCheckMark))
    .join("");
  return [
    ...drawTintedParts(scene, { fill: gray[3], stroke: gray[8] }),
    { kind: "path", data, stroke: gray[8], strokeWidth: 2 },
  ];
}

function drawDimming(
  { layout, transform, palette }: DiagramView,
  piece: Rectangle,
): PathPrimitive {
  const sheetBox = transformRectangle(transform, layout.stock.bounds);
  return {
    kind: "path",
    data:
      formatRectangle(insetRectangle(sheetBox, -MIN_TRIM_WIDTH)) +
      formatRectangle(transformRectangle(transform, piece)),
    fill: palette.background,
    fillOpacity: DIMMING_OPACITY,
  };
}

/** Done cuts are solid and open ones dashed. The trim band represents the trim cuts. */
function drawCutLines(
  view: DiagramView,
  { sheet, doneFlags }: StepDiagramOptions,
): PathPrimitive[] {
  const { layout, palette } = view;
  const openOrders = new Set(
    sheet.steps.flatMap(({ cutOrders }, index) =>
      doneFlags[index] ? [] : cutOrders,
    ),
  );
  const cuts = layout.cuts.filter(({ stage }) => stage > 0);
  const doneCuts = cuts.filter(({ order }) => !openOrders.has(order));
  const openCuts = cuts.filter(({ order }) => openOrders.has(order));
  const style = { kind: "path", strokeWidth: CUT_STROKE_WIDTH } as const;
  return [
    { ...style, data: formatCutsPath(doneCuts, view), stroke: palette.gray[7] },
    {
      ...style,
      data: formatCutsPath(openCuts, view),
      stroke: palette.gray[9],
      dashLength: DASH_LENGTH,
    },
  ];
}

/** Returns the drawing of a sheet at the saw, bottom layer first. */
export function buildStepDiagram(
  view: DiagramView,
  options: StepDiagramOptions,
): Primitive[] {
  const { palette } = view;
  const { sheet, stepIndex, doneFlags, unit } = options;
  const scene = createScene(view);
  const step = sheet.steps[stepIndex];
  const { piece, fence } = step;
  const { freedPart } = getDiagramColors(palette);

  function getInstanceState(
    instance: PartInstance,
  ): "freed" | "finished" | "current" | "waiting" {
    if (instance.stepIndex === stepIndex) return "freed";
    if (doneFlags[instance.stepIndex]) return "finished";
    return overlapsRectangle(instance.bounds, piece) ? "current" : "waiting";
  }
  const [freed, finished, current, waiting] = [
    "freed",
    "finished",
    "current",
    "waiting",
  ].map((role) =>
    sheet.instances.filter((instance) => getInstanceState(instance) === role),
  );
  const fencePart = freed.find(
    ({ bounds }) => fence && overlapsRectangle(bounds, fence.bounds),
  );
  const currentCodes = drawCodes(
    createPartScene(view, current),
    unit,
    palette.partText,
  );
  const distanceLabel =
    fence &&
    fitDistanceLabel(
      view,
      fence,
      unit,
      fencePart?.part.code,
      currentCodes.map(getCodeBox),
    );
  const uncoveredCodes = currentCodes.filter(
    (code) =>
      !distanceLabel || !overlapsDistanceLabel(getCodeBox(code), distanceLabel),
  );
  const unlabeledFreedInstances = freed.filter(
    (instance) => instance !== fencePart || !distanceLabel,
  );

  return [
    ...drawHatching(scene),
    drawTrim(scene),
    ...drawParts(createPartScene(view, [...current, ...waiting])),
    drawDimming(view, piece),
    ...drawFinishedParts(createPartScene(view, finished)),
    ...drawTintedParts(createPartScene(view, freed), freedPart),
    ...drawCutLines(view, options),
    ...drawCodes(createPartScene(view, waiting), unit, palette.gray[10]),
    ...drawCodes(
      createPartScene(view, unlabeledFreedInstances),
      unit,
      freedPart.stroke,
    ),
    ...(fence && distanceLabel
      ? drawFenceDistance(view, fence, distanceLabel)
      : []),
    ...uncoveredCodes,
    { ...drawSelection(view, piece), strokeWidth: PIECE_STROKE_WIDTH },
    ...(fence ? drawFenceTab(view, fence) : []),
    ...drawNextCut(view, step, stepIndex + 1),
  ];
}
