import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

/** A Pressable with the app's pressed feedback and, by default, the button role. */
export function Touchable({
  className,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={twMerge(
        "web:select-none web:transition-opacity web:duration-[80ms] active:opacity-85",
        className,
      )}
      {...pressableProps}
    />
  );
}
