import type { Href } from "expo-router";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { navigateBack } from "@/lib/navigateBack";
import { IconButton } from "./IconButton";

const VARIANTS = {
  back: { icon: CaretLeftIcon, label: "Back" },
  close: { icon: XIcon, label: "Close" },
};

interface BackButtonProps {
  variant?: keyof typeof VARIANTS;
  /** The destination when there is no history, as after a deep link. */
  fallbackHref?: Href;
  /** Replaces the default navigation. */
  onPress?: () => void;
}

export function BackButton({
  variant = "back",
  fallbackHref = "/",
  onPress,
}: BackButtonProps): ReactElement {
  return (
    <IconButton
      {...VARIANTS[variant]}
      weight="bold"
      onPress={onPress ?? (() => navigateBack(fallbackHref))}
    />
  );
}
