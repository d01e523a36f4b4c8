import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

const DOT_PITCH = 10;

/** A dotted drawing surface. Each row is one dashed line, so the grid is a single native view. */
export function DotGrid({
  width,
  height,
}: {
  width: number;
  height: number;
}): ReactElement {
  const { gray } = useThemeColors();
  const rowPaths = Array.from(
    { length: Math.ceil(height / DOT_PITCH) },
    (_, rowIndex) =>
      `M${DOT_PITCH / 2} ${(rowIndex + 0.5) * DOT_PITCH}H${width}`,
  );

  return (
    <Svg width={width} height={height}>
      <Path
        d={rowPaths.join("")}
        stroke={gray[5]}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeDasharray={[0.1, DOT_PITCH - 0.1]}
      />
    </Svg>
  );
}
