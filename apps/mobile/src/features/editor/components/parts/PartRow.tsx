import { describeDerivedSize } from "@sheetwright/core/bands/describeSizes";
import type { PartSizes } from "@sheetwright/core/bands/partSizes";
import { hasValidSizes } from "@sheetwright/core/bands/partSizes";
import type { PartProblem } from "@sheetwright/core/checks/checkProject";
import { PART_PROBLEM_LABELS } from "@sheetwright/core/checks/describeProblems";
import {
  describePart,
  describePartOptions,
} from "@sheetwright/core/editor/describePart";
import { type Part, RECTANGLE_SHAPE_ID } from "@sheetwright/core/records/part";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { clsx } from "clsx";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { usePartHover } from "@/features/diagram/hooks/usePartHover";
import { SelectionMark } from "@/features/groups/components/selection/SelectionMark";
import { ProBadge } from "@/features/plans/components/ProBadge";
import { useThemeColors } from "@/lib/theme";
import { PartSizeText } from "./PartSizeText";

interface PartRowProps {
  part: Part;
  unit: LengthUnit;
  problem: PartProblem | undefined;
  sizes: PartSizes;
  /** When false, the size is under the name. */
  hasSizeColumn: boolean;
  /** The part's group or material, shown before its options; empty for none. */
  context: string;
  /** When defined, the row is a checkbox. */
  isSelected: boolean | undefined;
  onPress?: () => void;
  onLongPress: () => void;
}

export function PartRow({
  part,
  unit,
  problem,
  sizes,
  hasSizeColumn,
  context,
  isSelected,
  onPress,
  onLongPress,
}: PartRowProps): ReactElement {
  const colors = useThemeColors();
  const hoverProps = usePartHover(part.id);
  const status = problem
    ? PART_PROBLEM_LABELS[problem.kind]
    : [context, describePartOptions(part)].filter(Boolean).join(" · ");
  const derivedSize =
    hasValidSizes(sizes) && describeDerivedSize(sizes, part.isCutSize, unit);
  const sizeText = (
    <View className={clsx(hasSizeColumn && "items-end")}>
      <PartSizeText size={part} unit={unit} problem={problem} />
      {derivedSize ? (
        <Text variant="micro" tabular className="text-gray-10 pr-2.5">
          {derivedSize}
        </Text>
      ) : null}
    </View>
  );

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={[
        `Part ${part.code}`,
        describePart(part, unit),
        derivedSize,
        `quantity ${part.qty}`,
        status,
      ]
        .filter(Boolean)
        .join(", ")}
      onLongPress={onLongPress}
      onPress={onPress}
      {...hoverProps}
      opacityClassName="active:opacity-100"
      className={clsx(
        "web:-outline-offset-2 active:bg-gray-3 min-h-[47px] flex-row items-center gap-2.5 px-4",
        hasSizeColumn ? "py-1" : "py-2",
        !isSelected &&
          (problem ? "bg-error-surface" : "bg-card web:hover:bg-gray-3"),
        isSelected && "bg-accent-2 web:hover:bg-accent-2",
      )}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <PartGlyph part={part} hasProblem={problem !== undefined} />
      <View className="flex-1">
        <View className="flex-row gap-1.5">
          <Text weight="bold" className="min-w-3.5 shrink-0">
            {part.code}
          </Text>
          <Text
            weight={part.name ? "medium" : "regular"}
            numberOfLines={1}
            className={clsx("shrink", !part.name && "text-gray-9")}
          >
            {part.name || "Unnamed"}
          </Text>
          {part.shapeId !== RECTANGLE_SHAPE_ID && (
            <ProBadge feature="shapes" compact />
          )}
        </View>
        {!hasSizeColumn && sizeText}
        <View className="flex-row items-center gap-1">
          {problem && (
            <WarningCircleIcon size={13} weight="fill" color={colors.error} />
          )}
          <Text
            variant="caption"
            weight={problem ? "semibold" : "regular"}
            numberOfLines={1}
            className={clsx("flex-1", problem ? "text-error" : "text-gray-10")}
          >
            {status}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        {hasSizeColumn && sizeText}
        <View
          className={clsx(
            "min-h-6 min-w-9 items-center justify-center rounded-md px-1",
            problem ? "bg-card" : "bg-gray-3",
          )}
        >
          <Text variant="footnote" weight="semibold" tabular>
            ×{part.qty}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
