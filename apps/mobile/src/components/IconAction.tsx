import type { ReactElement } from "react";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent, LabeledAction } from "@/components/types";
import { useThemeColors } from "@/lib/theme";

const MAX_FONT_SCALE = 1.3;

interface IconActionProps extends LabeledAction {
  icon: IconComponent;
  /** Disables the action; a press then shows this text. */
  disabledReason?: string;
}

/** An icon above its label, in a row of actions. */
export function IconAction({
  label,
  icon: Icon,
  disabled,
  disabledReason,
  onPress,
}: IconActionProps): ReactElement {
  const { gray } = useThemeColors();
  const isDimmed = disabled || disabledReason !== undefined;

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      accessibilityHint={disabledReason}
      onPress={() => (disabledReason ? showToast(disabledReason) : onPress())}
      className="active:bg-gray-3 web:hover:bg-gray-3 min-h-[52px] min-w-11 items-center justify-center gap-1 rounded-xl px-[5px]"
    >
      <Icon size={22} color={isDimmed ? gray[7] : gray[12]} />
      <Text
        variant="micro"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={isDimmed ? "text-gray-7" : "text-gray-11"}
      >
        {label}
      </Text>
    </Touchable>
  );
}
