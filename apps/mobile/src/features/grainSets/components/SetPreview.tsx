import { drawSetPreview } from "@sheetwright/core/grainSets/drawSetPreview";
import type { Part } from "@sheetwright/core/records/part";
import type { GrainSet } from "@sheetwright/solver/model/grainSet";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Drawing } from "@/components/Drawing";
import { Text } from "@/components/Text";
import { useThemeColors } from "@/lib/theme";

const HEIGHT = 120;

export function SetPreview({ set }: { set: GrainSet<Part> }): ReactElement {
  const palette = useThemeColors();
  const [width, setWidth] = useState(0);

  return (
    <Card className="gap-2.5 px-4 pt-4 pb-3">
      <View
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Drawing
            primitives={drawSetPreview(
              set,
              { x: 0, y: 0, w: width, h: HEIGHT },
              palette,
            )}
            width={width}
            height={HEIGHT}
          />
        )}
      </View>
      <Text variant="caption" className="text-gray-10 text-center">
        Cut next to each other, so the grain runs on.
      </Text>
    </Card>
  );
}
