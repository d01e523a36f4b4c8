import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import type { LabeledAction } from "@/components/types";

interface ProblemDetailsProps {
  fixes: LabeledAction[];
  className?: string;
  /** The explanation. */
  children: ReactNode;
}

export function ProblemDetails({
  fixes,
  className,
  children,
}: ProblemDetailsProps): ReactElement {
  return (
    <View
      className={twMerge(
        "bg-error-surface gap-2.5 pr-4 pb-3.5 pl-[70px]",
        className,
      )}
    >
      <Text variant="footnote">{children}</Text>
      <View className="flex-row flex-wrap gap-2">
        {fixes.map((fix) => (
          <Button key={fix.label} variant="secondary" size="compact" {...fix} />
        ))}
      </View>
    </View>
  );
}
