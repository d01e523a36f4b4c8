import { toast } from "sonner-native";
import { removeAllOverlays } from "@/components/overlay/overlayStore";
import { resetTapShield } from "@/components/tapShieldStore";

/** Clears the sheets, toasts and tap shield of an earlier render, which are module state. */
export function resetOverlays() {
  removeAllOverlays();
  toast.dismiss();
  resetTapShield();
}
