import { showToast } from "@/components/showToast";
import { describeError } from "@/lib/describeError";
import { logger } from "@/lib/logger";

/** Runs `action` and resolves to whether it succeeded. A failure is logged and shown as a toast. */
export async function runUserAction(
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    logger.warn("User action failed", error);
    showToast(describeError(error), { variant: "error" });
    return false;
  }
}
