import type { PartProblem } from "@sheetwright/core/checks/checkProject";
import type { PartSize } from "@sheetwright/core/shapes/shape";
import {
  formatLength,
  formatLengthValue,
} from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

interface PartSizeTextProps {
  size: PartSize;
  unit: LengthUnit;
  problem: PartProblem | undefined;
}

/** Length × width, with a side that is too large in red. The width's column aligns rows on the ×. */
export function PartSizeText({
  size,
  unit,
  problem,
}: PartSizeTextProps): ReactElement {
  const formatSide = unit === "in" ? formatLength : formatLengthValue;
  const fitProblem = problem?.kind === "doesNotFit" ? problem : undefined;
  const variant = unit === "in" ? "label" : "body";

  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <Text
        variant={variant}
        weight="medium"
        tabular
        className={clsx(fitProblem?.excessLengthMm && "text-error")}
      >
        {formatSide(size.lengthMm, unit)}
      </Text>
      <Text variant={variant} className="text-gray-9">
        ×
      </Text>
      <View className={unit === "in" ? "min-w-[66px]" : "min-w-[38px]"}>
        <Text
          variant={variant}
          weight="medium"
          tabular
          className={clsx(fitProblem?.excessWidthMm && "text-error")}
        >
          {formatSide(size.widthMm, unit)}
        </Text>
      </View>
    </View>
  );
}
