import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "@/lib/designTokens";
import { Button } from "./Button";
import type { LabeledAction } from "./types";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = 120;

export function FloatingActionButton({
  icon = PlusIcon,
  ...action
}: LabeledAction): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Button
      {...action}
      icon={icon}
      className="absolute right-5 min-h-14"
      style={{ ...SHADOWS.floating, bottom: Math.max(insets.bottom, 8) + 12 }}
    />
  );
}
