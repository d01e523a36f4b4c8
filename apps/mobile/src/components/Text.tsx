import { clsx } from "clsx";
import { createContext, type ReactElement, use } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from "react-native";
import { twMerge } from "tailwind-merge";
import { MaxFontScaleContext } from "./FontScaleLimit";

const WEIGHT_CLASSES = {
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

// `maxScale` limits the system's text scaling: large styles grow less, as the platforms' own do.
const VARIANTS = {
  readout: { className: "text-readout", weight: "bold", maxScale: 1 },
  display: { className: "text-display", weight: "bold", maxScale: 1.4 },
  title: { className: "text-title", weight: "semibold", maxScale: 1.6 },
  headline: { className: "text-headline", weight: "semibold", maxScale: 2 },
  body: { className: "text-body", weight: "regular", maxScale: 2 },
  label: { className: "text-label", weight: "regular", maxScale: 2 },
  footnote: { className: "text-footnote", weight: "regular", maxScale: 2 },
  caption: { className: "text-caption", weight: "regular", maxScale: 2 },
  overline: {
    className: "text-overline uppercase",
    weight: "medium",
    maxScale: 2,
  },
  micro: { className: "text-micro", weight: "regular", maxScale: 2 },
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

/** iOS scales the font but not the line height, so a frame that is rounded down would shrink the text to 4 points. */
const FITTED_STYLE: TextStyle = { lineHeight: undefined };

const IsNestedTextContext = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Gives all digits one width, for columns and timers. */
  tabular?: boolean;
}

/** Text in the type scale: `body` in gray-12 by default. A nested Text inherits what it does not set. */
export function Text({
  variant,
  weight,
  tabular,
  className,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const isNested = use(IsNestedTextContext);
  const maxFontScale = use(MaxFontScaleContext);
  const typeStyle =
    isNested && !variant ? undefined : VARIANTS[variant ?? "body"];
  const fontWeight = weight ?? typeStyle?.weight;
  const ownStyles = [
    tabular && TABULAR_STYLE,
    textProps.adjustsFontSizeToFit && FITTED_STYLE,
  ];

  return (
    <NativeText
      maxFontSizeMultiplier={
        typeStyle && Math.min(typeStyle.maxScale, maxFontScale)
      }
      className={clsx(
        typeStyle?.className,
        twMerge(
          !isNested && "text-gray-12 min-w-0",
          fontWeight && WEIGHT_CLASSES[fontWeight],
          className,
        ),
      )}
      // On the web NativeWind pushes the classes onto a `style` array, so a memoized one keeps old classes.
      style={
        ownStyles.some(Boolean)
          ? StyleSheet.flatten([...ownStyles, style])
          : style
      }
      {...textProps}
    >
      {typeof children === "object" ? (
        <IsNestedTextContext value={true}>{children}</IsNestedTextContext>
      ) : (
        children
      )}
    </NativeText>
  );
}
