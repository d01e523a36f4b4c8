import {
  describeEndedPass,
  describePlan,
} from "@sheetwright/core/plans/describePlan";
import { PASS_DURATION_DAYS } from "@sheetwright/core/plans/products";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { useQuota } from "../hooks/useQuota";
import { usePlan } from "../plansContext";
import { QuotaMeter } from "./QuotaMeter";

interface PlanSummaryProps {
  /** Called before Plans opens. */
  onNavigate?: () => void;
}

/** The current plan with what is left of it, for the drawer and Account. */
export function PlanSummary({ onNavigate }: PlanSummaryProps): ReactElement {
  const { entitlement, deviceTime, passDaysLeft, openPlans } = usePlan();
  const quota = useQuota();
  const { title, detail, footnote } = describePlan(
    entitlement,
    quota,
    deviceTime,
  );
  const footnotes = [
    footnote,
    describeEndedPass(entitlement, deviceTime),
  ].filter(Boolean);

  function handleOpenPlans(): void {
    onNavigate?.();
    openPlans();
  }

  return (
    <View className="gap-2.5 px-4 py-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" className="text-gray-10">
            {detail}
          </Text>
        </View>
        <Button
          label="See plans"
          variant="soft"
          size="compact"
          className="max-w-[50%]"
          onPress={handleOpenPlans}
        />
      </View>
      <QuotaMeter quota={quota} />
      {passDaysLeft !== null && (
        <ProgressBar
          label="Pass time left"
          progress={passDaysLeft / PASS_DURATION_DAYS}
        />
      )}
      {footnotes.length > 0 && (
        <Text variant="caption" className="text-gray-10">
          {footnotes.join("\n")}
        </Text>
      )}
    </View>
  );
}
