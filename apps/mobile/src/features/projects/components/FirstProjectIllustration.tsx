import { drawHatchedBox } from "@sheetwright/core/diagram/layers/hatching";
import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

const SHEET = { x: 10, y: 32, width: 232, height: 122 };
const OFFCUT = { x: 16, y: 38, w: 220, h: 110 };
const DROP_TARGET = { x: 162, y: 38, width: 59, height: 59 };
const LIFTED_PART = { x: -29, y: -29, width: 58, height: 58 };
const PLACED_PARTS = [
  { x: 16, y: 38, width: 70, height: 59, tintIndex: 0 },
  { x: 89, y: 38, width: 70, height: 59, tintIndex: 0 },
  { x: 16, y: 100, width: 52, height: 48, tintIndex: 2 },
  { x: 71, y: 100, width: 52, height: 48, tintIndex: 2 },
];

/** A sheet with four parts, and a fifth above its position. */
export function FirstProjectIllustration(): ReactElement {
  const palette = useThemeColors();
  const { accent, card, gray, partTints } = palette;
  const hatching = drawHatchedBox(OFFCUT, palette);

  return (
    <Svg width={252} height={156}>
      <Rect {...SHEET} rx={7} fill={card} stroke={gray[7]} />
      <Path
        d={hatching.data}
        stroke={hatching.stroke}
        strokeWidth={hatching.strokeWidth}
      />
      {PLACED_PARTS.map(({ tintIndex, ...box }) => (
        <Rect
          key={`${box.x},${box.y}`}
          {...box}
          {...partTints[tintIndex]}
          rx={3}
          strokeOpacity={0.5}
        />
      ))}
      <Rect
        {...DROP_TARGET}
        rx={3}
        fill={accent[1]}
        stroke={accent[9]}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <G transform="translate(212 37) rotate(12)">
        <Rect
          {...LIFTED_PART}
          transform="translate(2 4)"
          rx={4}
          fill="black"
          opacity={0.08}
        />
        <Rect {...LIFTED_PART} {...partTints[1]} rx={3} strokeOpacity={0.6} />
        <Path
          d="M-10 0H10M0 -10V10"
          stroke={partTints[1].stroke}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
