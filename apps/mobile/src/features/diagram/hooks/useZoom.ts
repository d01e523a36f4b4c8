import {
  fitDiagram,
  measureDiagram,
} from "@sheetwright/core/diagram/buildDiagram";
import type { SheetTransform, Zoom } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { useLayoutEffect, useState } from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Size } from "@/components/MeasuredView";
import { FIT_ZOOM, translateZoom, type ZoomLimits } from "../zoom";

const ZOOM_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Its functions are worklets. */
export interface ZoomControls {
  limits: ZoomLimits;
  /** The transform of a diagram with rulers at `FIT_ZOOM`. */
  fitTransform: SheetTransform;
  /** Follows the fingers on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** The zoom at the end of the last gesture. */
  committedZoom: Zoom;
  panZoom: (delta: Point) => void;
  commitZoom: () => void;
  animateZoom: (zoom: Zoom) => void;
}

/** The zoom returns to `FIT_ZOOM` when `contentKey` or the size changes. */
export function useZoom(
  sheetBounds: Rectangle,
  { width, height }: Size,
  contentKey: string | number,
): ZoomControls {
  const liveZoom = useSharedValue(FIT_ZOOM);
  const [committedZoom, setCommittedZoom] = useState(FIT_ZOOM);
  const resetKey = `${contentKey} ${width} ${height}`;
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setCommittedZoom(FIT_ZOOM);
  }
  // biome-ignore lint/correctness/useExhaustiveDependencies: `resetKey` triggers the reset
  useLayoutEffect(() => liveZoom.set(FIT_ZOOM), [liveZoom, resetKey]);

  const viewport = { x: 0, y: 0, w: width, h: height };
  const limits = {
    viewport: { width, height },
    content: measureDiagram(sheetBounds, viewport),
  };

  function panZoom(delta: Point): void {
    "worklet";
    liveZoom.set(translateZoom(liveZoom.get(), delta, limits));
  }

  function commitZoom(): void {
    "worklet";
    scheduleOnRN(setCommittedZoom, liveZoom.get());
  }

  function animateZoom(zoom: Zoom): void {
    "worklet";
    liveZoom.set(withTiming({ ...zoom }, ZOOM_TIMING));
    scheduleOnRN(setCommittedZoom, zoom);
  }

  return {
    limits,
    fitTransform: fitDiagram(sheetBounds, viewport, true),
    liveZoom,
    committedZoom,
    panZoom,
    commitZoom,
    animateZoom,
  };
}
