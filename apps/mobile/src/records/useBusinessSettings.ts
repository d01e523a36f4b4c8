import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import {
  type BusinessSettings,
  EMPTY_BUSINESS_SETTINGS,
} from "@sheetwright/core/records/workspaceSettings";
import { useRecords } from "@/records/useRecords";

export function useBusinessSettings(): BusinessSettings {
  const { data: settings } = useRecords(WORKSPACE_SETTINGS);
  return settings?.at(0) ?? EMPTY_BUSINESS_SETTINGS;
}
