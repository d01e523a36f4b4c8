import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import type { ReactElement } from "react";
import { IconAction } from "@/components/IconAction";
import type { RunResult } from "@/features/runs/runResult";
import { getQuoteRoute } from "@/lib/projectRoutes";

function getDisabledReason({ run, nextRun }: RunResult): string | undefined {
  if (run.unplacedCount === 0) return undefined;
  return nextRun
    ? `This job continues in run ${nextRun.number}. Quote it there.`
    : `${formatCount(run.unplacedCount, "part is", "parts are")} not placed. Add sheets and recalculate to quote this job.`;
}

export function QuoteAction({ result }: { result: RunResult }): ReactElement {
  const { project, run } = result;

  return (
    <IconAction
      label="Quote"
      icon={ReceiptIcon}
      disabledReason={getDisabledReason(result)}
      onPress={() => router.navigate(getQuoteRoute(project.id, run.id))}
    />
  );
}
