import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditorScreen } from "@/features/editor/components/EditorScreen";
import { LatestResultScreen } from "@/features/result/components/LatestResultScreen";
import { useWindowLayout } from "@/lib/windowLayout";

export default function EditorRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { isLarge } = useWindowLayout();

  // In a large window, WorkspaceFrame shows the editor beside this route.
  return isLarge ? (
    <LatestResultScreen projectId={projectId} />
  ) : (
    <EditorScreen projectId={projectId} />
  );
}
