import { useEffect, useEffectEvent, useState } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { create } from "zustand";

export const ACTIONS_WIDTH = 160;
const ACTIVATION_DISTANCE = 10;
/** Leaves the left edge to the back swipe of iOS. */
const HIT_SLOP = { left: -24 };
/** A release counts from the offset that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.1;
const TIMING = { duration: 200 };

const useLatestSwipeStore = create<{ recordId: string | null }>(() => ({
  recordId: null,
}));

interface RowSwipe {
  gesture: PanGesture;
  rowStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** True from the start of a swipe until the row has closed. */
  isSwiped: boolean;
  closeRow: () => void;
}

/** Slides a row left by `ACTIONS_WIDTH`. It closes when another row is swiped, and when the list recycles it for another `recordId`. */
export function useRowSwipe(recordId: string, enabled: boolean): RowSwipe {
  const offset = useSharedValue(0);
  const [swipedRecordId, setSwipedRecordId] = useState<string | null>(null);
  const isSuperseded = useLatestSwipeStore(
    (latest) => swipedRecordId !== null && latest.recordId !== swipedRecordId,
  );
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (swipedRecordId === null || swipedRecordId === recordId) return;
    offset.set(0);
    setSwipedRecordId(null);
  }, [swipedRecordId, recordId, offset]);

  function closeRow(): void {
    "worklet";
    offset.set(
      withTiming(0, TIMING, (isFinished) => {
        "worklet";
        if (isFinished) scheduleOnRN(setSwipedRecordId, null);
      }),
    );
  }

  const closeSupersededRow = useEffectEvent(closeRow);
  useEffect(() => {
    if (isSuperseded) closeSupersededRow();
  }, [isSuperseded]);

  function startSwipe(): void {
    useLatestSwipeStore.setState({ recordId });
    setSwipedRecordId(recordId);
  }

  const gesture = Gesture.Pan()
    .withTestId(`row-swipe-${recordId}`)
    .enabled(enabled)
    .hitSlop(HIT_SLOP)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      "worklet";
      scheduleOnRN(startSwipe);
    })
    .onChange(({ changeX }) => {
      "worklet";
      offset.set(clamp(offset.get() + changeX, -ACTIONS_WIDTH, 0));
    })
    .onEnd(({ velocityX }) => {
      "worklet";
      const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
      if (projectedOffset < -ACTIONS_WIDTH / 2)
        offset.set(withTiming(-ACTIONS_WIDTH, TIMING));
      else closeRow();
    });

  return { gesture, rowStyle, isSwiped: swipedRecordId === recordId, closeRow };
}
