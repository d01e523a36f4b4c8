import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import { CloudWarningIcon } from "phosphor-react-native/src/icons/CloudWarning";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { IconComponent } from "@/components/types";
import type { SyncStatus } from "./hooks/useSyncStatus";

export const STATUS_INDICATORS: Record<
  SyncStatus,
  { label: string; icon: IconComponent }
> = {
  synced: { label: "Synced", icon: CloudCheckIcon },
  syncing: { label: "Syncing…", icon: CloudArrowUpIcon },
  offline: { label: "Offline", icon: WifiSlashIcon },
  failed: { label: "Sync failed", icon: CloudWarningIcon },
};
