import { getPartTint } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

const ROW_HEIGHT = 26;
const ROWS = [
  { partWidth: 24, partHeight: 16, nameWidth: 58 },
  { partWidth: 16, partHeight: 16, nameWidth: 42 },
  { partWidth: 28, partHeight: 12, nameWidth: 66 },
  { partWidth: 28, partHeight: 7, nameWidth: 36 },
];

/** A spreadsheet whose rows are parts. */
export function ImportIllustration(): ReactElement {
  const colors = useThemeColors();
  const { gray } = colors;

  return (
    <Svg width={220} height={130} aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={219}
        height={129}
        rx={10}
        fill={colors.card}
        stroke={gray[7]}
      />
      <Path
        d="M52 13h26M136 13h18M166 13h18M198 13h8"
        stroke={colors.accent[9]}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {ROWS.map(({ partWidth, partHeight, nameWidth }, index) => (
        <G
          key={nameWidth}
          transform={`translate(0 ${(index + 1) * ROW_HEIGHT})`}
        >
          <Path d="M1 0h218" stroke={gray[5]} />
          <Rect
            x={25 - partWidth / 2}
            y={(ROW_HEIGHT - partHeight) / 2}
            width={partWidth}
            height={partHeight}
            rx={2}
            {...getPartTint(colors, index)}
          />
          <Path
            d={`M52 13h${nameWidth}M136 13h18M166 13h18M202 13h4`}
            stroke={gray[6]}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
