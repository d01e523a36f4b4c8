import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import { getDeviceCurrency } from "@/lib/deviceLocale";
import { useRecords } from "@/records/useRecords";

/** Returns the workspace's currency; the device's until the first project, material or band fixes it. */
export function useCurrency(): string {
  const { data: settings } = useRecords(WORKSPACE_SETTINGS);
  return settings?.at(0)?.currency ?? getDeviceCurrency();
}
