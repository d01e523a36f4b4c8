import { arcTo, lineTo } from "../pathCommands";
import { defineShape, type Shape } from "../shape";
import {
  getArcRadiusMm,
  getShortSideMm,
  LANDSCAPE_SIZE,
  PORTRAIT_SIZE,
  SQUARE_SIZE,
} from "./shared";

export const ARCH_SHAPES: Shape[] = [
  defineShape({
    id: 6,
    name: "Arch",
    category: "Curves",
    sampleSize: PORTRAIT_SIZE,
    getWidthLimits: (lengthMm) => ({ atLeast: lengthMm / 2 }),
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => ({
      top: [arcTo(lengthMm, lengthMm / 2, lengthMm / 2)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, lengthMm / 2)],
    }),
  }),
  defineShape({
    id: 24,
    name: "Low arch",
    category: "Curves",
    sampleSize: SQUARE_SIZE,
    parameters: {
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: (size) => getShortSideMm(size) / 5,
        getLimits: ({ lengthMm, widthMm }) => ({
          lessThan: Math.min(lengthMm / 2, widthMm),
        }),
        getDimension: ({ riseMm }) => ["right", 0, riseMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, riseMm }) => ({
      top: [arcTo(lengthMm, riseMm, getArcRadiusMm(lengthMm, riseMm))],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, riseMm)],
    }),
  }),
  defineShape({
    id: 25,
    name: "Gothic arch",
    shortName: "Gothic",
    category: "Curves",
    sampleSize: PORTRAIT_SIZE,
    getWidthLimits: (lengthMm) => ({ greaterThan: lengthMm / 2 }),
    parameters: {
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: ({ lengthMm, widthMm }) =>
          Math.min(lengthMm * 0.75, widthMm),
        getLimits: ({ lengthMm, widthMm }) => ({
          atLeast: lengthMm / 2,
          atMost: widthMm,
        }),
        getDimension: ({ riseMm }) => ["right", 0, riseMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, riseMm }) => {
      // Each arc is tangent to its side.
      const radiusMm = getArcRadiusMm(2 * riseMm, lengthMm / 2);
      return {
        top: [
          arcTo(lengthMm / 2, 0, radiusMm),
          arcTo(lengthMm, riseMm, radiusMm),
        ],
        right: [lineTo(lengthMm, widthMm)],
        bottom: [lineTo(0, widthMm)],
        left: [lineTo(0, riseMm)],
      };
    },
  }),
  defineShape({
    id: 26,
    name: "Oval arch",
    category: "Curves",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: (size) => getShortSideMm(size) * 0.4,
        getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
        getDimension: ({ riseMm }) => ["right", 0, riseMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, riseMm }) => ({
      top: [arcTo(lengthMm, riseMm, lengthMm / 2, riseMm)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, riseMm)],
    }),
  }),
  // One leaf of a pair of arched doors.
  defineShape({
    id: 27,
    name: "Half arch",
    category: "Curves",
    sampleSize: PORTRAIT_SIZE,
    parameters: {
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: (size) => getShortSideMm(size) / 2,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) }),
        getDimension: ({ riseMm }) => ["right", 0, riseMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, riseMm }) => ({
      top: [arcTo(lengthMm, riseMm, getArcRadiusMm(2 * lengthMm, riseMm))],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
];
