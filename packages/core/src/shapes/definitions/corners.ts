import { RECTANGLE_SHAPE_ID } from "../../records/part";
import { lineTo } from "../pathCommands";
import { defineShape, type Shape } from "../shape";

export const CORNER_SHAPES: Shape[] = [
  defineShape({
    id: RECTANGLE_SHAPE_ID,
    name: "Rectangle",
    category: "Corners",
    sampleSize: { lengthMm: 800, widthMm: 600 },
    parameters: {},
    traceEdges: ({ lengthMm, widthMm }) => ({
      top: [lineTo(lengthMm, 0)],
      right: [lineTo(lengthMm, widthMm)],
      bottom: [lineTo(0, widthMm)],
      left: [lineTo(0, 0)],
    }),
  }),
];
