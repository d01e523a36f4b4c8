import { concaveArcTo, lineTo } from "../pathCommands";
import { defineShape, type Shape, type ShapeParameter } from "../shape";
import {
  getShortSideMm,
  LANDSCAPE_SIZE,
  LEG_PARAMETERS,
  SQUARE_SIZE,
} from "./shared";

const LEFT_LEG: ShapeParameter<"legAMm"> = {
  label: "Leg",
  symbol: "A",
  getDefaultMm: ({ lengthMm }) => lengthMm * 0.3,
  getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
  getDimension: ({ legAMm }) => ["top", 0, legAMm],
};

const RIGHT_LEG: ShapeParameter<"legAMm" | "legBMm"> = {
  label: "Leg",
  symbol: "B",
  getDefaultMm: ({ lengthMm }) => lengthMm * 0.3,
  getLimits: ({ lengthMm, legAMm }) => ({ lessThan: lengthMm - legAMm }),
  getDimension: ({ lengthMm, legBMm }) => ["top", lengthMm - legBMm, lengthMm],
};

const NOTCH_DEPTH: ShapeParameter<"depthMm"> = {
  label: "Depth",
  symbol: "C",
  getDefaultMm: ({ widthMm }) => widthMm / 2,
  getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
  getDimension: ({ depthMm }) => ["right", 0, depthMm],
};

const CORNER_NOTCH_LENGTH: ShapeParameter<"notchAMm"> = {
  label: "Notch",
  symbol: "A",
  getDefaultMm: ({ lengthMm }) => lengthMm / 4,
  getLimits: ({ lengthMm }) => ({ lessThan: lengthMm / 2 }),
  getDimension: ({ lengthMm, notchAMm }) => [
    "top",
    lengthMm - notchAMm,
    lengthMm,
  ],
};

const CORNER_NOTCH_WIDTH: ShapeParameter<"notchBMm"> = {
  label: "Notch",
  symbol: "B",
  getDefaultMm: ({ widthMm }) => widthMm / 3,
  getLimits: ({ widthMm }) => ({ lessThan: widthMm / 2 }),
  getDimension: ({ notchBMm }) => ["right", 0, notchBMm],
};

