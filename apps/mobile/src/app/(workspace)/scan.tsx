import type { ReactElement } from "react";
import { ScanScreen } from "@/features/labels/components/ScanScreen";

export default function ScanRoute(): ReactElement {
  return <ScanScreen />;
}
