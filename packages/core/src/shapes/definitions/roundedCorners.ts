import {
  arcTo,
  concaveArcTo,
  type EdgeCommands,
  lineTo,
} from "../pathCommands";
import {
  defineShape,
  type PartSize,
  type Shape,
  type ShapeParameter,
} from "../shape";
import {
  getShortSideMm,
  LANDSCAPE_SIZE,
  LEG_PARAMETERS,
  SQUARE_SIZE,
} from "./shared";

/** A radius that occurs at most once on each side. */
const SINGLE_RADIUS: ShapeParameter<"radiusMm"> = {
  label: "Radius",
  symbol: "R",
  getDefaultMm: (size) => getShortSideMm(size) / 2,
  getLimits: (size) => ({ atMost: getShortSideMm(size) }),
  getDimension: ({ lengthMm, radiusMm }) => [
    "top",
    lengthMm - radiusMm,
    lengthMm,
  ],
};

/** A radius that occurs at both ends of each side. */
const REPEATED_RADIUS: ShapeParameter<"radiusMm"> = {
  ...SINGLE_RADIUS,
  getDefaultMm: (size) => getShortSideMm(size) / 4,
  getLimits: (size) => ({ atMost: getShortSideMm(size) / 2 }),
};

/** Traces a rectangle with an arc of `traceArc` at each corner. */
function traceFourCorners(
  { lengthMm, widthMm, radiusMm }: PartSize & { radiusMm: number },
  traceArc: typeof concaveArcTo,
): EdgeCommands {
  return {
    top: [
      traceArc(radiusMm, 0, radiusMm),
      lineTo(lengthMm - radiusMm, 0),
      traceArc(lengthMm, radiusMm, radiusMm),
    ],
    right: [lineTo(lengthMm, widthMm - radiusMm)],
    bottom: [
      traceArc(lengthMm - radiusMm, widthMm, radiusMm),
      lineTo(radiusMm, widthMm),
      traceArc(0, widthMm - radiusMm, radiusMm),
    ],
    left: [lineTo(0, radiusMm)],
  };
}

export const ROUNDED_CORNER_SHAPES: Shape[] = [
  defineShape({
    id: 2,
    name: "Rounded corners",
    shortName: "Rounded",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { radiusMm: REPEATED_RADIUS },
    traceEdges: (values) => traceFourCorners(values, arcTo),
  }),
  defineShape({
    id: 16,
    name: "One round corner",
    shortName: "1 round",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { radiusMm: SINGLE_RADIUS },
    traceEdges: ({ lengthMm, widthMm, radiusMm }) => ({
      top: [
        lineTo(lengthMm - radiusMm, 0),
        arcTo(lengthMm, radiusMm, radiusMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 17,
    name: "Two round corners",
    shortName: "2 rounds",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      radiusAMm: {
        label: "Radius",
        symbol: "A",
        getDefaultMm: (size) => getShortSideMm(size) / 3,
        getLimits: ({ lengthMm, widthMm }) => ({
          atMost: Math.min(lengthMm / 2, widthMm),
        }),
        getDimension: ({ radiusAMm }) => ["top", 0, radiusAMm],
      },
      radiusBMm: {
        label: "Radius",
        symbol: "B",
        getDefaultMm: (size) => getShortSideMm(size) / 3,
        getLimits: ({ lengthMm, widthMm, radiusAMm }) => ({
          atMost: Math.min(lengthMm - radiusAMm, widthMm),
        }),
        getDimension: ({ lengthMm, radiusBMm }) => [
          "top",
          lengthMm - radiusBMm,
          lengthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, radiusAMm, radiusBMm }) => ({
      top: [
        arcTo(radiusAMm, 0, radiusAMm),
        lineTo(lengthMm - radiusBMm, 0),
        arcTo(lengthMm, radiusBMm, radiusBMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, radiusAMm)],
    }),
  }),
  defineShape({
    id: 18,
    name: "Leaf",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { radiusMm: SINGLE_RADIUS },
    traceEdges: ({ lengthMm, widthMm, radiusMm }) => ({
      top: [
        lineTo(lengthMm - radiusMm, 0),
        arcTo(lengthMm, radiusMm, radiusMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [
        lineTo(radiusMm, widthMm),
        arcTo(0, widthMm - radiusMm, radiusMm),
      ],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 20,
    name: "Coved corner",
    shortName: "Cove",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      radiusMm: {
        label: "Radius",
        symbol: "R",
        getDefaultMm: (size) => getShortSideMm(size) / 2,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) }),
        getDimension: ({ lengthMm, radiusMm }) => [
          "top",
          lengthMm - radiusMm,
          lengthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, radiusMm }) => ({
      top: [
        lineTo(lengthMm - radiusMm, 0),
        concaveArcTo(lengthMm, radiusMm, radiusMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 21,
    name: "Plaque",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      radiusMm: {
        ...REPEATED_RADIUS,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) / 2 }),
      },
    },
    traceEdges: (values) => traceFourCorners(values, concaveArcTo),
  }),
  defineShape({
    id: 23,
    name: "Curved L",
    category: "Corners",
    sampleSize: SQUARE_SIZE,
    parameters: {
      ...LEG_PARAMETERS,
      radiusMm: {
        label: "Radius",
        symbol: "R",
        getDefaultMm: (size) => getShortSideMm(size) / 3,
        getLimits: ({ lengthMm, widthMm, legAMm, legBMm }) => ({
          atMost: Math.min(lengthMm - legAMm, widthMm - legBMm),
        }),
        getDimension: ({ legAMm, radiusMm }) => [
          "top",
          legAMm,
          legAMm + radiusMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, legAMm, legBMm, radiusMm }) => {
      const innerYMm = widthMm - legBMm;
      return {
        top: [
          lineTo(legAMm, 0),
          lineTo(legAMm, innerYMm - radiusMm),
          concaveArcTo(legAMm + radiusMm, innerYMm, radiusMm),
          lineTo(lengthMm, innerYMm),
        ],
        right: [lineTo(lengthMm, widthMm)],
        bottom: [lineTo(0, widthMm)],
        left: [lineTo(0, 0)],
      };
    },
  }),
];
