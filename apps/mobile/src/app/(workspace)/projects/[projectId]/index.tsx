import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditorScreen } from "@/features/editor/components/EditorScreen";

export default function EditorRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <EditorScreen projectId={projectId} />;
}
