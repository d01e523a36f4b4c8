import type { Remnant } from "@sheetwright/core/records/remnant";
import {
  getRemnantStatus,
  type RemnantStatus,
} from "@sheetwright/core/remnants/remnantStatus";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import { formatSizeValue } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import { RemnantCaption } from "./RemnantCaption";
import { RemnantDrawing } from "./RemnantDrawing";

export const REMNANT_ROW_HEIGHT = 58;

const STATUS_LABELS: Record<RemnantStatus, ReactElement> = {
  available: (
    <Text variant="caption" className="text-gray-10">
      Available
    </Text>
  ),
  reserved: <Badge tone="info" icon={LockSimpleIcon} label="Reserved" />,
  used: <Badge icon={CheckIcon} label="Used" />,
};

interface RemnantRowProps {
  remnant: Remnant;
  unit: LengthUnit;
  scale: number;
  materialIndex: number;
  onPress: () => void;
}

export function RemnantRow({
  remnant,
  unit,
  onPress,
  ...drawingProps
}: RemnantRowProps): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Touchable
      onPress={onPress}
      className="web:-outline-offset-2 border-gray-4 active:bg-gray-3 flex-row items-center gap-3 border-b px-4 py-2"
      style={{ minHeight: REMNANT_ROW_HEIGHT }}
    >
      <RemnantDrawing piece={remnant} {...drawingProps} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold">
              {formatSizeValue(remnant.lengthMm, remnant.widthMm, unit)}
              <Text
                variant="footnote"
                className="text-gray-10"
              >{` ${unit}`}</Text>
            </Text>
            {STATUS_LABELS[getRemnantStatus(remnant)]}
          </View>
          <CaretRightIcon size={14} weight="bold" color={gray[10]} />
        </View>
        <Text variant="caption" numberOfLines={2} className="text-gray-10">
          <Text weight="semibold" className="text-gray-11">
            {getShortCode(remnant.id)}
          </Text>
          {remnant.location ? ` · ${remnant.location} · ` : " · "}
          <RemnantCaption remnant={remnant} />
        </Text>
      </View>
    </Touchable>
  );
}
