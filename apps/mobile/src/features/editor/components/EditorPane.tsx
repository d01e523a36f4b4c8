import type { ReactElement } from "react";
import { View } from "react-native";
import { PaneWidthContext } from "@/lib/paneDimensions";
import { useProjectDetails } from "@/records/useProjectDetails";
import { ProjectEditor } from "./ProjectEditor";

interface EditorPaneProps {
  projectId: string;
  width: number;
  isCalculating: boolean;
}

/** The editor in a large window. The screen beside it reports a project that is unreadable or deleted. */
export function EditorPane({
  projectId,
  width,
  isCalculating,
}: EditorPaneProps): ReactElement | null {
  const { data: details } = useProjectDetails(projectId);
  if (!details) return null;

  return (
    <View
      role="region"
      aria-label="Editor"
      className="border-gray-4 border-r"
      style={{ width }}
    >
      <PaneWidthContext value={width}>
        <ProjectEditor details={details} isCalculating={isCalculating} />
      </PaneWidthContext>
    </View>
  );
}
