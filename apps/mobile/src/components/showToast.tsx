import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";
import { Toast, type ToastOptions } from "./Toast";

/** Shows `message` above every screen and overlay. Pressing the action also dismisses the toast. */
export function showToast(
  message: string,
  { variant, action }: ToastOptions = {},
): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <Toast message={message} variant={variant} action={dismissingAction} />,
  );
  AccessibilityInfo.announceForAccessibility(message);
}
