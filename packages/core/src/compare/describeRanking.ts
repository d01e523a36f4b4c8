import type { Run } from "../records/run";
import { formatCount } from "../units/formatQuantities";
import { formatGap, type Metric, type Metrics } from "./metrics";
import type { Ranking } from "./rankRuns";

interface RankingDescription {
  tone: "success" | "info" | "warning";
  title: string;
  message: string;
}

function formatRunGap(metric: Metric, first: Run, second: Run): string | null {
  return formatGap(metric, metric.getValue(first), metric.getValue(second));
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
    (run) => formatRunGap(primaryMetric, run, bestRun) !== null,
  );
  if (!worseRun) {
    return `It saves ${formatRunGap(metrics.cutLength, otherRuns[0], bestRun)} of cutting against run ${otherRuns[0].number}.`;
  }

  const savedSheetCount = worseRun.sheetsUsed - bestRun.sheetsUsed;
  const sheetSaving =
    savedSheetCount > 0 ? `${formatCount(savedSheetCount, "sheet")} and ` : "";
  const suffix = primaryMetric === metrics.waste ? " of waste" : "";
  return `It saves ${sheetSaving}${formatRunGap(primaryMetric, worseRun, bestRun)}${suffix} against run ${worseRun.number}.`;
}

function describeTie({ bestRuns, primaryMetric }: Ranking): RankingDescription {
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
    message: `They have the same ${primaryMetric.label.toLowerCase()} and cut length.`,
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
      message:
        "Edit this layout, or change the project and calculate again, to compare.",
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

  const hasSameInputs = runs.every(
    (run) => run.inputsHash === runs[0].inputsHash,
  );
  const caveat = hasSameInputs ? "" : " The project changed between runs.";
  return {
    tone: "success",
    title: `Run ${bestRuns[0].number} is the best of these`,
    message: describeSaving(ranking, metrics) + caveat,
  };
}
