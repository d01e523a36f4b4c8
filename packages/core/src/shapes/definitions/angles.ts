import { lineTo } from "../pathCommands";
import { defineShape, type Shape, type ShapeParameter } from "../shape";
import { getShortSideMm, LANDSCAPE_SIZE, SQUARE_SIZE } from "./shared";

const INTERIOR_APEX: ShapeParameter<"apexMm"> = {
  label: "Apex",
  symbol: "A",
  getDefaultMm: ({ lengthMm }) => lengthMm / 2,
  getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
  getDimension: ({ apexMm }) => ["top", 0, apexMm],
};

export const ANGLE_SHAPES: Shape[] = [
  defineShape({
    id: 11,
    name: "Triangle",
    category: "Angles",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      apexMm: {
        label: "Apex",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm / 2,
        getLimits: ({ lengthMm }) => ({ atLeast: 0, atMost: lengthMm }),
        getDimension: ({ apexMm }) => ["top", 0, apexMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, apexMm }) => ({
      top: [],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(apexMm, 0)],
    }),
  }),
  defineShape({
    id: 12,
    name: "Wedge",
    category: "Angles",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => ({
      top: [lineTo(lengthMm, widthMm)],
      right: [],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 13,
    name: "Trapezoid",
    category: "Angles",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      insetAMm: {
        label: "Inset",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm / 4,
        getLimits: ({ lengthMm }) => ({ atLeast: 0, lessThan: lengthMm }),
        getDimension: ({ insetAMm }) => ["top", 0, insetAMm],
      },
      insetBMm: {
        label: "Inset",
        symbol: "B",
        getDefaultMm: ({ lengthMm }) => lengthMm / 4,
        getLimits: ({ lengthMm, insetAMm }) => ({
          atLeast: 0,
          lessThan: lengthMm - insetAMm,
        }),
        getDimension: ({ lengthMm, insetBMm }) => [
          "top",
          lengthMm - insetBMm,
          lengthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, insetAMm, insetBMm }) => ({
      top: [lineTo(lengthMm - insetBMm, 0)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(insetAMm, 0)],
    }),
  }),
  defineShape({
    id: 14,
    name: "Hexagon",
    category: "Angles",
    sampleSize: { lengthMm: 600, widthMm: 520 },
    parameters: {
      pointMm: {
        label: "Point",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm / 4,
        getLimits: ({ lengthMm }) => ({ lessThan: lengthMm / 2 }),
        getDimension: ({ lengthMm, pointMm }) => [
          "top",
          lengthMm - pointMm,
          lengthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, pointMm }) => ({
      top: [lineTo(lengthMm - pointMm, 0)],
      right: [
        lineTo(lengthMm, widthMm / 2),
        lineTo(lengthMm - pointMm, widthMm),
      ],
      bottom: [lineTo(pointMm, widthMm)],
      left: [lineTo(0, widthMm / 2), lineTo(pointMm, 0)],
    }),
  }),
  defineShape({
    id: 15,
    name: "Octagon",
    category: "Angles",
    sampleSize: SQUARE_SIZE,
    parameters: {
      cutMm: {
        label: "Cut",
        symbol: "A",
        getDefaultMm: (size) => getShortSideMm(size) / (2 + Math.SQRT2),
        getLimits: (size) => ({ lessThan: getShortSideMm(size) / 2 }),
        getDimension: ({ lengthMm, cutMm }) => [
          "top",
          lengthMm - cutMm,
          lengthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, cutMm }) => ({
      top: [
        lineTo(cutMm, 0),
        lineTo(lengthMm - cutMm, 0),
        lineTo(lengthMm, cutMm),
      ],
      right: [lineTo(lengthMm, widthMm - cutMm)],
      bottom: [
        lineTo(lengthMm - cutMm, widthMm),
        lineTo(cutMm, widthMm),
        lineTo(0, widthMm - cutMm),
      ],
      left: [lineTo(0, cutMm)],
    }),
  }),
  defineShape({
    id: 37,
    name: "Parallelogram",
    shortName: "Slanted",
    category: "Angles",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      offsetMm: {
        label: "Offset",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm / 4,
        getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
        getDimension: ({ offsetMm }) => ["top", 0, offsetMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, offsetMm }) => ({
      top: [lineTo(lengthMm, 0)],
      right: [lineTo(lengthMm - offsetMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(offsetMm, 0)],
    }),
  }),
  defineShape({
    id: 38,
    name: "Raked top",
    shortName: "Rake",
    category: "Angles",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      sideMm: {
        label: "Side",
        symbol: "A",
        getDefaultMm: ({ widthMm }) => widthMm / 2,
        getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
        getDimension: ({ widthMm, sideMm }) => [
          "right",
          widthMm - sideMm,
          widthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, sideMm }) => ({
      top: [lineTo(lengthMm, widthMm - sideMm)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 39,
    name: "Gable",
    category: "Angles",
    sampleSize: SQUARE_SIZE,
    parameters: {
      apexMm: INTERIOR_APEX,
      sideMm: {
        label: "Side",
        symbol: "B",
        getDefaultMm: ({ widthMm }) => widthMm * 0.6,
        getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
        getDimension: ({ widthMm, sideMm }) => [
          "right",
          widthMm - sideMm,
          widthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, apexMm, sideMm }) => ({
      top: [lineTo(apexMm, 0), lineTo(lengthMm, widthMm - sideMm)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, widthMm - sideMm)],
    }),
  }),
  // An off-centre apex makes a kite.
  defineShape({
    id: 40,
    name: "Diamond",
    category: "Angles",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      apexMm: INTERIOR_APEX,
    },
    traceEdges: ({ lengthMm, widthMm, apexMm }) => ({
      top: [lineTo(lengthMm, widthMm / 2)],
      right: [lineTo(apexMm, widthMm)],
      bottom: [lineTo(0, widthMm / 2)],
      left: [lineTo(apexMm, 0)],
    }),
  }),
];
