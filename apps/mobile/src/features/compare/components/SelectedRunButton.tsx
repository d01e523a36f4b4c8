import type { Run } from "@sheetwright/core/records/run";
import { replaceRun } from "@sheetwright/core/recuts/replaceRun";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useReplacement } from "@/features/runs/hooks/useReplacement";
import { getResultRoute } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRunContent } from "@/records/useRunContent";

/** Opens `run`. If an edit has replaced it, the button saves its layout as the newest version instead. */
export function SelectedRunButton({
  projectId,
  run,
}: {
  projectId: string;
  run: Run;
}): ReactElement {
  const store = useRecordStore();
  const currentRun = useReplacement(projectId, run.id);
  const { data: content } = useRunContent(run.id);

  function openRun(runId: string): void {
    router.dismissTo(getResultRoute(projectId, runId));
  }

  const restoration = useMutation({
    async mutationFn() {
      if (!currentRun || !content) return;
      const id = store.createId();
      await replaceRun(store, {
        id,
        projectId,
        content,
        isSheetCountMinimal: run.isSheetCountMinimal,
        replacedRun: currentRun,
      });
      openRun(id);
    },
  });

  return currentRun ? (
    <Button
      label={`Use the layout of run ${run.number}`}
      disabled={!content}
      loading={restoration.isPending}
      onPress={() => runUserAction(restoration.mutateAsync)}
    />
  ) : (
    <Button label={`Open run ${run.number}`} onPress={() => openRun(run.id)} />
  );
}
