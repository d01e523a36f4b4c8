import {
  arcTo,
  concaveArcTo,
  type EdgeCommands,
  lineTo,
} from "../pathCommands";
import { defineShape, type PartSize, type Shape } from "../shape";
import {
  DOUBLE_SQUARE_SIZE,
  getArcRadiusMm,
  getShortSideMm,
  LANDSCAPE_SIZE,
  SQUARE_SIZE,
} from "./shared";

/** The edges meet on the diagonals of the bounding box. */
function traceEllipse({ lengthMm, widthMm }: PartSize): EdgeCommands {
  const radiusX = lengthMm / 2;
  const radiusY = widthMm / 2;
  const insetX = radiusX * (1 - Math.SQRT1_2);
  const insetY = radiusY * (1 - Math.SQRT1_2);
  return {
    top: [arcTo(lengthMm - insetX, insetY, radiusX, radiusY)],
    right: [arcTo(lengthMm - insetX, widthMm - insetY, radiusX, radiusY)],
    bottom: [arcTo(insetX, widthMm - insetY, radiusX, radiusY)],
    left: [arcTo(insetX, insetY, radiusX, radiusY)],
  };
}

function traceHalfEllipse({ lengthMm, widthMm }: PartSize): EdgeCommands {
  return {
    top: [arcTo(lengthMm, widthMm, lengthMm / 2, widthMm)],
    right: [],
    bottom: [lineTo(0, widthMm)],
    left: [],
  };
}

function traceQuarterEllipse({ lengthMm, widthMm }: PartSize): EdgeCommands {
  return {
    top: [arcTo(lengthMm, widthMm, lengthMm, widthMm)],
    right: [],
    bottom: [lineTo(0, widthMm)],
    left: [lineTo(0, 0)],
  };
}

export const ELLIPSE_SHAPES: Shape[] = [
  defineShape({
    id: 7,
    name: "Circle",
    category: "Curves",
    sampleSize: SQUARE_SIZE,
    proportion: { lengthLabel: "Diameter", widthRatio: 1 },
    parameters: {},
    traceEdges: traceEllipse,
  }),
  defineShape({
    id: 8,
    name: "Ellipse",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    parameters: {},
    traceEdges: traceEllipse,
  }),
  defineShape({
    id: 9,
    name: "Quarter circle",
    shortName: "Quarter",
    category: "Curves",
    sampleSize: SQUARE_SIZE,
    proportion: { lengthLabel: "Radius", widthRatio: 1 },
    parameters: {},
    traceEdges: traceQuarterEllipse,
  }),
  defineShape({
    id: 10,
    name: "Half circle",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    proportion: { lengthLabel: "Diameter", widthRatio: 0.5 },
    parameters: {},
    traceEdges: traceHalfEllipse,
  }),
  defineShape({
    id: 28,
    name: "Half ellipse",
    shortName: "Half oval",
    category: "Curves",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {},
    traceEdges: traceHalfEllipse,
  }),
  defineShape({
    id: 29,
    name: "Quarter ellipse",
    shortName: "¼ oval",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    parameters: {},
    traceEdges: traceQuarterEllipse,
  }),
  defineShape({
    id: 30,
    name: "Circle segment",
    shortName: "Segment",
    category: "Curves",
    sampleSize: { lengthMm: 800, widthMm: 240 },
    getWidthLimits: (lengthMm) => ({ atMost: lengthMm / 2 }),
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => ({
      top: [arcTo(lengthMm, widthMm, getArcRadiusMm(lengthMm, widthMm))],
      right: [],
      bottom: [lineTo(0, widthMm)],
      left: [],
    }),
  }),
  // The width is the radius and the length is the chord.
  defineShape({
    id: 31,
    name: "Sector",
    category: "Curves",
    sampleSize: LANDSCAPE_SIZE,
    getWidthLimits: (lengthMm) => ({ greaterThan: lengthMm / 2 }),
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => {
      const riseMm = widthMm - Math.sqrt(widthMm ** 2 - (lengthMm / 2) ** 2);
      return {
        top: [arcTo(lengthMm, riseMm, widthMm)],
        right: [lineTo(lengthMm / 2, widthMm)],
        bottom: [],
        left: [lineTo(0, riseMm)],
      };
    },
  }),
  defineShape({
    id: 32,
    name: "Quarter ring",
    shortName: "Bend",
    category: "Curves",
    sampleSize: SQUARE_SIZE,
    proportion: { lengthLabel: "Outer radius", widthRatio: 1 },
    parameters: {
      ringMm: {
        label: "Ring",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm * 0.4,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) }),
        getDimension: ({ ringMm }) => ["right", 0, ringMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, ringMm }) => ({
      top: [arcTo(lengthMm, widthMm, lengthMm, widthMm)],
      right: [lineTo(lengthMm - ringMm, widthMm)],
      bottom: [concaveArcTo(0, ringMm, lengthMm - ringMm)],
      left: [lineTo(0, 0)],
    }),
  }),
];
