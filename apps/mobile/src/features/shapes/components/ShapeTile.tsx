import { RECTANGLE_SHAPE_ID } from "@sheetwright/core/records/part";
import { buildOutline } from "@sheetwright/core/shapes/buildOutline";
import { fitOutline } from "@sheetwright/core/shapes/placeOutline";
import { getSampleGeometry, type Shape } from "@sheetwright/core/shapes/shape";
import { formatOutlinePath } from "@sheetwright/core/shapes/svgPath";
import { clsx } from "clsx";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useHasFeature } from "@/features/plans/hooks/useFeature";
import { playHaptic } from "@/lib/haptics";
import { useThemeColors } from "@/lib/theme";

const ICON_FRAME = { x: 1, y: 1, w: 36, h: 28 };

interface ShapeIconProps {
  shape: Shape;
  selected: boolean;
}

function ShapeIcon({ shape, selected }: ShapeIconProps): ReactElement {
  const { accent, gray } = useThemeColors();
  const outline = fitOutline(
    buildOutline(getSampleGeometry(shape)),
    ICON_FRAME,
  );

  return (
    <Svg
      width={ICON_FRAME.w + 2 * ICON_FRAME.x}
      height={ICON_FRAME.h + 2 * ICON_FRAME.y}
    >
      <Path
        d={formatOutlinePath(outline)}
        fill={selected ? accent[4] : gray[3]}
        stroke={selected ? accent[11] : gray[11]}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface ShapeTileProps extends ShapeIconProps {
  onSelect: (shape: Shape) => void;
}

export function ShapeTile({
  shape,
  selected,
  onSelect,
}: ShapeTileProps): ReactElement {
  const { accent } = useThemeColors();
  const isLocked = !useHasFeature("shapes") && shape.id !== RECTANGLE_SHAPE_ID;

  function handlePress(): void {
    playHaptic("selection");
    onSelect(shape);
  }

  return (
    <Touchable
      role="radio"
      aria-label={shape.name}
      aria-checked={selected}
      accessibilityHint={isLocked ? "Needs Pro" : undefined}
      onPress={handlePress}
      className={clsx(
        "h-[72px] items-center justify-center gap-1.5 rounded-xl pt-0.5",
        selected
          ? "border-accent-9 bg-accent-2 border-2"
          : "border-gray-5 bg-card active:bg-gray-2 border",
      )}
    >
      <ShapeIcon shape={shape} selected={selected} />
      <Text
        variant="micro"
        weight={selected ? "semibold" : "regular"}
        numberOfLines={1}
        className={selected ? "text-accent-11" : "text-gray-11"}
      >
        {shape.shortName ?? shape.name}
      </Text>
      {isLocked && (
        <View className="absolute top-1 right-1">
          <LockSimpleIcon size={10} weight="fill" color={accent[11]} />
        </View>
      )}
    </Touchable>
  );
}
