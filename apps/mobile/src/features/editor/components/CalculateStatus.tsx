import type { CalculationBlocker } from "@sheetwright/core/checks/checkProject";
import { describeBlocker } from "@sheetwright/core/checks/describeProblems";
import type { Project } from "@sheetwright/core/records/project";
import type { Run } from "@sheetwright/core/records/run";
import { formatYield } from "@sheetwright/core/runs/formatFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { router } from "expo-router";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getResultRoute } from "@/features/projects/projectRoutes";
import { useThemeColors } from "@/lib/theme";

interface StatusTextProps {
  title: string;
  hint: string;
  isError?: boolean;
  hasChevron?: boolean;
}

function StatusText({
  title,
  hint,
  isError,
  hasChevron,
}: StatusTextProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View aria-live="polite" className="min-h-11 justify-center">
      <View className="flex-row items-center gap-1">
        {isError && (
          <WarningCircleIcon size={16} weight="fill" color={colors.error} />
        )}
        <Text
          variant="footnote"
          weight="semibold"
          className={clsx("shrink", isError && "text-error")}
        >
          {title}
        </Text>
        {hasChevron && (
          <CaretRightIcon size={12} weight="bold" color={colors.gray[10]} />
        )}
      </View>
      <Text variant="caption" className="text-gray-10">
        {hint}
      </Text>
    </View>
  );
}

interface CalculateStatusProps {
  project: Project;
  latestRun: Run | undefined;
  blocker: CalculationBlocker | null;
  onShowBlocker: () => void;
}

/** What prevents a calculation, or else the last run. */
export function CalculateStatus({
  project,
  latestRun,
  blocker,
  onShowBlocker,
}: CalculateStatusProps): ReactElement {
  if (blocker) {
    const isEmptyProject =
      blocker.kind === "noSheets" || blocker.kind === "noParts";
    return (
      <Touchable onPress={onShowBlocker}>
        <StatusText {...describeBlocker(blocker)} isError={!isEmptyProject} />
      </Touchable>
    );
  }
  if (!latestRun) return <StatusText title="Ready" hint="No layout yet" />;

  return (
    <Touchable
      accessibilityHint="Opens the result"
      onPress={() => router.navigate(getResultRoute(project.id, latestRun.id))}
    >
      <StatusText
        title={`View run ${latestRun.number}`}
        hint={`${formatCount(latestRun.sheetsUsed, "sheet")} · ${formatYield(latestRun.yieldPct)}`}
        hasChevron
      />
    </Touchable>
  );
}
