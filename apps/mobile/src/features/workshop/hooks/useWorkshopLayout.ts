import { useWindowDimensions } from "react-native";

/** The facts are large already, and at a greater scale an inch size would break inside its fraction. */
export const FACT_MAX_FONT_SCALE = 1.25;

const TABLET_MIN_SIDE = 700;
const REGULAR_MIN_HEIGHT = 720;

const SIZES = {
  small: { size: "small", readoutFontSize: 64, buttonHeight: 72 },
  regular: { size: "regular", readoutFontSize: 96, buttonHeight: 96 },
  large: { size: "large", readoutFontSize: 144, buttonHeight: 128 },
} as const;

type WorkshopLayout = (typeof SIZES)[keyof typeof SIZES] & {
  /** The controls are beside the diagram instead of below it. */
  isLandscape: boolean;
  factFontScale: number;
};

export function useWorkshopLayout(): WorkshopLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const phoneSize = height < REGULAR_MIN_HEIGHT ? SIZES.small : SIZES.regular;
  return {
    ...(Math.min(width, height) >= TABLET_MIN_SIDE ? SIZES.large : phoneSize),
    isLandscape: width > height,
    factFontScale: Math.min(fontScale, FACT_MAX_FONT_SCALE),
  };
}
