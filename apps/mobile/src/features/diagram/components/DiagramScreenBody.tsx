import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { useHasSidePanel } from "../hooks/useHasSidePanel";
import { JobPanel, type JobPanelProps } from "./JobPanel";

interface DiagramScreenBodyProps extends JobPanelProps {
  /** The sheet tabs and the sheet. */
  children: ReactNode;
}

/**
 * The body that Calculating and Result share, so that a sheet keeps its position from one
 * to the other.
 */
export function DiagramScreenBody({
  children,
  ...panelProps
}: DiagramScreenBodyProps): ReactElement {
  const hasSidePanel = useHasSidePanel();

  return (
    <FontScaleLimit>
      <View className={hasSidePanel ? "flex-1 flex-row" : "flex-1 flex-col"}>
        <View className="flex-1">{children}</View>
        <JobPanel {...panelProps} />
      </View>
    </FontScaleLimit>
  );
}
