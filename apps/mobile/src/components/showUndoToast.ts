import { runUserAction } from "@/lib/runUserAction";
import { showToast } from "./showToast";

export function showUndoToast(
  message: string,
  undoAction: () => Promise<void>,
): void {
  showToast(message, {
    action: { label: "Undo", onPress: () => runUserAction(undoAction) },
  });
}
