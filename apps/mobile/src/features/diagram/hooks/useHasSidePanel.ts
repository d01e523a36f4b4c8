import { usePaneDimensions } from "@/lib/paneDimensions";
import { useWindowLayout } from "@/lib/windowLayout";

const BOTTOM_PANEL_MIN_HEIGHT = 600;

/** True in the widest windows, and on a phone in landscape, which has no room for the job's panel below the sheet. */
export function useHasSidePanel(): boolean {
  const { width, height } = usePaneDimensions();
  const { hasFigureColumn } = useWindowLayout();
  return (
    hasFigureColumn || (width > height && height < BOTTOM_PANEL_MIN_HEIGHT)
  );
}
