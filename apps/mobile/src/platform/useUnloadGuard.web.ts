import { useEffect } from "react";

/** Makes the browser ask before it reloads or closes the page while `hasUnsavedWork`. */
export function useUnloadGuard(hasUnsavedWork: () => boolean): void {
  useEffect(() => {
    function handleBeforeUnload(event: BeforeUnloadEvent): void {
      if (hasUnsavedWork()) event.preventDefault();
    }

    window.addEventListener("beforeunload", handleBeforeUnload);
    return () => window.removeEventListener("beforeunload", handleBeforeUnload);
  }, [hasUnsavedWork]);
}
