import { useEffect, useState } from "react";

type OpenResource<T> = () => Promise<T | null>;

/**
 * Opens a resource for each value of `open`, and returns null until it is ready. Unlike a
 * query, it never returns an instance that `close` has ended. A failure goes to the error boundary.
 */
export function useResource<T>(
  open: OpenResource<T>,
  close?: (resource: T) => void,
): T | null {
  const [result, setResult] = useState<{
    open: OpenResource<T>;
    outcome: PromiseSettledResult<T | null>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const opening = Promise.allSettled([open()]);
    void opening.then(([outcome]) => {
      if (isCurrent) setResult({ open, outcome });
    });
    return () => {
      isCurrent = false;
      void opening.then(([outcome]) => {
        if (outcome.status === "fulfilled" && outcome.value)
          close?.(outcome.value);
      });
    };
  }, [open, close]);

  if (result?.open !== open) return null;
  if (result.outcome.status === "rejected") throw result.outcome.reason;
  return result.outcome.value;
}
