import {
  getAreaMeasure,
  getBandLengthMeasure,
  getYieldMeasure,
} from "@sheetwright/core/runs/formatFigures";
import type { RunFigures } from "@sheetwright/core/runs/runFigures";
import {
  formatCount,
  formatInteger,
  formatMoney,
} from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";
import { useHasSidePanel } from "@/features/diagram/hooks/useHasSidePanel";
import { LinkedRunNotices } from "@/features/recuts/components/LinkedRunNotices";
import { RemnantProblemNotice } from "@/features/remnants/components/RemnantProblemNotice";
import type { RunResult } from "@/features/runs/runResult";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { useWindowLayout } from "@/lib/windowLayout";
import { PurchaseTotal } from "./PurchaseTotal";
import { RunStatusNotice } from "./RunStatusNotice";
import { UnplacedPartsNotice } from "./UnplacedPartsNotice";

/** In a narrower window the five totals need smaller type to share one row. */
const REGULAR_TOTALS_MIN_WIDTH = 380;

function getCostTotal(
  { totalCost, hasMissingPrices }: RunFigures,
  currency: string,
): { label: string; value: string } {
  if (totalCost === null) return { label: "Cost", value: "No prices" };
  return {
    label: hasMissingPrices ? "Partial cost" : "Cost",
    value: formatMoney(totalCost, currency),
  };
}

function RunTotals({ result }: { result: RunResult }): ReactElement {
  const { project, content, figures } = result;
  const { width, fontScale } = usePaneDimensions();
  const hasSidePanel = useHasSidePanel();
  const { isPhoneLandscape } = useWindowLayout();
  const isGrid = hasSidePanel && !isPhoneLandscape;
  const size =
    isPhoneLandscape || width / fontScale < REGULAR_TOTALS_MIN_WIDTH
      ? "compact"
      : "regular";
  const className = clsx(isGrid && "min-w-[30%]");
  const metricProps = { size, className } as const;

  return (
    <View
      role="group"
      aria-label="Totals"
      className={clsx(
        "flex-row flex-wrap gap-x-1.5 gap-y-2 pt-1",
        !isGrid && "justify-between",
      )}
    >
      <PurchaseTotal
        result={result}
        label="Sheets"
        value={formatInteger(figures.sheetsUsed)}
        actionLabel="Shopping list"
        hasIcon
        {...metricProps}
      />
      <Metric
        label={size === "compact" ? "Yield" : "Total yield"}
        {...getYieldMeasure(figures.yieldPct)}
        {...metricProps}
      />
      <Metric
        label="Waste"
        {...getAreaMeasure(figures.wasteAreaMm2, project.unit)}
        {...metricProps}
      />
      {figures.bandLengthMm > 0 && (
        <PurchaseTotal
          result={result}
          label={
            figures.bandLines.length > 1
              ? formatCount(figures.bandLines.length, "band")
              : "Band"
          }
          {...getBandLengthMeasure(figures.bandLengthMm)}
          actionLabel="Length of each band"
          {...metricProps}
        />
      )}
      <Metric
        {...getCostTotal(figures, content.snapshot.currency)}
        {...metricProps}
      />
    </View>
  );
}

/** The totals and the notices of the whole job. */
export const ResultSummary = memo(function ResultSummary({
  result,
}: {
  result: RunResult;
}): ReactElement {
  return (
    <View className="gap-2">
      <RunTotals result={result} />
      {result.figures.unplacedCount > 0 && !result.nextRun && (
        <UnplacedPartsNotice result={result} />
      )}
      {result.cuttingRun && <RemnantProblemNotice run={result.cuttingRun} />}
      <RunStatusNotice result={result} />
      <LinkedRunNotices result={result} />
    </View>
  );
});
