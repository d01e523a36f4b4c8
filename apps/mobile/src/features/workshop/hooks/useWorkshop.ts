import {
  type DoneCuts,
  findLastOwnStep,
  findOpenIndex,
  findOpenStep,
  getDoneFlags,
  indexDoneCuts,
  type StepAddress,
} from "@sheetwright/core/workshop/cutProgress";
import {
  type CutSheet,
  isActiveSheet,
} from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { findOwnOpenStep } from "@sheetwright/core/workshop/findOwnOpenStep";
import { useMemo, useState } from "react";
import { useAccount } from "@/features/auth/hooks/useSession";

interface Cursor extends StepAddress {
  /** A pinned cursor stays on a done step. Any other moves on to the sheet's next open step. */
  isPinned?: boolean;
}

export interface Workshop {
  run: CuttingRun;
  /** Null for a guest. */
  userId: string | null;
  doneCuts: DoneCuts;
  sheet: CutSheet;
  /** Whether each step of `sheet` is done. */
  doneFlags: boolean[];
  /** The step on screen; null when `sheet` is finished. */
  stepIndex: number | null;
  /** Where the user continues after a finished `sheet`; null before that and at the end of the run. */
  nextSheetStep: StepAddress | null;
  lastOwnStep: StepAddress | undefined;
  moveCursor: (cursor: Cursor) => void;
}

/** Tracks the step on screen. It starts after the user's last mark. `run` must have an active sheet. */
export function useWorkshop(run: CuttingRun): Workshop {
  const { sheets, marks } = run;
  const userId = useAccount()?.user.id ?? null;
  const doneCuts = useMemo(() => indexDoneCuts(marks), [marks]);
  const lastOwnStep = useMemo(
    () => findLastOwnStep(sheets, marks, userId),
    [sheets, marks, userId],
  );
  const [cursor, moveCursor] = useState<Cursor>(
    () =>
      (lastOwnStep
        ? findOwnOpenStep(run, userId, lastOwnStep)
        : findOpenStep(sheets, doneCuts)) ?? {
        sheetIndex: sheets.map(isActiveSheet).lastIndexOf(true),
        stepIndex: 0,
      },
  );

  const sheet = sheets[cursor.sheetIndex];
  const doneFlags = useMemo(
    () => getDoneFlags(sheet, doneCuts),
    [sheet, doneCuts],
  );
  const stepIndex = cursor.isPinned
    ? cursor.stepIndex
    : findOpenIndex(doneFlags, cursor.stepIndex);
  return {
    run,
    userId,
    doneCuts,
    sheet,
    doneFlags,
    stepIndex,
    nextSheetStep:
      stepIndex === null ? findOwnOpenStep(run, userId, cursor) : null,
    lastOwnStep,
    moveCursor,
  };
}
