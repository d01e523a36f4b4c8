import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.accent[9]} />
      <Path
        fill={colors.accentContrast}
        d="M26 13H50V24H26V26.5H38A12 12 0 0 1 50 38.5V39A12 12 0 0 1 38 51H14V40H38V37.5H26A12 12 0 0 1 14 25.5V25A12 12 0 0 1 26 13Z"
      />
    </Svg>
  );
}
