import { isPartialRun } from "../recuts/linkedRuns";
import { hasSameInputs } from "../runs/hashInputs";
import { formatCount } from "../units/formatQuantities";
import type { CostMismatch } from "./findCostMismatch";
import { formatGap, type Metrics } from "./metrics";
import type { Ranking } from "./rankRuns";

interface RankingDescription {
  tone: "success" | "info" | "warning";
  title: string;
  message: string;
}

const COST_MISMATCH_TEXTS: Record<CostMismatch, string> = {
  missingPrices: "Some prices are missing",
  currencies: "The currency changed",
  prices: "Prices changed",
};

/** Returns the sentence, with a leading space, that qualifies the ranking; empty when there is none. */
function describeRankingWarning({ runs, costMismatch }: Ranking): string {
  if (costMismatch && runs.some((run) => run.totalCost !== null))
    return ` ${COST_MISMATCH_TEXTS[costMismatch]}, so the runs are ranked by waste.`;
  const isProjectUnchanged = runs.every((run) => hasSameInputs(run, runs[0]));
  return isProjectUnchanged ? "" : " The project changed between runs.";
}

/** Compares with the next run that is worse in the primary metric or, without one, in cut length. */
function describeSaving(
  { bestRuns: [bestRun], completeRuns, primaryMetric }: Ranking,
  metrics: Metrics,
): string {
  const otherRuns = completeRuns.filter((run) => run !== bestRun);
  if (otherRuns.length === 0)
    return "It is the only one that places every part.";

  const worseRun = otherRuns.find(
    (run) => formatGap(primaryMetric, run, bestRun) !== null,
  );
  if (!worseRun) {
    return `It saves ${formatGap(metrics.cutLength, otherRuns[0], bestRun)} of cutting against run ${otherRuns[0].number}.`;
  }

  const savedSheetCount = worseRun.sheetsUsed - bestRun.sheetsUsed;
  const sheetSaving =
    savedSheetCount > 0 ? `${formatCount(savedSheetCount, "sheet")} and ` : "";
  const suffix = primaryMetric === metrics.waste ? " of waste" : "";
  return `It saves ${sheetSaving}${formatGap(primaryMetric, worseRun, bestRun)}${suffix} against run ${worseRun.number}.`;
}

function describeTie(ranking: Ranking): RankingDescription {
  const { bestRuns, primaryMetric } = ranking;
  const numbers = bestRuns
    .map((run) => run.number)
    .sort((first, second) => first - second);
  const subject =
    numbers.length === 2
      ? `Runs ${numbers.join(" and ")}`
      : formatCount(numbers.length, "run");
  return {
    tone: "success",
    title: `${subject} tie for best`,
    message: `They have the same ${primaryMetric.label.toLowerCase()} and cut length.${describeRankingWarning(ranking)}`,
  };
}

export function describeRanking(
  ranking: Ranking,
  metrics: Metrics,
): RankingDescription {
  const { runs, bestRuns } = ranking;
  if (runs.length === 1) {
    return {
      tone: "info",
      title: "Only one run so far",
      message: isPartialRun(runs[0])
        ? "This run holds only part of the job. Edit it to compare its layouts."
        : "Edit this layout, or change the project and calculate again, to compare.",
    };
  }
  if (bestRuns.length === 0) {
    return {
      tone: "warning",
      title: "None of these runs places every part",
      message: "Add stock and calculate again.",
    };
  }
  if (bestRuns.length > 1) return describeTie(ranking);

  return {
    tone: "success",
    title: `Run ${bestRuns[0].number} is the best of these`,
    message: describeSaving(ranking, metrics) + describeRankingWarning(ranking),
  };
}
