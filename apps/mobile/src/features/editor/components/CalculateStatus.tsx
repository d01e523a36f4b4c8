import type { CalculationBlocker } from "@sheetwright/core/checks/checkProject";
import { describeBlocker } from "@sheetwright/core/checks/describeProblems";
import {
  type CalculationDecision,
  isChargedRun,
} from "@sheetwright/core/plans/calculations";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import {
  formatSheetsUsed,
  formatYield,
} from "@sheetwright/core/runs/formatFigures";
import { clsx } from "clsx";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { QuotaStatus } from "@/features/plans/components/QuotaStatus";
import { useQuota } from "@/features/plans/hooks/useQuota";
import { openFromEditor } from "@/features/projects/actions/openProject";
import { getResultRoute } from "@/lib/projectRoutes";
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

interface ReadyStatusProps {
  details: ProjectDetails;
  decision: CalculationDecision;
}

function ReadyStatus({
  details: { latestRun, inputsHash },
  decision,
}: ReadyStatusProps): ReactElement {
  const { gray } = useThemeColors();
  const quota = useQuota();
  const isLimited =
    isChargedRun({ kind: "computed", inputsHash }) &&
    (quota.kind !== "fairUse" || quota.isThrottled);

  if (isLimited) {
    return (
      <View className="min-h-11 justify-center gap-1.5">
        <QuotaStatus quota={quota} decision={decision} />
        {latestRun && (
          <View className="flex-row items-center gap-1">
            <Text variant="caption" className="text-gray-10">
              View run {latestRun.number}
            </Text>
            <CaretRightIcon size={10} weight="bold" color={gray[10]} />
          </View>
        )}
      </View>
    );
  }
  if (!latestRun) return <StatusText title="Ready" hint="No layout yet" />;
  return (
    <StatusText
      title={`View run ${latestRun.number}`}
      hint={`${formatSheetsUsed(latestRun)} · ${formatYield(latestRun.yieldPct)}`}
      hasChevron
    />
  );
}

interface CalculateStatusProps extends ReadyStatusProps {
  blocker: CalculationBlocker | null;
  onShowBlocker: () => void;
}

/** What prevents a calculation, or else the remaining quota and the last run. */
export function CalculateStatus({
  details,
  decision,
  blocker,
  onShowBlocker,
}: CalculateStatusProps): ReactElement {
  const { project, latestRun } = details;
  if (blocker) {
    const isEmptyProject =
      blocker.kind === "noSheets" || blocker.kind === "noParts";
    return (
      <Touchable onPress={onShowBlocker}>
        <StatusText {...describeBlocker(blocker)} isError={!isEmptyProject} />
      </Touchable>
    );
  }

  const status = <ReadyStatus details={details} decision={decision} />;
  if (!latestRun) return status;
  return (
    <Touchable
      accessibilityHint="Opens the result"
      onPress={() => openFromEditor(getResultRoute(project.id, latestRun.id))}
    >
      {status}
    </Touchable>
  );
}
