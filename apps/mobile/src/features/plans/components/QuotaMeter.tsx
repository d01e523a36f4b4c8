import {
  FREE_MONTHLY_CALCULATION_LIMIT,
  type Quota,
} from "@sheetwright/core/plans/quota";
import { clsx } from "clsx";
import { range } from "es-toolkit/math/range";
import type { ReactElement } from "react";
import { View } from "react-native";

interface QuotaMeterProps {
  quota: Quota;
  className?: string;
}

/** One segment per calculation; filled segments are left. It renders nothing for a quota without a known limit. */
export function QuotaMeter({
  quota,
  className,
}: QuotaMeterProps): ReactElement | null {
  if (quota.kind !== "monthly" && quota.kind !== "trial") return null;

  const segmentCount =
    quota.kind === "monthly" ? FREE_MONTHLY_CALCULATION_LIMIT : 1;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Calculations left"
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={quota.remainingCount}
      className={clsx("flex-row gap-1", className)}
    >
      {range(segmentCount).map((index) => (
        <View
          key={index}
          className={clsx(
            "h-1.5 flex-1 rounded-full",
            index < quota.remainingCount ? "bg-accent-9" : "bg-gray-5",
          )}
        />
      ))}
    </View>
  );
}
