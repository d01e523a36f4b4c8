import { getPartTint } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { GrainArrow } from "@/components/GrainArrow";
import { useThemeColors } from "@/lib/theme";

/** Three parts and the outline of one more. */
export function PartsIllustration(): ReactElement {
  const colors = useThemeColors();
  const [side, shelf, door] = [0, 1, 2].map((tintIndex) =>
    getPartTint(colors, tintIndex),
  );

  return (
    <Svg width={176} height={90}>
      <Rect x={1} y={1} width={92} height={56} rx={3} fill={side.fill} />
      <Path
        d="M3 55.5H91"
        stroke={side.stroke}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <GrainArrow center={{ x: 47, y: 28 }} length={36} color={side.stroke} />
      <Rect x={1} y={63} width={92} height={26} rx={3} fill={shelf.fill} />
      <Rect
        x={100.5}
        y={2.5}
        width={73}
        height={33}
        rx={2}
        fill={door.fill}
        stroke={door.stroke}
        strokeWidth={3}
      />
      <Rect
        x={100}
        y={44}
        width={74}
        height={44}
        rx={3}
        fill={colors.accent[1]}
        stroke={colors.accent[9]}
        strokeWidth={1.5}
        strokeDasharray="5 3"
      />
      <Path
        d="M129 66h16M137 58v16"
        stroke={colors.accent[9]}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
