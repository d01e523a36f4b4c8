import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

interface TouchableProps extends PressableProps {
  /** Separate from `className`, because merging every button's classes slows a screen's first render. */
  opacityClassName?: string;
}

/** A Pressable with the app's pressed feedback and, by default, the button role. */
export function Touchable({
  className,
  opacityClassName = "active:opacity-85",
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx(
        "web:select-none web:transition-opacity web:duration-[80ms]",
        opacityClassName,
        className,
      )}
      {...pressableProps}
    />
  );
}
