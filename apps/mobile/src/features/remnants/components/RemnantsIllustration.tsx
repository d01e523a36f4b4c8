import { getCenter } from "@sheetwright/core/diagram/rectangles";
import { getPartTint } from "@sheetwright/core/theme/palette";
import { Fragment, type ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { GrainArrow } from "@/components/GrainArrow";
import { useThemeColors } from "@/lib/theme";

const PIECES = [
  { x: 14, y: 6, w: 56, h: 116, tintIndex: 1, hasGrain: true },
  { x: 75, y: 40, w: 28, h: 82, tintIndex: 2, hasGrain: true },
  { x: 108, y: 62, w: 64, h: 60, tintIndex: 0, hasGrain: false },
  { x: 177, y: 88, w: 29, h: 34, tintIndex: 3, hasGrain: false },
];

/** Pieces standing in a rack. */
export function RemnantsIllustration(): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg width={220} height={140}>
      {PIECES.map((piece) => {
        const { x, y, w, h, tintIndex, hasGrain } = piece;
        const tint = getPartTint(colors, tintIndex);
        return (
          <Fragment key={x}>
            <Rect
              x={x}
              y={y}
              width={w}
              height={h}
              rx={4}
              {...tint}
              strokeOpacity={0.55}
            />
            {hasGrain && (
              <GrainArrow
                center={getCenter(piece)}
                length={h / 3}
                color={tint.stroke}
                isVertical
              />
            )}
          </Fragment>
        );
      })}
      <Path
        d="M5 98v29h210v-29M30 127v10M190 127v10"
        fill="none"
        stroke={colors.gray[7]}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
