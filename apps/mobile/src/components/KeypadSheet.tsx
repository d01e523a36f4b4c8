import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { BottomSheet } from "./BottomSheet";
import { DimensionKeypad, type DimensionKeypadProps } from "./DimensionKeypad";
import { useCloseGuard } from "./useCloseGuard";

/** In a lower window, such as a phone in landscape, the keypad is beside the fields. */
const STACKED_MIN_HEIGHT = 500;
const SIDE_BY_SIDE_WIDTH = 720;

interface KeypadSheetProps extends Omit<DimensionKeypadProps, "className"> {
  title: string;
  accessory?: ReactNode;
  closeLabel?: string;
  /** When true, closing asks before it calls `onClose`. */
  hasUnsavedChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A BottomSheet with a form and its DimensionKeypad. It is open while mounted. */
export function KeypadSheet({
  title,
  accessory,
  closeLabel = "Cancel",
  hasUnsavedChanges,
  onClose,
  keypad,
  submitLabel,
  submitIcon,
  children,
}: KeypadSheetProps): ReactElement {
  const { requestClose, discardDialog } = useCloseGuard(
    hasUnsavedChanges,
    onClose,
  );
  const { width, height } = useWindowDimensions();
  const isSideBySide = height < STACKED_MIN_HEIGHT && width > height;
  const keypadProps = { keypad, submitLabel, submitIcon };

  return (
    <>
      <BottomSheet
        visible
        title={title}
        accessory={accessory}
        onClose={requestClose}
        action={{ label: closeLabel, onPress: requestClose }}
        scrollable={false}
        dialogWidth={isSideBySide ? SIDE_BY_SIDE_WIDTH : undefined}
        contentClassName={clsx("gap-0 p-0", isSideBySide && "flex-row")}
        footer={
          !isSideBySide && (
            <DimensionKeypad
              {...keypadProps}
              className="border-gray-5 border-t"
            />
          )
        }
        footerClassName="bg-gray-3 p-0"
      >
        <ScrollView
          className={isSideBySide ? "flex-1" : "grow-0"}
          contentContainerClassName="gap-2 px-4 pt-1 pb-3"
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {isSideBySide && (
          <DimensionKeypad
            {...keypadProps}
            className="w-[47%] justify-center rounded-tl-2xl"
          />
        )}
      </BottomSheet>
      {discardDialog}
    </>
  );
}
