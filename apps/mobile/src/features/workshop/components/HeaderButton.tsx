import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent } from "@/components/types";
import { useThemeColors } from "@/lib/theme";

interface HeaderButtonProps {
  label: string;
  icon: IconComponent;
  hidesLabel?: boolean;
  onPress: () => void;
}

/** A square button that is large enough for a gloved thumb. */
export function HeaderButton({
  label,
  icon: Icon,
  hidesLabel,
  onPress,
}: HeaderButtonProps): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="border-gray-5 bg-card active:bg-gray-3 h-14 w-14 items-center justify-center gap-0.5 rounded-2xl border"
    >
      <Icon
        size={22}
        weight={hidesLabel ? "bold" : "regular"}
        color={gray[12]}
      />
      {!hidesLabel && (
        <Text variant="micro" weight="semibold" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
