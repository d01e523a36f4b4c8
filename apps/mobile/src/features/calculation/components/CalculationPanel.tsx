import type { RunFigures } from "@sheetwright/core/runs/runFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { DEFAULT_TIME_LIMIT_MS } from "@sheetwright/solver/model/solution";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { describeError } from "@/lib/describeError";
import { useThemeColors } from "@/lib/theme";
import type { CalculationProgress } from "../calculationState";
import type { Calculation } from "../hooks/useCalculation";

function describeSearch(figures: RunFigures | undefined): {
  title: string;
  message: string;
} {
  if (!figures) {
    return {
      title: "Placing the parts",
      message: "The first layout appears in a moment.",
    };
  }
  if (figures.unplacedCount > 0) {
    return {
      title: "Not enough stock",
      message: `No room for ${formatCount(figures.unplacedCount, "part")} so far. Trying to fit more.`,
    };
  }
  const placedParts =
    figures.partCount === 1
      ? "The part is"
      : `All ${formatCount(figures.partCount, "part")} are`;
  return {
    title: "Looking for a better layout",
    message: `${placedParts} placed. You can stop at any time.`,
  };
}

function formatSeconds(durationMs: number): string {
  return `${Math.floor(Math.min(durationMs, DEFAULT_TIME_LIMIT_MS) / 1000)} s`;
}

function SearchProgress({
  preview,
  elapsedMs,
}: CalculationProgress): ReactElement {
  const colors = useThemeColors();
  const { title, message } = describeSearch(preview?.figures);
  const isShortOfStock = preview !== null && preview.figures.unplacedCount > 0;

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        {isShortOfStock && (
          <WarningIcon size={18} weight="fill" color={colors.warning} />
        )}
        <Text
          aria-live="polite"
          weight="semibold"
          className={isShortOfStock ? "text-warning flex-1" : "flex-1"}
        >
          {title}
        </Text>
        <Text variant="footnote" tabular className="text-gray-10">
          {`${formatSeconds(elapsedMs)} of ${formatSeconds(DEFAULT_TIME_LIMIT_MS)}`}
        </Text>
      </View>
      <Text variant="caption" className="text-gray-10">
        {message}
      </Text>
      <ProgressBar
        label="Time used"
        progress={elapsedMs / DEFAULT_TIME_LIMIT_MS}
        className="mt-2"
      />
    </View>
  );
}

export function CalculationPanel({
  status,
  progress,
}: Calculation): ReactElement {
  if (status.phase !== "saveFailed") return <SearchProgress {...progress} />;
  return (
    <Banner
      tone="error"
      title="Couldn’t save this layout"
      message={describeError(status.error)}
    />
  );
}

export function CalculationButton({
  status,
  progress,
  stop,
  retry,
}: Calculation): ReactElement {
  if (status.phase === "saveFailed") {
    return (
      <Button label="Try again" icon={ArrowClockwiseIcon} onPress={retry} />
    );
  }

  const isSearching = status.phase === "searching";
  return (
    <Button
      label={isSearching ? "Stop and use this" : "Saving the layout"}
      icon={StopIcon}
      iconWeight="fill"
      disabled={progress.preview === null}
      loading={!isSearching}
      onPress={stop}
    />
  );
}
