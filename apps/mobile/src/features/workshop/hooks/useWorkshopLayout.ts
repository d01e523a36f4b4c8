import { useWindowDimensions } from "react-native";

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
};

export function useWorkshopLayout(): WorkshopLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  if (Math.min(width, height) >= TABLET_MIN_SIDE)
    return { ...SIZES.large, isLandscape };
  return {
    ...(height < REGULAR_MIN_HEIGHT ? SIZES.small : SIZES.regular),
    isLandscape,
  };
}
