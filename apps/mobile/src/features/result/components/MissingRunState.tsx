import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useReplacement } from "@/features/runs/hooks/useReplacement";
import { getEditorRoute, getResultRoute } from "@/lib/projectRoutes";

export function MissingRunState({
  projectId,
  runId,
}: {
  projectId: string;
  runId: string;
}): ReactElement {
  const replacement = useReplacement(projectId, runId);
  if (replacement) {
    return (
      <EmptyState
        icon={PencilSimpleIcon}
        tone="neutral"
        title="This recut was edited"
        message={`Run ${replacement.number} has its new layout.`}
      >
        <Button
          label={`Open run ${replacement.number}`}
          onPress={() =>
            router.replace(getResultRoute(projectId, replacement.id))
          }
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      tone="neutral"
      title="Run not found"
      message="This project has no such run. The link may be incomplete."
    >
      <Button
        label="Open the project"
        onPress={() => router.dismissTo(getEditorRoute(projectId))}
      />
    </EmptyState>
  );
}
