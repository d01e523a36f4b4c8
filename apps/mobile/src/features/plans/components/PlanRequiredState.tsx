import type { Feature } from "@sheetwright/core/plans/features";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { describeReason } from "../describeReason";
import { usePlan } from "../plansContext";

export function PlanRequiredState({
  feature,
  onUnlock,
}: {
  feature: Feature;
  onUnlock?: () => void;
}): ReactElement {
  const { openPlans } = usePlan();
  return (
    <EmptyState icon={LockSimpleIcon} {...describeReason(feature)}>
      <Button
        label="See plans"
        onPress={() => openPlans({ feature, onUnlock })}
      />
    </EmptyState>
  );
}
