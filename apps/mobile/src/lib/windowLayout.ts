import { Dimensions, type ScaledSize, useWindowDimensions } from "react-native";
import { EXPANDED_MIN_WIDTH, MEDIUM_MIN_WIDTH } from "./useWindowSizeClass";

/** A phone in landscape is as wide as a tablet, but lower than this. */
const TABLET_MIN_HEIGHT = 500;
const FIGURE_COLUMN_MIN_WIDTH = 1440;
/** At the default text size. */
const REGULAR_MIN_HEIGHT = 700;

interface WindowLayout {
  /** True on a tablet or a desktop, where a project's editor is beside its Result. */
  isLarge: boolean;
  hasSidebar: boolean;
  /** True on a small phone, a phone in landscape and with large text. */
  isShort: boolean;
  isPhoneLandscape: boolean;
  /** True when Result's figures and actions have a column beside the diagram: in the widest windows and on a phone in landscape. */
  hasFigureColumn: boolean;
}

function computeWindowLayout({
  width,
  height,
  fontScale,
}: ScaledSize): WindowLayout {
  const hasSidebar = width >= EXPANDED_MIN_WIDTH;
  const isPhoneLandscape = width > height && height < TABLET_MIN_HEIGHT;
  return {
    isLarge:
      hasSidebar || (width >= MEDIUM_MIN_WIDTH && height >= TABLET_MIN_HEIGHT),
    hasSidebar,
    isShort: height / fontScale < REGULAR_MIN_HEIGHT,
    isPhoneLandscape,
    hasFigureColumn: width >= FIGURE_COLUMN_MIN_WIDTH || isPhoneLandscape,
  };
}

/** For event handlers. A component calls `useWindowLayout`, which follows a resize. */
export function getWindowLayout(): WindowLayout {
  return computeWindowLayout(Dimensions.get("window"));
}

export function useWindowLayout(): WindowLayout {
  return computeWindowLayout(useWindowDimensions());
}