export const NOTCH_SHAPES: Shape[] = [
  defineShape({
    id: 4,
    name: "L shape",
    category: "Notches",
    sampleSize: SQUARE_SIZE,
    parameters: LEG_PARAMETERS,
    traceEdges: ({ lengthMm, widthMm, legAMm, legBMm }) => ({
      top: [
        lineTo(legAMm, 0),
        lineTo(legAMm, widthMm - legBMm),
        lineTo(lengthMm, widthMm - legBMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 5,
    name: "U shape",
    category: "Notches",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { legAMm: LEFT_LEG, legBMm: RIGHT_LEG, depthMm: NOTCH_DEPTH },
    traceEdges: ({ lengthMm, widthMm, legAMm, legBMm, depthMm }) => ({
      top: [
        lineTo(legAMm, 0),
        lineTo(legAMm, depthMm),
        lineTo(lengthMm - legBMm, depthMm),
        lineTo(lengthMm - legBMm, 0),
        lineTo(lengthMm, 0),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 41,
    name: "T shape",
    category: "Notches",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      stemMm: {
        label: "Stem",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm * 0.4,
        getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
        getDimension: ({ lengthMm, stemMm }) => [
          "top",
          (lengthMm - stemMm) / 2,
          (lengthMm + stemMm) / 2,
        ],
      },
      barMm: {
        label: "Bar",
        symbol: "B",
        getDefaultMm: ({ widthMm }) => widthMm * 0.4,
        getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
        getDimension: ({ barMm }) => ["right", 0, barMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, stemMm, barMm }) => {
      const shoulderMm = (lengthMm - stemMm) / 2;
      return {
        top: [lineTo(lengthMm, 0)],
        right: [lineTo(lengthMm, barMm)],
        bottom: [
          lineTo(lengthMm - shoulderMm, barMm),
          lineTo(lengthMm - shoulderMm, widthMm),
          lineTo(shoulderMm, widthMm),
          lineTo(shoulderMm, barMm),
          lineTo(0, barMm),
        ],
        left: [lineTo(0, 0)],
      };
    },
  }),
  defineShape({
    id: 42,
    name: "Z shape",
    category: "Notches",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { notchAMm: CORNER_NOTCH_LENGTH, notchBMm: CORNER_NOTCH_WIDTH },
    traceEdges: ({ lengthMm, widthMm, notchAMm, notchBMm }) => ({
      top: [
        lineTo(lengthMm - notchAMm, 0),
        lineTo(lengthMm - notchAMm, notchBMm),
        lineTo(lengthMm, notchBMm),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [
        lineTo(notchAMm, widthMm),
        lineTo(notchAMm, widthMm - notchBMm),
        lineTo(0, widthMm - notchBMm),
      ],
      left: [lineTo(0, 0)],
    }),
  }),
  // A shelf between four posts, or the blank of a folded tray.
  defineShape({
    id: 43,
    name: "Cross",
    category: "Notches",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { notchAMm: CORNER_NOTCH_LENGTH, notchBMm: CORNER_NOTCH_WIDTH },
    traceEdges: ({ lengthMm, widthMm, notchAMm, notchBMm }) => ({
      top: [
        lineTo(notchAMm, notchBMm),
        lineTo(notchAMm, 0),
        lineTo(lengthMm - notchAMm, 0),
        lineTo(lengthMm - notchAMm, notchBMm),
        lineTo(lengthMm, notchBMm),
      ],
      right: [lineTo(lengthMm, widthMm - notchBMm)],
      bottom: [
        lineTo(lengthMm - notchAMm, widthMm - notchBMm),
        lineTo(lengthMm - notchAMm, widthMm),
        lineTo(notchAMm, widthMm),
        lineTo(notchAMm, widthMm - notchBMm),
        lineTo(0, widthMm - notchBMm),
      ],
      left: [lineTo(0, notchBMm)],
    }),
  }),
  defineShape({
    id: 44,
    name: "V notch",
    category: "Notches",
    sampleSize: LANDSCAPE_SIZE,
    parameters: { legAMm: LEFT_LEG, legBMm: RIGHT_LEG, depthMm: NOTCH_DEPTH },
    traceEdges: ({ lengthMm, widthMm, legAMm, legBMm, depthMm }) => ({
      top: [
        lineTo(legAMm, 0),
        lineTo((legAMm + lengthMm - legBMm) / 2, depthMm),
        lineTo(lengthMm - legBMm, 0),
        lineTo(lengthMm, 0),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
  defineShape({
    id: 45,
    name: "Pipe slot",
    category: "Notches",
    sampleSize: LANDSCAPE_SIZE,
    parameters: {
      centerMm: {
        label: "Centre",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm / 2,
        getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
        getDimension: ({ centerMm }) => ["top", 0, centerMm],
      },
      radiusMm: {
        label: "Radius",
        symbol: "R",
        getDefaultMm: (size) => getShortSideMm(size) / 5,
        getLimits: ({ lengthMm, widthMm, centerMm }) => ({
          lessThan: Math.min(centerMm, lengthMm - centerMm, widthMm),
        }),
        getDimension: ({ centerMm, radiusMm }) => [
          "top",
          centerMm,
          centerMm + radiusMm,
        ],
      },
      depthMm: {
        label: "Depth",
        symbol: "C",
        getDefaultMm: ({ widthMm }) => widthMm * 0.6,
        getLimits: ({ widthMm, radiusMm }) => ({
          atLeast: radiusMm,
          lessThan: widthMm,
        }),
        getDimension: ({ depthMm }) => ["right", 0, depthMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, centerMm, radiusMm, depthMm }) => ({
      top: [
        lineTo(centerMm - radiusMm, 0),
        lineTo(centerMm - radiusMm, depthMm - radiusMm),
        concaveArcTo(centerMm + radiusMm, depthMm - radiusMm, radiusMm),
        lineTo(centerMm + radiusMm, 0),
        lineTo(lengthMm, 0),
      ],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
];
