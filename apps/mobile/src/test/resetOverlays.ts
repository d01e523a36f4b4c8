import { toast } from "sonner-native";
import { useOverlayStore } from "@/components/overlay/overlayStore";

/** Clears the sheets and toasts of an earlier render, which are module state. */
export function resetOverlays() {
  useOverlayStore.setState({ entries: [] });
  toast.dismiss();
}
