import { getRunCollection } from "@sheetwright/core/records/collections";
import { selectLiveRecords } from "@sheetwright/core/records/recordState";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import {
  hasSuccessor,
  isPartialRun,
} from "@sheetwright/core/recuts/linkedRuns";
import { loadRunGroup } from "@sheetwright/core/recuts/loadRunGroup";
import { findReplacementBlocker } from "@sheetwright/core/recuts/replaceRun";
import { findKeptSheetIndices } from "@sheetwright/core/recuts/splitRun";
import { hasCuttingStarted } from "@sheetwright/core/recuts/startedSheets";
import { router } from "expo-router";
import { showToast } from "@/components/showToast";
import type { RunResult } from "@/features/runs/runResult";
import { getLayoutEditorRoute } from "@/lib/projectRoutes";

/**
 * Opens the editor on the sheets that can still change, or says why there are none.
 * Calls `onCopyRequired` instead when only a copy without the run's marks can be edited.
 */
export async function openLayoutEditor(
  store: RecordStore,
  result: RunResult,
  sheetIndex: number,
  onCopyRequired: () => void,
): Promise<void> {
  const { project, run } = result;
  // Edit can be pressed before Result has loaded the marks.
  const cuttingRun =
    result.cuttingRun ?? (await loadRunGroup(store, project.id, run.id))?.run;
  const runs =
    selectLiveRecords(store.state.getState(), getRunCollection(project.id)) ??
    [];
  if (cuttingRun && findKeptSheetIndices(runs, run, cuttingRun)) {
    router.navigate(
      getLayoutEditorRoute(project.id, run.id, sheetIndex, "unstarted"),
    );
    return;
  }

  const isLinked = isPartialRun(run) || hasSuccessor(runs, run);
  const blocker =
    isLinked && cuttingRun && findReplacementBlocker(runs, run, cuttingRun);
  if (blocker) showToast(blocker);
  else if (cuttingRun && hasCuttingStarted(cuttingRun)) onCopyRequired();
  else router.navigate(getLayoutEditorRoute(project.id, run.id, sheetIndex));
}
