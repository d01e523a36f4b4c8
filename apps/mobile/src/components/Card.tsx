import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

/** A bordered surface without padding. */
export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={twMerge(
        "border-gray-5 bg-card overflow-hidden rounded-2xl border",
        className,
      )}
      {...viewProps}
    />
  );
}
