import { instanceAddressSchema } from "@sheetwright/core/labels/labelLink";
import { findPartInstance } from "@sheetwright/core/labels/listLabels";
import type { RunContent } from "@sheetwright/core/records/runContent";
import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

/** Returns the part instance that the route of `getInstanceRoute` named when the screen opened. */
export function useLinkedInstance(
  content: RunContent,
): PartInstance | undefined {
  const params = useLocalSearchParams();
  const [partInstance] = useState(() => {
    const { data: address } = instanceAddressSchema.safeParse(params);
    return address && findPartInstance(content, address);
  });
  return partInstance;
}
