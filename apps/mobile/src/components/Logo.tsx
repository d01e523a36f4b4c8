import { LOGO_LETTER_PATH } from "@sheetwright/core/theme/logo";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.accent[9]} />
      <Path fill={colors.accentContrast} d={LOGO_LETTER_PATH} />
    </Svg>
  );
}
