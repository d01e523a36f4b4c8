import {
  describeSheetPosition,
  describeSheetStock,
} from "@sheetwright/core/workshop/describeStep";
import { router } from "expo-router";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getLabelsRoute } from "@/lib/labelRoutes";
import { useThemeColors } from "@/lib/theme";
import { PageTitle } from "@/platform/PageTitle";
import { closeWorkshop } from "../closeWorkshop";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";
import { CutListSheet } from "./CutListSheet";
import { HeaderButton } from "./HeaderButton";
import type { WorkshopProps } from "./types";

const MAX_FONT_SCALE = 1.2;

export function WorkshopHeader({
  workshop,
  unit,
}: WorkshopProps): ReactElement {
  const { run, sheet } = workshop;
  const { gray } = useThemeColors();
  const { size } = useWorkshopLayout();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <View className="flex-row items-center gap-2">
      <PageTitle title="Workshop" />
      <HeaderButton
        label="Close"
        icon={XIcon}
        hidesLabel
        onPress={() => closeWorkshop(run)}
      />
      <Touchable
        accessibilityHint="Opens the list of sheets and cuts"
        onPress={() => setIsListOpen(true)}
        className="active:bg-gray-3 min-h-14 flex-1 items-center justify-center rounded-2xl"
      >
        <View className="max-w-full flex-row items-center gap-1.5">
          <Text
            variant={size === "small" ? "headline" : "title"}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink"
          >
            {describeSheetPosition(run, sheet)}
          </Text>
          <CaretDownIcon size={14} weight="bold" color={gray[10]} />
        </View>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant={size === "small" ? "footnote" : "body"}
          ellipsizeMode="middle"
          className="text-gray-11"
        >
          {describeSheetStock(run, sheet, unit)}
        </Text>
      </Touchable>
      <HeaderButton
        label="Labels"
        icon={QrCodeIcon}
        onPress={() =>
          router.navigate(
            getLabelsRoute(run.projectId, run.runId, sheet.sheetIndex),
          )
        }
      />
      {isListOpen && (
        <CutListSheet
          workshop={workshop}
          unit={unit}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
