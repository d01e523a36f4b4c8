import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";
import { Toast, type ToastOptions } from "./Toast";

interface ShowToastOptions extends ToastOptions {
  /** When set, the toast has no timeout and gets a close button, which calls this. */
  onClose?: () => void;
}

/**
 * Shows `message` above every screen and overlay, and returns a function that dismisses it.
 * Pressing the action also dismisses the toast.
 */
export function showToast(
  message: string,
  { variant, action, onClose }: ShowToastOptions = {},
): () => void {
  function dismissToast(): void {
    toast.dismiss(toastId);
  }

  function closeToast(): void {
    dismissToast();
    onClose?.();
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
      onClose={onClose && closeToast}
    />,
    { duration: onClose ? Number.POSITIVE_INFINITY : undefined },
  );
  AccessibilityInfo.announceForAccessibility(message);
  return dismissToast;
}
