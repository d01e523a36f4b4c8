import { useEffect, useState } from "react";

const SHOW_DELAY_MS = 250;
const MIN_VISIBLE_MS = 600;

/**
 * Returns whether to show the progress of a task. A task that ends at once never shows it,
 * and progress that has appeared stays long enough not to flicker.
 */
export function useProgressVisibility(isTaskComplete: boolean): boolean {
  const [hasAppeared, setHasAppeared] = useState(false);
  const [hasMinTimeElapsed, setHasMinTimeElapsed] = useState(false);

  useEffect(() => {
    if (isTaskComplete) return;
    const timer = setTimeout(() => setHasAppeared(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTaskComplete]);

  useEffect(() => {
    if (!hasAppeared) return;
    const timer = setTimeout(() => setHasMinTimeElapsed(true), MIN_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [hasAppeared]);

  return hasAppeared && !(isTaskComplete && hasMinTimeElapsed);
}
