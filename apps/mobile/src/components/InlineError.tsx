import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";
import { useLiveRegion } from "@/lib/useLiveRegion";
import { Text } from "./Text";

/** The error below a field or a row of fields. */
export function InlineError({ message }: { message: string }): ReactElement {
  const colors = useThemeColors();
  useLiveRegion(message);

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-1 px-1"
    >
      <WarningCircleIcon size={16} weight="fill" color={colors.error} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        weight="medium"
        className="text-error flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
