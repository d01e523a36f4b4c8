import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { FontScaleLimit } from "./FontScaleLimit";
import { Overlay } from "./overlay/Overlay";
import { Panel } from "./overlay/Panel";
import { Text } from "./Text";

const DIALOG_WIDTH = 320;

export interface DialogProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** The buttons, stacked below the message. */
  children: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  title,
  message,
  children,
}: DialogProps): ReactElement | null {
  if (!visible) return null;

  return (
    <Overlay onClose={onClose}>
      <Panel
        role="alertdialog"
        label={title}
        position="center"
        centeredWidth={DIALOG_WIDTH}
        onClose={onClose}
        className="bg-card"
      >
        <FontScaleLimit>
          <ScrollView
            contentContainerClassName="gap-2 p-5 pt-3"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <Text role="heading" variant="headline" className="text-center">
              {title}
            </Text>
            {message ? (
              <Text className="text-gray-11 text-center">{message}</Text>
            ) : null}
            <View className="mt-3 gap-2">{children}</View>
          </ScrollView>
        </FontScaleLimit>
      </Panel>
    </Overlay>
  );
}
