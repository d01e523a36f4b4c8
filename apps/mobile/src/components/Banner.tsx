import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Button } from "./Button";
import { Text } from "./Text";
import type { IconComponent, LabeledAction } from "./types";
import { type Tone, useToneColors } from "./useToneColors";

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: InfoIcon,
  accent: InfoIcon,
  info: InfoIcon,
  success: SealCheckIcon,
  warning: WarningIcon,
  error: WarningCircleIcon,
};

/** In a narrower window, at the default text size, the action is below the text. */
const INLINE_ACTION_MIN_WIDTH = 300;
/** A label up to this length fits beside the text in every window. */
const SHORT_LABEL_LENGTH = 4;

interface BannerProps {
  tone?: Tone;
  title: string;
  message?: string;
  icon?: IconComponent;
  /** A compact button. */
  action?: LabeledAction;
  className?: string;
  /** Shown below the message, at the banner's full width. */
  children?: ReactNode;
}

export function Banner({
  tone = "info",
  title,
  message,
  icon: Icon = TONE_ICONS[tone],
  action,
  className,
  children,
}: BannerProps): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);
  const { width, fontScale } = useWindowDimensions();
  const isActionInline =
    width / fontScale >= INLINE_ACTION_MIN_WIDTH ||
    (action?.label.length ?? 0) <= SHORT_LABEL_LENGTH;
  const actionButton = action && (
    <Button
      variant="secondary"
      size="compact"
      className={isActionInline ? "max-w-[45%]" : "max-w-full"}
      {...action}
    />
  );

  return (
    <View
      className={twMerge("gap-3 rounded-2xl px-3.5 py-3", className)}
      style={{ backgroundColor }}
    >
      <View className="flex-row items-center gap-3">
        <Icon size={22} weight="fill" color={color} />
        <View
          accessible
          role={tone === "error" ? "alert" : "status"}
          aria-live="polite"
          className="flex-1"
        >
          <Text variant="label" weight="semibold" style={{ color }}>
            {title}
          </Text>
          {message ? (
            <Text variant="footnote" className="text-gray-11">
              {message}
            </Text>
          ) : null}
        </View>
        {isActionInline && actionButton}
      </View>
      {!isActionInline && actionButton}
      {children}
    </View>
  );
}
