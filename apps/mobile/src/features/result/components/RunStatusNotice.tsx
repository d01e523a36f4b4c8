import { isEditedRun } from "@sheetwright/core/recuts/linkedRuns";
import { DEFAULT_TIME_LIMIT_MS } from "@sheetwright/solver/model/solution";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { StopCircleIcon } from "phosphor-react-native/src/icons/StopCircle";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ComponentProps, ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { RunResult } from "@/features/runs/runResult";
import { useWindowLayout } from "@/lib/windowLayout";

/** How a search ended no longer matters once its run is out of date or edited. */
function getNoticeProps({
  run,
  isOutOfDate,
  onRecalculate,
}: RunResult): ComponentProps<typeof Banner> | null {
  if (isOutOfDate) {
    return {
      tone: "warning",
      icon: PencilSimpleIcon,
      title: `Changed since run ${run.number}`,
      action: {
        label: "Recalculate",
        onPress: onRecalculate,
      },
    };
  }
  if (isEditedRun(run)) {
    // LinkedRunNotices says it in the link to the continuation's parent.
    if (run.kind === "continuation") return null;
    return { icon: PencilSimpleIcon, title: "Edited by hand" };
  }
  if (run.stopReason === "timeout") {
    return {
      icon: TimerIcon,
      title: `Stopped at the ${DEFAULT_TIME_LIMIT_MS / 1000} s limit`,
      message: "This is the best layout found.",
    };
  }
  if (run.stopReason === "cancelled") {
    return {
      icon: StopCircleIcon,
      title: "Stopped early",
      message: "A full search may do better.",
    };
  }
  return null;
}

export function RunStatusNotice({
  result,
}: {
  result: RunResult;
}): ReactElement | null {
  const { isShort } = useWindowLayout();
  const noticeProps = getNoticeProps(result);
  return (
    noticeProps && (
      <Banner
        {...noticeProps}
        message={isShort ? undefined : noticeProps.message}
        className="py-2"
      />
    )
  );
}
