import { centerRectangle } from "@sheetwright/core/diagram/rectangles";
import type { RemnantValues } from "@sheetwright/core/records/remnant";
import { getPartTint } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";
import { GrainArrow } from "@/components/GrainArrow";
import { useThemeColors } from "@/lib/theme";

const WIDTH = 78;
const HEIGHT = 42;
const CENTER = { x: WIDTH / 2, y: HEIGHT / 2 };
const MIN_SIDE = 6;
const MAX_ARROW_LENGTH = 20;
const MIN_ARROW_LENGTH = 8;
const ARROW_PADDING = 4;
/** The first material gets the tint of wood. */
const FIRST_TINT_INDEX = 1;

type Piece = Pick<RemnantValues, "lengthMm" | "widthMm" | "grain">;

/** Returns the largest scale, in points per mm, at which each of `pieces` fits a drawing. */
export function getDrawingScale(pieces: readonly Piece[]): number {
  return pieces.reduce(
    (scale, { lengthMm, widthMm }) =>
      Math.min(scale, (WIDTH - 2) / lengthMm, (HEIGHT - 2) / widthMm),
    Number.POSITIVE_INFINITY,
  );
}

interface RemnantDrawingProps {
  piece: Piece;
  scale: number;
  materialIndex?: number;
}

export function RemnantDrawing({
  piece,
  scale,
  materialIndex = 0,
}: RemnantDrawingProps): ReactElement {
  const tint = getPartTint(useThemeColors(), FIRST_TINT_INDEX + materialIndex);
  const { x, y, w, h } = centerRectangle(
    CENTER,
    Math.max(MIN_SIDE, piece.lengthMm * scale),
    Math.max(MIN_SIDE, piece.widthMm * scale),
  );
  const isVertical = piece.grain === "width";
  const arrowLength = Math.min(
    MAX_ARROW_LENGTH,
    (isVertical ? h : w) - ARROW_PADDING,
  );

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect
        x={x}
        y={y}
        width={w}
        height={h}
        rx={2}
        {...tint}
        strokeOpacity={0.6}
      />
      {piece.grain !== "none" && arrowLength >= MIN_ARROW_LENGTH && (
        <GrainArrow
          center={CENTER}
          length={arrowLength}
          color={tint.stroke}
          isVertical={isVertical}
        />
      )}
    </Svg>
  );
}
