import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Text } from "./Text";
import type { IconComponent } from "./types";
import { type Tone, useToneColors } from "./useToneColors";

/** In a shorter window, such as a phone in landscape, the drawing would push the buttons out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 480;
/** At the default text size. */
const MESSAGE_MAX_WIDTH = 280;

interface EmptyStateProps {
  illustration?: ReactNode;
  /** Shown on a disc in the color of `tone`, for states without an illustration. */
  icon?: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons, stacked with the primary one first. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  icon: Icon,
  tone = "accent",
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);
  const { height, fontScale } = useWindowDimensions();

  return (
    <ScrollView
      contentContainerClassName="grow items-center p-6"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View className="grow" />
      {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && (
        <View aria-hidden className="mb-6">
          {illustration}
          {Icon && (
            <View
              className="h-[72px] w-[72px] items-center justify-center rounded-full"
              style={{ backgroundColor }}
            >
              <Icon size={32} color={color} />
            </View>
          )}
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text
        className="text-gray-11 mt-2 text-center"
        style={{ maxWidth: MESSAGE_MAX_WIDTH * fontScale }}
      >
        {message}
      </Text>
      {children ? (
        <View className="mt-7 max-w-full min-w-[232px] gap-2.5">
          {children}
        </View>
      ) : null}
      <View className="grow-[3]" />
    </ScrollView>
  );
}
