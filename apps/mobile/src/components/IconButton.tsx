import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";
import { useThemeColors } from "@/lib/theme";
import { Touchable } from "./Touchable";
import type { IconComponent } from "./types";

interface IconButtonProps {
  icon: IconComponent;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  color?: string;
  iconSize?: number;
  weight?: "regular" | "bold" | "fill";
  className?: string;
  opacityClassName?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  disabled,
  color,
  iconSize = 22,
  weight = "regular",
  className,
  opacityClassName,
}: IconButtonProps): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      opacityClassName={opacityClassName}
      className={twMerge(
        "active:bg-gray-4 web:hover:bg-gray-4 h-11 w-11 items-center justify-center rounded-full",
        className,
      )}
    >
      <Icon
        size={iconSize}
        weight={weight}
        color={disabled ? gray[7] : (color ?? gray[12])}
      />
    </Touchable>
  );
}
