import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import type { IconComponent } from "@/components/types";
import { type Tone, useToneColors } from "@/components/useToneColors";

interface StatusPillProps {
  tone: Tone;
  icon: IconComponent;
  label: string;
}

/** A badge that can be read at arm's length. */
export function StatusPill({
  tone,
  icon: Icon,
  label,
}: StatusPillProps): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);

  return (
    <View
      className="min-h-7 shrink flex-row items-center gap-1.5 rounded-full pr-2.5 pl-2"
      style={{ backgroundColor }}
    >
      <Icon size={17} weight="fill" color={color} />
      <Text
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="shrink"
        style={{ color }}
      >
        {label}
      </Text>
    </View>
  );
}
