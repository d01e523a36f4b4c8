import type { CutMark } from "../records/cutMark";
import type { RunProgress } from "../records/runProgress";
import { countDoneCuts, indexDoneCuts } from "./cutProgress";

export type RunStatus = "draft" | "in_workshop" | "completed";

/** Without `liveMarks` it relies on the server's count, which lacks the changes that this device has not sent. */
export function getRunStatus(
  liveProgress: RunProgress | undefined,
  liveMarks?: readonly CutMark[],
): RunStatus {
  if (!liveProgress) return "draft";
  const doneCutCount = liveMarks
    ? countDoneCuts(indexDoneCuts(liveMarks))
    : liveProgress.doneCutCount;
  return doneCutCount >= liveProgress.cutCount ? "completed" : "in_workshop";
}
