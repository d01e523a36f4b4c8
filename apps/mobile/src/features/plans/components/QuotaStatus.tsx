import type { CalculationDecision } from "@sheetwright/core/plans/calculations";
import { UNKNOWN_QUOTA_MESSAGE } from "@sheetwright/core/plans/describePlan";
import {
  FAIR_USE_WAIT_SECONDS,
  FREE_MONTHLY_CALCULATION_LIMIT,
  type Quota,
} from "@sheetwright/core/plans/quota";
import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { QuotaMeter } from "./QuotaMeter";

type StatusParts = [emphasizedText: string, plainText: string];

interface QuotaStatusProps {
  quota: Quota;
  decision: CalculationDecision;
}

function describeStatus({ quota, decision }: QuotaStatusProps): StatusParts {
  if (decision.status === "planRequired") {
    return [
      "Needs Pro",
      decision.missingFeatures[0] === "shapes"
        ? " for its shapes"
        : " for its cut type",
    ];
  }
  if (quota.kind === "fairUse")
    return ["Fair use:", ` ${FAIR_USE_WAIT_SECONDS} s wait`];
  if (quota.kind === "monthly") {
    return [
      `${quota.remainingCount} of ${FREE_MONTHLY_CALCULATION_LIMIT}`,
      " left this month",
    ];
  }
  if (quota.kind === "trial") {
    return quota.remainingCount > 0
      ? ["1 free try", " left"]
      : ["Free try", " used"];
  }
  return quota.remainingCount > 0
    ? ["1 left", " until you connect"]
    : [UNKNOWN_QUOTA_MESSAGE, ""];
}

/** What the plan still allows, for the Calculate bar. */
export function QuotaStatus(props: QuotaStatusProps): ReactElement {
  const [emphasizedText, plainText] = describeStatus(props);

  return (
    <>
      <Text aria-live="polite" variant="footnote" className="text-gray-11">
        <Text weight="semibold" className="text-gray-12">
          {emphasizedText}
        </Text>
        {plainText}
      </Text>
      {props.decision.status !== "planRequired" && (
        <QuotaMeter quota={props.quota} className="max-w-32" />
      )}
    </>
  );
}
