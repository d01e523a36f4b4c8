import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import type { ReactElement } from "react";
import { IconAction } from "@/components/IconAction";
import type { RunResult } from "@/features/runs/runResult";
import { getQuoteRoute } from "@/lib/projectRoutes";

export function QuoteAction({
  result: { project, run },
}: {
  result: RunResult;
}): ReactElement {
  const disabledReason =
    run.unplacedCount > 0
      ? `${formatCount(run.unplacedCount, "part is", "parts are")} not placed. Add sheets and recalculate to quote this job.`
      : undefined;

  return (
    <IconAction
      label="Quote"
      icon={ReceiptIcon}
      disabledReason={disabledReason}
      onPress={() => router.navigate(getQuoteRoute(project.id, run.id))}
    />
  );
}
