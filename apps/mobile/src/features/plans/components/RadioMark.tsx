import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useThemeColors } from "@/lib/theme";

export function RadioMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const { accentContrast } = useThemeColors();
  if (!isSelected)
    return (
      <View className="border-gray-8 h-[22px] w-[22px] rounded-full border" />
    );

  return (
    <View className="bg-accent-9 h-[22px] w-[22px] items-center justify-center rounded-full">
      <CheckIcon size={13} weight="bold" color={accentContrast} />
    </View>
  );
}
