import { FEATURE_PLANS, type Feature } from "@sheetwright/core/plans/features";
import { PLAN_NAMES } from "@sheetwright/core/plans/products";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { useHasFeature } from "../hooks/useFeature";

interface ProBadgeProps {
  feature: Feature;
  /** Omits the lock icon. */
  compact?: boolean;
}

/** Names the plan that `feature` needs. It renders nothing when the current plan includes it. */
export function ProBadge({
  feature,
  compact,
}: ProBadgeProps): ReactElement | null {
  if (useHasFeature(feature)) return null;
  return (
    <Badge
      tone="accent"
      icon={compact ? undefined : LockSimpleIcon}
      label={PLAN_NAMES[FEATURE_PLANS[feature]]}
      className="self-center"
    />
  );
}
