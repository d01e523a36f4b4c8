import { getRunCollection } from "@sheetwright/core/records/collections";
import type { Run } from "@sheetwright/core/records/run";
import { getRemainingContent } from "@sheetwright/core/recuts/continuedRun";
import { findKeptSheetIndices } from "@sheetwright/core/recuts/splitRun";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { type ReactElement, useState } from "react";
import type { LoadedRun } from "@/features/runs/components/RunLoader";
import { useCuttingRun } from "@/features/runs/hooks/useCuttingRun";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { useRecords } from "@/records/useRecords";
import type { EditorSource } from "../hooks/useSaveLayout";
import { LayoutEditorScreen } from "./LayoutEditorScreen";

function omitStartedSheets(
  loadedRun: LoadedRun,
  runs: Run[],
  cuttingRun: CuttingRun,
): EditorSource {
  const { run, content, initialSheetIndex } = loadedRun;
  const keptSheetIndices = findKeptSheetIndices(runs, run, cuttingRun);
  if (!keptSheetIndices) return loadedRun;

  const remainingIndex = cuttingRun.sheets
    .filter(({ sheetIndex }) => !keptSheetIndices.includes(sheetIndex))
    .findIndex(({ sheetIndex }) => sheetIndex === initialSheetIndex);
  return {
    ...loadedRun,
    content: getRemainingContent(content, keptSheetIndices),
    initialSheetIndex: Math.max(0, remainingIndex),
    keptSheetIndices,
  };
}

/** Edits the sheets of a run that were unstarted when the screen opened. */
export function UnstartedSheetsEditor(loadedRun: LoadedRun): ReactElement {
  const { project, run } = loadedRun;
  const runQuery = useCuttingRun(project.id, run.id);
  const { data: runs } = useRecords(getRunCollection(project.id));
  const [source, setSource] = useState<EditorSource>();
  if (source) return <LayoutEditorScreen {...source} />;

  if (runs && runQuery.data)
    setSource(omitStartedSheets(loadedRun, runs, runQuery.data));
  return <ProjectFallbackScreen query={runQuery} />;
}
