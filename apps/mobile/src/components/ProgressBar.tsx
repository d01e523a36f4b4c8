import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

interface ProgressBarProps {
  /** The name that screen readers announce. */
  label: string;
  /** The completed fraction, clamped to between 0 and 1. */
  progress: number;
  className?: string;
}

export function ProgressBar({
  label,
  progress,
  className,
}: ProgressBarProps): ReactElement {
  const progressPct = clamp(progress, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progressPct)}
      className={twMerge(
        "bg-gray-4 h-1.5 overflow-hidden rounded-full",
        className,
      )}
    >
      <View
        className="bg-accent-9 h-full rounded-full"
        style={{ width: `${progressPct}%` }}
      />
    </View>
  );
}
