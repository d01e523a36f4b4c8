import { useEffect } from "react";

/** Calls `onPress` for the Space key while mounted, instead of activating the focused button. */
export function SpaceKeyListener({ onPress }: { onPress: () => void }): null {
  useEffect(() => {
    function handleKey(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === "keydown" && !event.repeat) onPress();
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener("keydown", handleKey, options);
    document.addEventListener("keyup", handleKey, options);
    return () => controller.abort();
  }, [onPress]);
  return null;
}
