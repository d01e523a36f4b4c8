import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { type Tone, useToneColors } from "@/components/useToneColors";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { usePendingChanges } from "../hooks/usePendingChanges";
import { useSyncState } from "../hooks/useSyncState";
import { type SyncStatus, useSyncStatus } from "../hooks/useSyncStatus";
import { STATUS_INDICATORS } from "../statusIndicators";

const GUEST_INDICATOR = {
  label: "Saved on this device",
  icon: CheckCircleIcon,
};

const STATUS_TONES: Record<SyncStatus, Tone> = {
  synced: "success",
  syncing: "info",
  offline: "neutral",
  failed: "warning",
};

function formatAge(time: Date, now: Date): string {
  return differenceInMinutes(now, time) < 1
    ? "just now"
    : formatDistanceStrict(time, now, { addSuffix: true });
}

export function DrawerSyncLine(): ReactElement {
  const now = useCurrentTime();
  const status = useSyncStatus();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const changeCount = usePendingChanges().length;
  const { color } = useToneColors(status ? STATUS_TONES[status] : "success");
  const { label, icon: Icon } = status
    ? STATUS_INDICATORS[status]
    : GUEST_INDICATOR;

  return (
    <View
      role="status"
      className="border-gray-5 mx-1 min-h-12 flex-row items-center gap-3 border-t px-2"
    >
      <Icon size={22} color={color} />
      <Text variant="footnote" className="text-gray-10 flex-1">
        {label}
        {status === "synced" &&
          lastSyncedAt &&
          ` ${formatAge(lastSyncedAt, now)}`}
        {status !== "syncing" &&
          changeCount > 0 &&
          ` · ${formatCount(changeCount, "change")} waiting`}
      </Text>
    </View>
  );
}
