import {
  getCutMarkCollection,
  getRunCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import type { Run } from "@sheetwright/core/records/run";
import { describeConcurrentCutting } from "@sheetwright/core/recuts/concurrentCutting";
import { findReplacement } from "@sheetwright/core/recuts/linkedRuns";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { getResultRoute } from "@/lib/projectRoutes";
import { useRecords } from "@/records/useRecords";
import { useRunContent } from "@/records/useRunContent";

interface DuplicateCutNoticeProps {
  projectId: string;
  continuation: Run;
  /** Builds the route on which a replacement opens. */
  getRoute: typeof getResultRoute;
}

/** Warns when another run cuts the same parts as `continuation`. */
export function DuplicateCutNotice({
  projectId,
  continuation,
  getRoute,
}: DuplicateCutNoticeProps): ReactElement | null {
  const { id, parentRunId } = continuation;
  const { data: runs = [] } = useRecords(getRunCollection(projectId));
  const { data: progressRecords = [] } = useRecords(
    getRunProgressCollection(projectId),
  );
  const { data: parentMarks = [] } = useRecords(
    getCutMarkCollection(parentRunId ?? id),
  );
  const keptSheetIndices =
    useRunContent(id).data?.continuation?.keptSheetIndices;

  const replacement = findReplacement(runs, continuation);
  if (replacement) {
    return (
      <Banner
        tone="warning"
        title={`Replaced by run ${replacement.number}`}
        action={{
          label: `Open run ${replacement.number}`,
          onPress: () => router.replace(getRoute(projectId, replacement.id)),
        }}
        className="py-1.5"
      />
    );
  }

  const subject =
    keptSheetIndices &&
    describeConcurrentCutting(continuation, {
      runs,
      progressRecords,
      parentMarks,
      keptSheetIndices,
    });
  if (!subject) return null;
  return (
    <Banner
      tone="warning"
      title={`${subject} was started too`}
      message="Check which of these parts are already cut."
      className="py-1.5"
    />
  );
}
