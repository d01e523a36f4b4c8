import { RECTANGLE_SHAPE_ID } from "../../records/part";
import { lineTo } from "../pathCommands";
import { defineShape, type Shape } from "../shape";
import { getShortSideMm, LANDSCAPE_SIZE, SQUARE_SIZE } from "./shared";

export const CUT_CORNER_SHAPES: Shape[] = [
  defineShape({
    id: RECTANGLE_SHAPE_ID,
    name: "Rectangle",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => ({
      top: [lineTo(lengthMm, 0)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 3,
    name: "Chamfered corner",
    shortName: "Chamfer",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      cutAMm: {
        label: "Cut",
        symbol: "A",
        getDefaultMm: (size) => getShortSideMm(size) * 0.4,
        getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
        getDimension: ({ lengthMm, cutAMm }) => [
          "top",
          lengthMm - cutAMm,
          lengthMm,
        ],
      },
      cutBMm: {
        label: "Cut",
        symbol: "B",
        getDefaultMm: (size) => getShortSideMm(size) * 0.4,
        getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
        getDimension: ({ cutBMm }) => ["right", 0, cutBMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, cutAMm, cutBMm }) => ({
      top: [lineTo(lengthMm - cutAMm, 0), lineTo(lengthMm, cutBMm)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 19,
    name: "Dog ears",
    category: "Corners",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      cutAMm: {
        label: "Cut",
        symbol: "A",
        getDefaultMm: (size) => getShortSideMm(size) / 3,
        getLimits: ({ lengthMm }) => ({ lessThan: lengthMm / 2 }),
        getDimension: ({ lengthMm, cutAMm }) => [
          "top",
          lengthMm - cutAMm,
          lengthMm,
        ],
      },
      cutBMm: {
        label: "Cut",
        symbol: "B",
        getDefaultMm: (size) => getShortSideMm(size) / 3,
        getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
        getDimension: ({ cutBMm }) => ["right", 0, cutBMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, cutAMm, cutBMm }) => ({
      top: [
        lineTo(cutAMm, 0),
        lineTo(lengthMm - cutAMm, 0),
        lineTo(lengthMm, cutBMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, cutBMm)],
    }),
  }),
  // The snipe removes the right-angled corner so that the plate clears a weld.
  defineShape({
    id: 22,
    name: "Gusset",
    category: "Corners",
    sampleSize: SQUARE_SIZE,
    parameters: {
      toeMm: {
        label: "Toe",
        symbol: "A",
        getDefaultMm: (size) => getShortSideMm(size) / 4,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) }),
        getDimension: ({ toeMm }) => ["top", 0, toeMm],
      },
      snipeMm: {
        label: "Snipe",
        symbol: "B",
        getDefaultMm: (size) => getShortSideMm(size) / 4,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) }),
        getDimension: ({ widthMm, snipeMm }) => [
          "right",
          widthMm - snipeMm,
          widthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, toeMm, snipeMm }) => ({
      top: [lineTo(toeMm, 0), lineTo(lengthMm, widthMm - toeMm)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(snipeMm, widthMm), lineTo(0, widthMm - snipeMm)],
      left: [lineTo(0, 0)],
    }),
  }),
];
