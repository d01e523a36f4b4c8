import type { PaperSize } from "@sheetwright/core/documents/paperSize";
import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import { getDevicePaperSize } from "@/lib/deviceLocale";
import { useRecords } from "@/records/useRecords";

/** Returns the workspace's paper size; that of the device's region until a member selects one. */
export function usePaperSize(): PaperSize {
  const { data: settings } = useRecords(WORKSPACE_SETTINGS);
  return settings?.at(0)?.paperSize ?? getDevicePaperSize();
}
