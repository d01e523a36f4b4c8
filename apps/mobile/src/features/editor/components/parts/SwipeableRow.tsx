import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent } from "@/components/types";
import { useThemeColors } from "@/lib/theme";

/** Leaves the left edge to the back swipe of iOS. */
const SWIPE_HIT_SLOP = { left: -24 };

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
  children: ReactNode;
}

/** Reveals Duplicate and Delete on a swipe to the left. They are mounted only then, to keep scrolling cheap. */
export function SwipeableRow({
  recordId,
  enabled,
  onDuplicate,
  onDelete,
  children,
}: SwipeableRowProps): ReactElement {
  const colors = useThemeColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedRecordId, setSwipedRecordId] = useState<string | null>(null);
  const isSwiped = swipedRecordId === recordId;

  useEffect(() => {
    if (swipedRecordId === null || swipedRecordId === recordId) return;
    swipeableRef.current?.reset();
    setSwipedRecordId(null);
  }, [swipedRecordId, recordId]);

  function runAction(action: () => void): void {
    swipeableRef.current?.close();
    action();
  }

  function renderActions(): ReactElement {
    return (
      <View className="w-40 flex-row">
        {isSwiped && (
          <>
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
          </>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      hitSlop={SWIPE_HIT_SLOP}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedRecordId(recordId)}
      onSwipeableClose={() => setSwipedRecordId(null)}
    >
      {children}
    </Swipeable>
  );
}
