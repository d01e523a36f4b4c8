import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactElement, type Ref, useDeferredValue } from "react";

const DRAW_DISTANCE = 250;
/** A row that is inserted at the top must come into view, not hide above it. */
const SCROLL_ANCHORING = { disabled: true };

/** A FlashList whose first frame renders only the visible rows. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      drawDistance={drawDistance}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}
