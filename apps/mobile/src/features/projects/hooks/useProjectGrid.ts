import { usePaneDimensions } from "@/lib/paneDimensions";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";
import { useWindowLayout } from "@/lib/windowLayout";

const COLUMN_COUNTS = { compact: 1, medium: 2, expanded: 3 };
const REGULAR_THUMBNAIL_SIZE = { width: 112, height: 58 };
const NARROW_THUMBNAIL_SIZE = { width: 80, height: 42 };
/** Below this window width, divided by the font scale, the row's text needs the space. */
const MIN_REGULAR_WINDOW_WIDTH = 350;
const MAX_GRID_WIDTH = 1280;
const MIN_GRID_PADDING = 16;
/** A card's margin, border and padding on both sides. */
const CARD_HORIZONTAL_INSET = 50;

interface ProjectGrid {
  columnCount: number;
  /** True when a project is a card with its thumbnail on top, instead of a row. */
  hasCards: boolean;
  horizontalPadding: number;
  thumbnailSize: { width: number; height: number };
}

export function useProjectGrid(): ProjectGrid {
  const { width, fontScale } = usePaneDimensions();
  const { isLarge } = useWindowLayout();
  const columnCount = COLUMN_COUNTS[useWindowSizeClass()];

  if (!isLarge) {
    const isNarrow = width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
    return {
      columnCount,
      hasCards: false,
      horizontalPadding: 0,
      thumbnailSize: isNarrow ? NARROW_THUMBNAIL_SIZE : REGULAR_THUMBNAIL_SIZE,
    };
  }

  const gridWidth = Math.min(width - 2 * MIN_GRID_PADDING, MAX_GRID_WIDTH);
  const thumbnailWidth =
    Math.floor(gridWidth / columnCount) - CARD_HORIZONTAL_INSET;
  return {
    columnCount,
    hasCards: true,
    horizontalPadding: (width - gridWidth) / 2,
    thumbnailSize: { width: thumbnailWidth, height: thumbnailWidth / 2 },
  };
}
