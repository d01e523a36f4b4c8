import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";
import { Text } from "./Text";
import type { IconComponent } from "./types";

interface GroupHeaderProps {
  title: string;
  /** A count or total, shown on the right. */
  detail?: string | number;
  icon?: IconComponent;
  /** A control after `detail`. */
  trailing?: ReactNode;
}

export function GroupHeader({
  title,
  detail,
  icon: Icon,
  trailing,
}: GroupHeaderProps): ReactElement {
  const { gray } = useThemeColors();

  return (
    <View className="border-gray-4 bg-gray-2 min-h-8 flex-row items-center gap-2 border-y px-4 py-1">
      {Icon && <Icon size={14} color={gray[10]} />}
      <Text
        role="heading"
        variant="caption"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        weight="medium"
        numberOfLines={1}
        className="text-gray-11 flex-1"
      >
        {title}
      </Text>
      <Text
        variant="caption"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="text-gray-10"
      >
        {detail}
      </Text>
      {trailing}
    </View>
  );
}
