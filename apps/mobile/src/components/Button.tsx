import type { Palette } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import { ActivityIndicator, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";
import { CompactPill } from "./CompactPill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { IconComponent } from "./types";

interface VariantStyle {
  /** Null for a button without a pill. */
  pillClassName: string | null;
  getColor: (colors: Palette) => string;
}

const VARIANTS = {
  primary: {
    pillClassName: "bg-accent-9",
    getColor: (colors) => colors.accentContrast,
  },
  secondary: {
    pillClassName: "border border-gray-6 bg-card",
    getColor: (colors) => colors.gray[12],
  },
  soft: {
    pillClassName: "bg-accent-3",
    getColor: (colors) => colors.accent[11],
  },
  destructive: { pillClassName: "bg-error", getColor: (colors) => colors.card },
  text: { pillClassName: null, getColor: (colors) => colors.accent[11] },
  destructiveText: { pillClassName: null, getColor: (colors) => colors.error },
} satisfies Record<string, VariantStyle>;

const SIZES = {
  regular: {
    className: "min-h-[52px] gap-2 px-5",
    textVariant: "body",
    iconSize: 18,
  },
  compact: {
    className: "min-h-11 gap-1.5 px-3.5",
    textVariant: "footnote",
    iconSize: 15,
  },
} as const;

interface ButtonProps extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  iconPosition?: "start" | "end";
  iconWeight?: "bold" | "fill";
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
  radiusClassName?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: Icon,
  iconPosition = "start",
  iconWeight = "bold",
  loading = false,
  radiusClassName = "rounded-full",
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { pillClassName, getColor } = VARIANTS[variant];
  const sizeStyle = SIZES[size];
  const color = disabled ? colors.gray[9] : getColor(colors);
  const fillClassName = pillClassName && disabled ? "bg-gray-3" : pillClassName;
  const isCompact = size === "compact";

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      opacityClassName={fillClassName ? undefined : "active:opacity-60"}
      className={twMerge(
        "web:hover:opacity-90 items-center justify-center py-1",
        radiusClassName,
        iconPosition === "start" ? "flex-row" : "flex-row-reverse",
        sizeStyle.className,
        fillClassName && (isCompact ? "-my-1 py-2" : fillClassName),
        !fillClassName && "min-h-11 min-w-11 px-2",
        className,
      )}
      {...pressableProps}
    >
      {fillClassName && isCompact ? (
        <CompactPill className={twMerge(fillClassName, radiusClassName)} />
      ) : null}
      {loading && <ActivityIndicator color={color} />}
      {Icon && !loading && (
        <Icon size={sizeStyle.iconSize} weight={iconWeight} color={color} />
      )}
      <Text
        variant={sizeStyle.textVariant}
        weight="semibold"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
