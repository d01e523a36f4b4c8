import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { DotGrid } from "@/components/DotGrid";
import type { Size } from "@/features/diagram/zoom";

/** Fills its parent with a dot grid and passes its size to `children`. */
export function DrawingSurface({
  children,
}: {
  children: (size: Size) => ReactNode;
}): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      testID="drawing-surface"
      className="mx-2 mt-1.5 flex-1"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // The website reports an empty layout for a screen that another one covers.
        if (width > 0) setSize({ width, height });
      }}
    >
      {size && (
        <View className="absolute inset-0">
          <View aria-hidden className="absolute inset-0">
            <DotGrid {...size} />
          </View>
          {children(size)}
        </View>
      )}
    </View>
  );
}
