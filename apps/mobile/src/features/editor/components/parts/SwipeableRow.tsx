import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent } from "@/components/types";
import { useThemeColors } from "@/lib/theme";
import { ACTIONS_WIDTH, useRowSwipe } from "../../hooks/useRowSwipe";

interface SwipeActionProps {
  label: string;
  icon: IconComponent;
  backgroundColor: string;
  onPress: () => void;
}

function SwipeAction({
  label,
  icon: Icon,
  backgroundColor,
  onPress,
}: SwipeActionProps): ReactElement {
  const { card } = useThemeColors();

  return (
    <Touchable
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5"
      style={{ backgroundColor }}
    >
      <Icon size={18} weight="bold" color={card} />
      <Text
        variant="micro"
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        className="text-card"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface SwipeableRowProps {
  /** Identifies the content, which changes when the list recycles the row. */
  recordId: string;
  enabled: boolean;
  onDuplicate: () => void;
  onDelete: () => void;
  /** The row must ignore a press while `isSwiped`: a browser ends a mouse drag with a click. */
  children: (isSwiped: boolean) => ReactNode;
}

/**
 * Reveals Duplicate and Delete on a swipe to the left, and mounts them only then.
 * Gesture Handler's Swipeable would double the cost of a row with its six animated views.
 */
export function SwipeableRow({
  recordId,
  enabled,
  onDuplicate,
  onDelete,
  children,
}: SwipeableRowProps): ReactElement {
  const colors = useThemeColors();
  const { gesture, rowStyle, isSwiped, closeRow } = useRowSwipe(
    recordId,
    enabled,
  );

  function runAction(action: () => void): void {
    closeRow();
    action();
  }

  return (
    <View className="overflow-hidden">
      {isSwiped && (
        <View
          className="absolute inset-y-0 right-0 flex-row"
          style={{ width: ACTIONS_WIDTH }}
        >
          <SwipeAction
            label="Duplicate"
            icon={CopyIcon}
            backgroundColor={colors.gray[11]}
            onPress={() => runAction(onDuplicate)}
          />
          <SwipeAction
            label="Delete"
            icon={TrashIcon}
            backgroundColor={colors.error}
            onPress={() => runAction(onDelete)}
          />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {children(isSwiped)}
          {isSwiped && (
            <Touchable
              aria-label="Hide actions"
              onPress={closeRow}
              className="absolute inset-0"
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
