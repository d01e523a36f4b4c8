import { arcTo, concaveArcTo, lineTo } from "../pathCommands";
import { defineShape, type PartSize, type Shape } from "../shape";
import { DOUBLE_SQUARE_SIZE, getArcRadiusMm, getShortSideMm } from "./shared";

/** Returns the rise at which a cone blank's inner arc or straight sides shrink to a point. */
function getMaxConeRiseMm({ lengthMm, widthMm }: PartSize): number {
  return widthMm - Math.sqrt(Math.max(0, widthMm ** 2 - (lengthMm / 2) ** 2));
}

export const CURVED_PANEL_SHAPES: Shape[] = [
  defineShape({
    id: 33,
    name: "Racetrack",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    getWidthLimits: (lengthMm) => ({ lessThan: lengthMm }),
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => ({
      top: [lineTo(lengthMm - widthMm / 2, 0)],
      right: [arcTo(lengthMm - widthMm / 2, widthMm, widthMm / 2)],
      bottom: [lineTo(widthMm / 2, widthMm)],
      left: [arcTo(widthMm / 2, 0, widthMm / 2)],
    }),
  }),
  defineShape({
    id: 34,
    name: "Boat",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    parameters: {
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: (size) => getShortSideMm(size) / 4,
        getLimits: (size) => ({ lessThan: getShortSideMm(size) / 2 }),
        getDimension: ({ riseMm }) => ["right", 0, riseMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, riseMm }) => {
      const radiusMm = getArcRadiusMm(lengthMm, riseMm);
      return {
        top: [arcTo(lengthMm, riseMm, radiusMm)],
        right: [lineTo(lengthMm, widthMm - riseMm)],
        bottom: [arcTo(0, widthMm - riseMm, radiusMm)],
        left: [lineTo(0, riseMm)],
      };
    },
  }),
  defineShape({
    id: 35,
    name: "Arched rail",
    shortName: "Arch rail",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    parameters: {
      footMm: {
        label: "Foot",
        symbol: "A",
        getDefaultMm: ({ lengthMm }) => lengthMm / 8,
        getLimits: ({ lengthMm }) => ({ atLeast: 0, lessThan: lengthMm / 2 }),
        getDimension: ({ footMm }) => ["top", 0, footMm],
      },
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: ({ lengthMm, widthMm }) =>
          Math.min(lengthMm / 4, widthMm / 2),
        getLimits: ({ lengthMm, widthMm, footMm }) => ({
          lessThan: widthMm,
          atMost: lengthMm / 2 - footMm,
        }),
        getDimension: ({ widthMm, riseMm }) => [
          "right",
          widthMm - riseMm,
          widthMm,
        ],
      },
    },
    traceEdges: ({ lengthMm, widthMm, footMm, riseMm }) => ({
      top: [lineTo(lengthMm, 0)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [
        lineTo(lengthMm - footMm, widthMm),
        concaveArcTo(
          footMm,
          widthMm,
          getArcRadiusMm(lengthMm - 2 * footMm, riseMm),
        ),
        lineTo(0, widthMm),
      ],
      left: [lineTo(0, 0)],
    }),
  }),
  // An annular sector: the flat pattern of a truncated cone, or one piece of a curved rail.
  defineShape({
    id: 36,
    name: "Cone blank",
    shortName: "Cone",
    category: "Curves",
    sampleSize: DOUBLE_SQUARE_SIZE,
    parameters: {
      riseMm: {
        label: "Rise",
        symbol: "H",
        getDefaultMm: (size) => getMaxConeRiseMm(size) * 0.35,
        getLimits: (size) => ({ lessThan: getMaxConeRiseMm(size) }),
        getDimension: ({ riseMm }) => ["right", 0, riseMm],
      },
    },
    traceEdges: ({ lengthMm, widthMm, riseMm }) => {
      const outerRadiusMm = getArcRadiusMm(lengthMm, riseMm);
      const innerRatio = (outerRadiusMm - widthMm) / (outerRadiusMm - riseMm);
      const innerHalfChordMm = (lengthMm / 2) * innerRatio;
      return {
        top: [arcTo(lengthMm, riseMm, outerRadiusMm)],
        right: [lineTo(lengthMm / 2 + innerHalfChordMm, widthMm)],
        bottom: [
          concaveArcTo(
            lengthMm / 2 - innerHalfChordMm,
            widthMm,
            outerRadiusMm * innerRatio,
          ),
        ],
        left: [lineTo(0, riseMm)],
      };
    },
  }),
];
