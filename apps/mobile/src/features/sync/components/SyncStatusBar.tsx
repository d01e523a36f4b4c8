import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import { useIsDownloadIncomplete } from "../hooks/useIsDownloadIncomplete";
import { usePendingChanges } from "../hooks/usePendingChanges";
import type { SyncStatus } from "../hooks/useSyncStatus";
import { STATUS_INDICATORS } from "../statusIndicators";
import { SyncQueue } from "./SyncQueue";

function formatSummary(
  changeCount: number,
  isDownloadIncomplete: boolean,
): string {
  if (changeCount > 0)
    return `${formatCount(changeCount, "change")} waiting to sync`;
  return isDownloadIncomplete
    ? "Projects still to download"
    : "Nothing waiting to sync";
}

export function SyncStatusBar({
  status,
}: {
  status: SyncStatus;
}): ReactElement {
  const { gray } = useThemeColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = usePendingChanges();
  const summary = formatSummary(changes.length, useIsDownloadIncomplete());
  const { label, icon: StatusIcon } = STATUS_INDICATORS[status];
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon;

  return (
    <FontScaleLimit>
      <View className="gap-2">
        <Touchable
          aria-label={`${label}, ${summary}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="bg-gray-12 min-h-11 flex-row items-center gap-2 rounded-[22px] px-4 py-1.5"
        >
          <StatusIcon size={18} weight="bold" color={gray[1]} />
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <Text variant="label" weight="semibold" className="text-gray-1">
              {label}
            </Text>
            <Text variant="label" className="text-gray-1">
              {summary}
            </Text>
          </View>
          <CaretIcon size={14} weight="bold" color={gray[1]} />
        </Touchable>
        {isExpanded && <SyncQueue status={status} changes={changes} />}
      </View>
    </FontScaleLimit>
  );
}
