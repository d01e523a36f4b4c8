import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent, LabeledAction } from "@/components/types";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { useThemeColors } from "@/lib/theme";

const MAX_FONT_SCALE = 1.25;

interface ToolbarButtonProps extends LabeledAction {
  icon: IconComponent;
  /** When defined, the button is a switch. */
  isActive?: boolean;
}

export const ToolbarButton = memoWithHandler(
  "onPress",
  function ToolbarButton({
    label,
    icon: Icon,
    disabled,
    isActive,
    onPress,
  }: ToolbarButtonProps): ReactElement {
    const { gray, accent } = useThemeColors();
    const enabledColor = isActive ? accent[11] : gray[12];
    const color = disabled ? gray[7] : enabledColor;

    return (
      <Touchable
        role={isActive === undefined ? "button" : "switch"}
        aria-label={label}
        aria-checked={isActive}
        disabled={disabled}
        onPress={() => onPress()}
        className="active:bg-gray-3 min-h-[52px] flex-1 items-center justify-center gap-0.5 rounded-2xl"
      >
        <Icon size={20} weight={isActive ? "fill" : "bold"} color={color} />
        <Text
          variant="micro"
          weight="medium"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color }}
        >
          {label}
        </Text>
      </Touchable>
    );
  },
);
