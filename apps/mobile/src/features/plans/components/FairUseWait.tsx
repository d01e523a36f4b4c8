import {
  FAIR_USE_DAILY_LIMIT,
  FAIR_USE_WAIT_SECONDS,
} from "@sheetwright/core/plans/quota";
import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { type ReactElement, useEffect, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { ProgressBar } from "@/components/ProgressBar";
import { useCurrentTime } from "@/lib/useCurrentTime";

export function FairUseWait({
  onElapsed,
}: {
  onElapsed: () => void;
}): ReactElement {
  const now = useCurrentTime(millisecondsInSecond);
  const [startedAt] = useState(now);
  const elapsedSeconds = differenceInSeconds(now, startedAt);
  const remainingSeconds = Math.max(0, FAIR_USE_WAIT_SECONDS - elapsedSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) onElapsed();
  }, [remainingSeconds, onElapsed]);

  return (
    <EmptyState
      icon={HourglassIcon}
      tone="info"
      title={`Starting in ${remainingSeconds} s`}
      message={`You’ve run ${FAIR_USE_DAILY_LIMIT} calculations today. Under fair use, each further one waits ${FAIR_USE_WAIT_SECONDS} seconds.`}
    >
      <ProgressBar
        label="Time waited"
        progress={elapsedSeconds / FAIR_USE_WAIT_SECONDS}
      />
    </EmptyState>
  );
}
