import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";
import { Toast, type ToastOptions } from "./Toast";

interface ShowToastOptions extends ToastOptions {
  /** Keeps the toast until the user closes it. */
  isPersistent?: boolean;
}

/** Shows `message` above every screen and overlay. Pressing the action also dismisses the toast. */
export function showToast(
  message: string,
  { variant, action, isPersistent }: ShowToastOptions = {},
): void {
  function dismissToast(): void {
    toast.dismiss(toastId);
  }

  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      dismissToast();
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <Toast
      message={message}
      variant={variant}
      action={dismissingAction}
      onClose={isPersistent ? dismissToast : undefined}
    />,
    { duration: isPersistent ? Number.POSITIVE_INFINITY : undefined },
  );
  AccessibilityInfo.announceForAccessibility(message);
}
