import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CONTROL_MAX_FONT_SCALE, SHADOWS } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { LabeledAction } from "./types";

export interface ToastOptions {
  variant?: "default" | "error";
  action?: Pick<LabeledAction, "label" | "onPress">;
}

export function Toast({
  message,
  variant,
  action,
  onClose,
}: ToastOptions & { message: string; onClose?: () => void }): ReactElement {
  const colors = useThemeColors();

  return (
    <View
      role="status"
      className="bg-gray-12 min-h-12 flex-row items-center gap-2 rounded-3xl px-5"
      style={SHADOWS.floating}
    >
      {variant === "error" && (
        <View>
          <WarningCircleIcon
            size={20}
            weight="fill"
            color={colors.errorSurface}
          />
        </View>
      )}
      <Text
        variant="label"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        weight="medium"
        className="text-gray-1 shrink py-2.5"
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="-mr-3 min-h-11 justify-center rounded-full px-3"
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            weight="bold"
            className="text-accent-5"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onClose && (
        <Touchable
          aria-label="Not now"
          onPress={onClose}
          className="-mr-4 h-11 w-11 items-center justify-center rounded-full"
        >
          <XIcon size={16} weight="bold" color={colors.gray[1]} />
        </Touchable>
      )}
    </View>
  );
}
