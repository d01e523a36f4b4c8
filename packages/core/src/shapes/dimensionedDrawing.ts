import type { Edge } from "@sheetwright/solver/model/job";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { estimateTextWidth } from "../diagram/estimateTextWidth";
import { formatLengthValue } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { buildOutline } from "./buildOutline";
import { getShape } from "./catalog";
import type { Outline, Point, Segment } from "./outline";
import { fitOutline } from "./placeOutline";
import { getShapeValues, type PartGeometry } from "./shape";
import { getShapeFieldLabels } from "./shapeForm";

export const DIMENSION_FONT_SIZE = 12;
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 6;
/** Between the outline and a label, and between a label and the viewport's edge. */
const LABEL_MARGIN = 6;
/** The dimension lines alone would fill a lower viewport. */
const MIN_DIMENSIONED_HEIGHT = 76;
const SPAN_TOLERANCE = 0.01;

interface Measurement {
  fieldKey: string;
  text: string;
  side: Edge;
  startMm: number;
  endMm: number;
}

export interface Dimension {
  fieldKey: string;
  text: string;
  /** The axis along which the dimension line runs. */
  axis: "x" | "y";
  start: Point;
  end: Point;
  labelBox: Rectangle;
}

export interface DimensionedDrawing {
  outline: Outline;
  dimensions: Dimension[];
}

function getMeasurements(
  geometry: PartGeometry,
  unit: LengthUnit | null,
): Measurement[] {
  const shape = getShape(geometry.shapeId);
  const values = getShapeValues(shape, geometry);

  return Object.entries(getShapeFieldLabels(shape)).map(([fieldKey, label]) => {
    const valueText = unit && formatLengthValue(values[fieldKey], unit);
    const parameter = shape.parameters[fieldKey];
    if (!parameter) {
      const side = fieldKey === "lengthMm" ? "bottom" : "left";
      return {
        fieldKey,
        text: valueText ?? label,
        side,
        startMm: 0,
        endMm: values[fieldKey],
      };
    }
    const [side, startMm, endMm] = parameter.getDimension(values);
    const text = valueText
      ? `${parameter.symbol} ${valueText}`
      : parameter.symbol;
    return { fieldKey, text, side, startMm, endMm };
  });
}

function getLabelWidth(text: string): number {
  return estimateTextWidth(text, DIMENSION_FONT_SIZE) + 2 * LABEL_PADDING;
}

function placeDimension(
  { fieldKey, text, side, startMm, endMm }: Measurement,
  bounds: Rectangle,
  scale: number,
): Dimension {
  const w = getLabelWidth(text);
  const h = LABEL_HEIGHT;
  const axis = side === "top" || side === "bottom" ? "x" : "y";
  const linePosition = {
    top: bounds.y - LABEL_MARGIN - h / 2,
    right: bounds.x + bounds.w + LABEL_MARGIN + w / 2,
    bottom: bounds.y + bounds.h + LABEL_MARGIN + h / 2,
    left: bounds.x - LABEL_MARGIN - w / 2,
  }[side];

  function getLinePoint(offsetMm: number): Point {
    const position = bounds[axis] + offsetMm * scale;
    return axis === "x"
      ? { x: position, y: linePosition }
      : { x: linePosition, y: position };
  }

  const center = getLinePoint((startMm + endMm) / 2);
  const labelBox = { x: center.x - w / 2, y: center.y - h / 2, w, h };
  return {
    fieldKey,
    text,
    axis,
    start: getLinePoint(startMm),
    end: getLinePoint(endMm),
    labelBox,
  };
}

/** Moves two overlapping labels apart. Only the top side has two dimensions. */
function separateLabels(left: Rectangle, right: Rectangle): void {
  const overlap = Math.max(0, left.x + left.w - right.x);
  left.x -= overlap / 2;
  right.x += overlap / 2;
}

/**
 * Fits the outline and one dimension per form field into `viewport`.
 * With a null `unit`, the dimensions show their names without values.
 * A viewport lower than `MIN_DIMENSIONED_HEIGHT` gets only the outline.
 */
export function buildDimensionedDrawing(
  geometry: PartGeometry,
  unit: LengthUnit | null,
  viewport: { width: number; height: number },
): DimensionedDrawing {
  const hasDimensions = viewport.height >= MIN_DIMENSIONED_HEIGHT;
  const measurements = hasDimensions ? getMeasurements(geometry, unit) : [];
  const sideLabelWidths = measurements
    .filter(({ side }) => side !== "bottom")
    .map(({ text }) => getLabelWidth(text));
  const marginX = Math.max(0, ...sideLabelWidths) + 2 * LABEL_MARGIN;
  const marginY = hasDimensions
    ? LABEL_HEIGHT + 2 * LABEL_MARGIN
    : LABEL_MARGIN;
  const outline = fitOutline(buildOutline(geometry), {
    x: marginX,
    y: marginY,
    w: viewport.width - 2 * marginX,
    h: viewport.height - 2 * marginY,
  });

  const scale = outline.bounds.w / geometry.lengthMm;
  const dimensions = measurements.map((measurement) =>
    placeDimension(measurement, outline.bounds, scale),
  );
  const [first, second] = dimensions.filter(
    (_, index) => measurements[index].side === "top",
  );
  if (second) separateLabels(first.labelBox, second.labelBox);
  return { outline, dimensions };
}

/** Returns the segments of `outline` whose ends are level with the ends of `dimension`. */
export function findDimensionedSegments(
  outline: Outline,
  dimension: Dimension,
): Segment[] {
  const { axis } = dimension;
  return outline.segments.filter(
    ({ start, end }) =>
      Math.abs(Math.min(start[axis], end[axis]) - dimension.start[axis]) <
        SPAN_TOLERANCE &&
      Math.abs(Math.max(start[axis], end[axis]) - dimension.end[axis]) <
        SPAN_TOLERANCE,
  );
}
