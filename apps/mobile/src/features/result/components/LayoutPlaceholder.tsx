import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { DotGrid } from "@/components/DotGrid";
import { useThemeColors } from "@/lib/theme";

const SIZE = { width: 290, height: 190 };
const SHEET = { x: 21, y: 31, width: 248, height: 128 };
const PARTS = [
  { x: 28, y: 38, width: 74, height: 62, tintIndex: 0 },
  { x: 106, y: 38, width: 74, height: 62, tintIndex: 0 },
  { x: 184, y: 38, width: 58, height: 62, tintIndex: 1 },
  { x: 28, y: 104, width: 56, height: 48, tintIndex: 2 },
  { x: 88, y: 104, width: 56, height: 48, tintIndex: 2 },
  { x: 148, y: 104, width: 80, height: 22, tintIndex: 3 },
];

/** A sheet with the dashed outlines of parts that are not placed yet. */
export function LayoutPlaceholder(): ReactElement {
  const { card, gray, partTints } = useThemeColors();

  return (
    <View>
      <DotGrid {...SIZE} />
      <View className="absolute inset-0">
        <Svg {...SIZE}>
          <Rect {...SHEET} rx={7} fill={card} stroke={gray[7]} />
          {PARTS.map(({ tintIndex, ...box }) => (
            <Rect
              key={`${box.x},${box.y}`}
              {...box}
              {...partTints[tintIndex]}
              rx={3}
              fillOpacity={0.4}
              strokeDasharray="4 3"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
