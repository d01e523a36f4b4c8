import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "../zoom";

interface LayoutSize {
  /** Null until the first usable layout. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a view. A layout with a side under `minSide` keeps the previous size. */
export function useLayoutSize(minSide = 0): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // The website reports an empty layout for a screen that another one covers.
    if (width > 0 && Math.min(width, height) >= minSide)
      setSize({ width, height });
  }

  return { size, onLayout: handleLayout };
}
