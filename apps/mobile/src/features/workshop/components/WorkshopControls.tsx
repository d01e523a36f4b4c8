import { useIsFocused } from "expo-router";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useOverlayStore } from "@/components/overlay/overlayStore";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import { SpaceKeyListener } from "@/platform/SpaceKeyListener";
import type { Workshop } from "../hooks/useWorkshop";
import { useWorkshopActions } from "../hooks/useWorkshopActions";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";

export function WorkshopControls({
  workshop,
}: {
  workshop: Workshop;
}): ReactElement {
  const { gray, accentContrast } = useThemeColors();
  const { size, buttonHeight } = useWorkshopLayout();
  const { primaryAction, undoCut } = useWorkshopActions(workshop);
  const { label, icon: Icon, onPress } = primaryAction;
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore(({ entries }) => entries.length > 0);
  const undoColor = undoCut ? gray[12] : gray[7];

  return (
    <View className="flex-row gap-3" style={{ height: buttonHeight }}>
      <Touchable
        aria-label="Undo"
        disabled={!undoCut}
        onPress={undoCut}
        className="border-gray-5 bg-gray-3 active:bg-gray-4 items-center justify-center gap-1 rounded-3xl border"
        style={{ width: buttonHeight - 8 }}
      >
        <ArrowUUpLeftIcon
          size={size === "small" ? 22 : 28}
          weight="bold"
          color={undoColor}
        />
        <Text
          weight="semibold"
          maxFontSizeMultiplier={1.3}
          style={{ color: undoColor }}
        >
          Undo
        </Text>
      </Touchable>
      <Touchable
        aria-label={label}
        onPress={onPress}
        className="bg-accent-9 flex-1 flex-row items-center justify-center gap-2.5 rounded-3xl"
      >
        <Icon
          size={size === "small" ? 26 : 34}
          weight="bold"
          color={accentContrast}
        />
        <Text
          variant={size === "small" ? "title" : "display"}
          weight="bold"
          maxFontSizeMultiplier={1}
          className="text-accent-contrast"
        >
          {label}
        </Text>
      </Touchable>
      {isFocused && !hasOverlay && <SpaceKeyListener onPress={onPress} />}
    </View>
  );
}
