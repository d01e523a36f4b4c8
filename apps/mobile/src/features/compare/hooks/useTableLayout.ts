import { estimateTextWidth } from "@sheetwright/core/diagram/estimateTextWidth";
import { clamp } from "es-toolkit/math/clamp";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowLayout } from "@/lib/windowLayout";

/** Rows have fixed heights, so that the labels stay level with the columns that scroll beside them. At a larger scale a phone shows only one run. */
export const MAX_FONT_SCALE = 1.3;

export const SIDE_PANEL_WIDTH = 204;

const MAX_CONTENT_WIDTH = 640;
/** The screen's gutters, the card's borders and its right padding. */
const HORIZONTAL_INSET = 38;
const LABEL_WIDTH = 76;
const MIN_COLUMN_WIDTH = 86;
const VALUE_FONT_SIZE = 15;
const VALUE_PADDING = 8;
/** The part of a further column that shows, as the cue to scroll. */
const PEEK_WIDTH = 48;
const HEADING_HEIGHT = 54;
const THUMBNAIL_HEIGHT = 140;
/** Turns the sheet on its side, which brings the figures into view. */
const SHORT_THUMBNAIL_HEIGHT = 44;
const SHEET_INDICATOR_HEIGHT = 24;
const FIGURE_HEIGHT = 52;
const LANDSCAPE_FIGURE_HEIGHT = 38;
const STATUS_HEIGHT = 58;

export interface TableLayout {
  labelWidth: number;
  columnWidth: number;
  visibleColumnCount: number;
  headingHeight: number;
  thumbnailHeight: number;
  layoutHeight: number;
  figureHeight: number;
  statusHeight: number;
}

/** Every column is wide enough for the longest of `values`. */
export function useTableLayout(
  runCount: number,
  values: readonly string[],
): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const clampedFontScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const { isShort, isPhoneLandscape } = useWindowLayout();
  const thumbnailHeight = isShort ? SHORT_THUMBNAIL_HEIGHT : THUMBNAIL_HEIGHT;
  const figureHeight = isPhoneLandscape
    ? LANDSCAPE_FIGURE_HEIGHT
    : FIGURE_HEIGHT;
  const panelWidth = isPhoneLandscape ? SIDE_PANEL_WIDTH : 0;
  const labelWidth = LABEL_WIDTH * clampedFontScale;
  const listWidth =
    Math.min(
      width - insets.left - insets.right - panelWidth,
      MAX_CONTENT_WIDTH,
    ) -
    HORIZONTAL_INSET -
    labelWidth;
  const valueWidths = values.map(
    (value) => estimateTextWidth(value, VALUE_FONT_SIZE) + VALUE_PADDING,
  );
  const minColumnWidth =
    Math.max(MIN_COLUMN_WIDTH, ...valueWidths) * clampedFontScale;
  const visibleColumnCount = Math.max(
    1,
    Math.min(runCount, Math.floor(listWidth / minColumnWidth)),
  );
  const peekWidth = runCount > visibleColumnCount ? PEEK_WIDTH : 0;

  return {
    labelWidth,
    columnWidth: Math.max(
      minColumnWidth,
      (listWidth - peekWidth) / visibleColumnCount,
    ),
    visibleColumnCount,
    headingHeight: HEADING_HEIGHT * clampedFontScale,
    thumbnailHeight,
    layoutHeight: thumbnailHeight + SHEET_INDICATOR_HEIGHT,
    figureHeight: figureHeight * clampedFontScale,
    statusHeight: STATUS_HEIGHT * clampedFontScale,
  };
}
