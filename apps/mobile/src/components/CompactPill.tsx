import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

/**
 * The 36-point background of a 44-point touch target, whose `-my-1` lays it out at the pill's
 * height. `hitSlop` is no alternative, because the web ignores it.
 */
export function CompactPill({
  className,
}: {
  className: string;
}): ReactElement {
  return (
    <View
      className={twMerge(
        "absolute inset-x-0 inset-y-1 -z-10 rounded-full",
        className,
      )}
    />
  );
}
