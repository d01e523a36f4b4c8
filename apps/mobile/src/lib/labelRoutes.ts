import type { LabelAddress } from "@sheetwright/core/labels/labelLink";
import type { Href } from "expo-router";

export const SCAN_ROUTE = "/scan";

/** Without `sheetIndex`, the screen starts with the labels of all sheets. */
export function getLabelsRoute(
  projectId: string,
  runId: string,
  sheetIndex?: number,
): Href {
  const query = sheetIndex === undefined ? "" : `?sheetIndex=${sheetIndex}`;
  return `/projects/${projectId}/runs/${runId}/labels${query}`;
}

/** Returns the route of Result with one part instance selected. */
export function getInstanceRoute(
  projectId: string,
  { runId, partCode, instance }: LabelAddress,
): Href {
  return `/projects/${projectId}/runs/${runId}?partCode=${partCode}&instance=${instance}`;
}
