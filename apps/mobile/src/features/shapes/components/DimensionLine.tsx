import {
  DIMENSION_FONT_SIZE,
  type Dimension,
} from "@sheetwright/core/shapes/dimensionedDrawing";
import type { Point } from "@sheetwright/core/shapes/outline";
import type { ReactElement } from "react";
import { G, Path, Rect, Text as SvgText } from "react-native-svg";
import { FONT_FAMILIES } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";

const TICK_LENGTH = 9;
/** Half of the cap height: the baseline's distance from the label's centre. */
const BASELINE_OFFSET = 4.3;

interface DimensionLineProps {
  dimension: Dimension;
  focused: boolean;
}

export function DimensionLine({
  dimension,
  focused,
}: DimensionLineProps): ReactElement {
  const colors = useThemeColors();
  const { axis, start, end, labelBox, text } = dimension;
  const formatTick = ({ x, y }: Point): string =>
    axis === "x"
      ? `M${x} ${y - TICK_LENGTH / 2}v${TICK_LENGTH}`
      : `M${x - TICK_LENGTH / 2} ${y}h${TICK_LENGTH}`;

  return (
    <G>
      <Path
        d={`M${start.x} ${start.y}L${end.x} ${end.y}${formatTick(start)}${formatTick(end)}`}
        stroke={focused ? colors.accent[9] : colors.gray[8]}
        strokeWidth={focused ? 1.5 : 1}
      />
      <Rect
        x={labelBox.x}
        y={labelBox.y}
        width={labelBox.w}
        height={labelBox.h}
        rx={labelBox.h / 2}
        fill={focused ? colors.accent[9] : colors.card}
      />
      <SvgText
        x={labelBox.x + labelBox.w / 2}
        y={labelBox.y + labelBox.h / 2 + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={DIMENSION_FONT_SIZE}
        fill={focused ? colors.accentContrast : colors.gray[11]}
      >
        {text}
      </SvgText>
    </G>
  );
}
