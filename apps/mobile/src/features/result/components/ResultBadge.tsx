import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { useThemeColors } from "@/lib/theme";

export function ResultBadge({ label }: { label: string }): ReactElement {
  const { success } = useThemeColors();

  return (
    <View className="border-success/30 bg-success-surface h-[26px] flex-row items-center gap-1.5 rounded-full border pr-3 pl-2">
      <SealCheckIcon size={16} weight="fill" color={success} />
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.4}
        className="text-success"
      >
        {label}
      </Text>
    </View>
  );
}
