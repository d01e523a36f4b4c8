import { getPartTint, WOOD_TINT_INDEX } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

const WIDTH = 52;
const HEIGHT = 36;
const WINDING_RADII = [8.5, 11.5];
const MIN_TAIL_WIDTH = 1;
const MAX_TAIL_WIDTH = 4;

/** A roll of band. Its loose end is drawn thicker for a thicker band. */
export function BandDrawing({
  thicknessMm,
  scale = 1,
}: {
  thicknessMm: number;
  scale?: number;
}): ReactElement {
  const colors = useThemeColors();
  const { fill, stroke } =
    thicknessMm === 0
      ? { fill: colors.gray[3], stroke: colors.gray[8] }
      : getPartTint(colors, WOOD_TINT_INDEX);
  const tailWidth = Math.min(
    MAX_TAIL_WIDTH,
    MIN_TAIL_WIDTH + thicknessMm * 0.8,
  );

  return (
    <Svg
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Circle cx={18} cy={18} r={15} fill={fill} />
      {WINDING_RADII.map((radius) => (
        <Circle
          key={radius}
          cx={18}
          cy={18}
          r={radius}
          fill="none"
          stroke={stroke}
          strokeOpacity={0.35}
          strokeWidth={0.7}
        />
      ))}
      <Circle
        cx={18}
        cy={18}
        r={5}
        fill={colors.card}
        stroke={stroke}
        strokeWidth={0.7}
      />
      <Path
        d="M49 33H18A15 15 0 1 1 28 29.2"
        fill="none"
        stroke={stroke}
        strokeWidth={tailWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
