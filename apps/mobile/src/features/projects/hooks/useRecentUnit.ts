import { findRecentUnit } from "@sheetwright/core/projects/projectList";
import { PROJECTS } from "@sheetwright/core/records/collections";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getDeviceLengthUnit } from "@/lib/deviceLocale";
import { useRecords } from "@/records/useRecords";

/** Returns the unit for screens outside a project: the last project's, else the device's. */
export function useRecentUnit(): LengthUnit {
  const { data: projects = [] } = useRecords(PROJECTS);
  return findRecentUnit(projects) ?? getDeviceLengthUnit();
}
