import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import {
  type LabelsParams,
  LabelsScreen,
} from "@/features/labels/components/LabelsScreen";

export default function LabelsRoute(): ReactElement {
  return <LabelsScreen {...useLocalSearchParams<LabelsParams>()} />;
}
