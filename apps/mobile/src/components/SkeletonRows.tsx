import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

const SHOW_DELAY_MS = 300;

interface SkeletonRowsProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Placeholder rows for a loading list. They appear after a delay, so that a fast load does not flash. */
export function SkeletonRows({
  rowCount = 5,
  rowHeight = 64,
}: SkeletonRowsProps): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  const rowKeys = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      {rowKeys.map((key) => (
        <View
          key={key}
          className="flex-row items-center gap-3.5 px-4 py-3"
          style={{ height: rowHeight }}
        >
          <View
            className="bg-gray-3 h-full rounded-lg"
            style={{ width: rowHeight }}
          />
          <View className="flex-1 gap-2">
            <View className="bg-gray-3 h-3.5 w-3/5 rounded-full" />
            <View className="bg-gray-3 h-2.5 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
