import {
  fitRectangle,
  getCenter,
  insetRectangle,
} from "@sheetwright/core/diagram/rectangles";
import type { MaterialValues } from "@sheetwright/core/records/material";
import { getPartTint, WOOD_TINT_INDEX } from "@sheetwright/core/theme/palette";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { GrainArrow } from "@/components/GrainArrow";
import { useThemeColors } from "@/lib/theme";

const WIDTH = 96;
const HEIGHT = 50;
const FRAME = { x: 0.5, y: 0.5, w: WIDTH - 1, h: HEIGHT - 1 };
const MIN_SIDE = 20;
const TRIM_WIDTH = 3;
/** Each grain line's position and amplitude, as fractions of the size across the grain. */
const GRAIN_LINES = [
  [0.14, 0.07],
  [0.29, -0.09],
  [0.72, 0.1],
  [0.87, -0.06],
];

function formatGrainPath(
  { x, y, w, h }: Rectangle,
  isVertical: boolean,
): string {
  const formatPoint = (along: number, across: number): string =>
    isVertical
      ? `${x + across * w} ${y + along * h}`
      : `${x + along * w} ${y + across * h}`;
  return GRAIN_LINES.map(
    ([position, amplitude]) =>
      `M${formatPoint(0, position)}Q${formatPoint(0.25, position + amplitude)} ${formatPoint(0.5, position)}T${formatPoint(1, position)}`,
  ).join("");
}

interface SheetDrawingProps {
  sheet: Pick<MaterialValues, "lengthMm" | "widthMm" | "trimMm" | "grain">;
  scale?: number;
}

/** A sheet in its true proportions, with its trim and grain. */
export function SheetDrawing({
  sheet,
  scale = 1,
}: SheetDrawingProps): ReactElement {
  const colors = useThemeColors();
  const woodTint = getPartTint(colors, WOOD_TINT_INDEX);
  const { x, y, w, h } = fitRectangle(sheet, FRAME, MIN_SIDE);
  const face = insetRectangle(
    { x, y, w, h },
    sheet.trimMm > 0 ? TRIM_WIDTH : 0.5,
  );
  const hasGrain = sheet.grain !== "none";
  const isVertical = sheet.grain === "width";

  return (
    <Svg
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Rect
        x={x}
        y={y}
        width={w}
        height={h}
        rx={3}
        fill={colors.gray[5]}
        stroke={colors.gray[8]}
        strokeWidth={1 / scale}
      />
      <Rect
        x={face.x}
        y={face.y}
        width={face.w}
        height={face.h}
        rx={1.5}
        fill={hasGrain ? woodTint.fill : colors.gray[3]}
      />
      {hasGrain && (
        <>
          <Path
            d={formatGrainPath(face, isVertical)}
            fill="none"
            stroke={woodTint.stroke}
            strokeOpacity={0.25}
            strokeWidth={0.8}
          />
          <GrainArrow
            center={getCenter(face)}
            length={isVertical ? h * 0.55 : w * 0.42}
            color={woodTint.stroke}
            isVertical={isVertical}
          />
        </>
      )}
    </Svg>
  );
}
