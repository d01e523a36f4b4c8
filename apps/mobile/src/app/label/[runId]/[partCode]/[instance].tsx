import { labelAddressSchema } from "@sheetwright/core/labels/labelLink";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LabelLinkScreen } from "@/features/labels/components/LabelLinkScreen";

export default function LabelLinkRoute(): ReactElement {
  const { data: address } = labelAddressSchema.safeParse(
    useLocalSearchParams(),
  );
  return <LabelLinkScreen address={address ?? null} />;
}
