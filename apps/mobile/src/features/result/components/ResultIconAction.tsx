import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent, LabeledAction } from "@/components/types";
import { useThemeColors } from "@/lib/theme";

const MAX_TEXT_SCALE = 1.3;

/** An icon above its label, in Result's action row. */
export function ResultIconAction({
  label,
  icon: Icon,
  disabled,
  onPress,
}: LabeledAction & { icon: IconComponent }): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="active:bg-gray-3 min-h-[52px] min-w-11 items-center justify-center gap-1 rounded-xl"
    >
      <Icon size={22} color={disabled ? gray[7] : gray[12]} />
      <Text
        variant="micro"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={disabled ? "text-gray-7" : "text-gray-11"}
      >
        {label}
      </Text>
    </Touchable>
  );
}
