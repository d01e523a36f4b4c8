import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { DotGrid } from "@/components/DotGrid";
import { MeasuredView, type Size } from "@/components/MeasuredView";

/** Fills its parent with a dot grid and passes its size to `children`. */
export function DrawingSurface({
  children,
}: {
  children: (size: Size) => ReactNode;
}): ReactElement {
  return (
    <MeasuredView testID="drawing-surface" className="mx-2 mt-1.5 flex-1">
      {(size) => (
        <View className="absolute inset-0">
          <View aria-hidden className="absolute inset-0">
            <DotGrid {...size} />
          </View>
          {children(size)}
        </View>
      )}
    </MeasuredView>
  );
}
