import { getPartTint } from "@sheetwright/core/theme/palette";
import type { CutType } from "@sheetwright/solver/model/job";
import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

type DrawnPart = [
  x: number,
  y: number,
  width: number,
  height: number,
  tintIndex: number,
];

const DRAWN_PARTS: Record<CutType, DrawnPart[]> = {
  guillotine: [
    [3, 3, 22, 19, 0],
    [26, 3, 22, 19, 0],
    [49, 3, 14, 19, 1],
    [3, 23, 29, 16, 2],
    [33, 23, 24, 16, 3],
  ],
  multistage: [
    [3, 3, 22, 17.5, 0],
    [3, 21.5, 22, 17.5, 0],
    [26, 3, 20, 22, 2],
    [26, 26, 9.5, 13, 3],
    [36.5, 26, 9.5, 13, 3],
    [47, 3, 16, 30, 1],
  ],
  nested: [
    [3, 3, 38, 13, 0],
    [42, 3, 21, 22, 1],
    [25, 26, 38, 13, 0],
    [3, 17, 21, 22, 2],
    [25, 17, 16, 8, 3],
  ],
};

/** A small layout that is typical of `cutType`. */
export function CutTypeDrawing({
  cutType,
}: {
  cutType: CutType;
}): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg width={66} height={42}>
      <Rect
        x={0.5}
        y={0.5}
        width={65}
        height={41}
        rx={3}
        fill={colors.card}
        stroke={colors.gray[7]}
      />
      {DRAWN_PARTS[cutType].map(([x, y, width, height, tintIndex]) => (
        <Rect
          key={`${x},${y}`}
          x={x}
          y={y}
          width={width}
          height={height}
          rx={1.5}
          fill={getPartTint(colors, tintIndex).fill}
        />
      ))}
    </Svg>
  );
}
