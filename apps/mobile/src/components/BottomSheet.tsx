import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";
import { Button } from "./Button";
import { Overlay } from "./overlay/Overlay";
import { Panel } from "./overlay/Panel";
import { Text } from "./Text";
import type { LabeledAction } from "./types";

const DEFAULT_DIALOG_WIDTH = 480;

interface BottomSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Shown after the title, such as a Badge. */
  accessory?: ReactNode;
  /** The text button at the end of the title row. The default is "Done", which calls `onClose`. */
  action?: LabeledAction;
  /** Pass false when `children` contain their own list. */
  scrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Overrides the body's padding and gap. */
  contentClassName?: string;
  /** Stays visible below the body. */
  footer?: ReactNode;
  /** Overrides the footer's padding. A background extends under the home indicator. */
  footerClassName?: string;
  /** The width in windows where the sheet is a dialog. */
  dialogWidth?: number;
  children: ReactNode;
}

/** A sheet on phones and a centered dialog in wider windows. */
export function BottomSheet({
  visible,
  onClose,
  title,
  accessory,
  action = { label: "Done", onPress: onClose },
  scrollable = true,
  scrollViewRef,
  contentClassName,
  footer,
  footerClassName,
  dialogWidth = DEFAULT_DIALOG_WIDTH,
  children,
}: BottomSheetProps): ReactElement | null {
  const isCompact = useWindowSizeClass() === "compact";
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const header = (
    <View className="min-h-10 flex-row items-center gap-2 pr-2 pl-4">
      <View className="flex-1 flex-row items-center gap-2 py-1.5">
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          numberOfLines={2}
          className="max-w-full shrink-0"
        >
          {title}
        </Text>
        <View className="shrink">{accessory}</View>
      </View>
      <Button variant="text" className="-my-0.5" {...action} />
    </View>
  );
  const bodyClassName = twMerge("gap-2 px-4 pt-1 pb-3", contentClassName);

  return (
    <Overlay onClose={onClose}>
      <Panel
        role="dialog"
        label={title}
        position={isCompact ? "bottom" : "center"}
        centeredWidth={dialogWidth}
        header={header}
        onClose={onClose}
        className="bg-background"
      >
        {scrollable ? (
          <ScrollView
            ref={scrollViewRef}
            className="grow-0"
            contentContainerClassName={bodyClassName}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={twMerge("shrink", bodyClassName)}>{children}</View>
        )}
        <View
          className={footer ? twMerge("px-4 pb-3", footerClassName) : undefined}
        >
          {footer}
          {isCompact && <View style={{ height: insets.bottom }} />}
        </View>
      </Panel>
    </Overlay>
  );
}
