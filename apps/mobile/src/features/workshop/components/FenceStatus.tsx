import { listStepMarks } from "@sheetwright/core/workshop/cutProgress";
import { requiresFenceMove } from "@sheetwright/core/workshop/cutStep";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactElement } from "react";
import { useAuthorName } from "@/features/sync/hooks/useAuthorName";
import { StatusPill } from "./StatusPill";
import type { StepProps } from "./types";

/** Says whether the fence moves or, for a done step, who marked it. */
export function FenceStatus({
  workshop,
  stepIndex,
}: StepProps): ReactElement | null {
  const { run, sheet, doneFlags, lastOwnStep, userId } = workshop;
  const step = sheet.steps[stepIndex];
  const mark = doneFlags[stepIndex]
    ? listStepMarks(run.sheets, run.marks, {
        sheetIndex: sheet.sheetIndex,
        stepIndex,
      }).at(0)
    : undefined;
  const authorName = useAuthorName(mark?.createdBy ?? null);

  if (mark) {
    return (
      <StatusPill
        tone="info"
        icon={CheckCircleIcon}
        label={`Marked by ${mark.createdBy === userId ? "you" : authorName}`}
      />
    );
  }
  if (!step.fence) return null;

  const previousStep =
    lastOwnStep &&
    run.sheets[lastOwnStep.sheetIndex].steps[lastOwnStep.stepIndex];
  return requiresFenceMove(step, previousStep) ? (
    <StatusPill tone="warning" icon={WarningIcon} label="Move the fence" />
  ) : (
    <StatusPill
      tone="success"
      icon={CheckCircleIcon}
      label="Same as last cut"
    />
  );
}
