import {
  getCutLengthMeasure,
  getYieldMeasure,
} from "@sheetwright/core/runs/formatFigures";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { clsx } from "clsx";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import type { FigureFormat } from "@/features/diagram/arrangeSheetView";
import { FigureGrid } from "@/features/diagram/components/FigureGrid";
import type { Improvement, Preview } from "../calculationState";

const MAX_HISTORY_LENGTH = 3;

function ImprovementHistory({
  improvements,
  hasDivider,
}: {
  improvements: Improvement[];
  hasDivider: boolean;
}): ReactElement {
  return (
    <View
      role="list"
      aria-label="Improvements"
      className={clsx(
        "border-gray-5 flex-row flex-wrap gap-x-3 gap-y-2",
        hasDivider && "border-t pt-3",
      )}
    >
      {improvements
        .slice(0, MAX_HISTORY_LENGTH)
        .map(({ elapsedMs, description }, index) => (
          <View
            key={elapsedMs}
            accessible
            role="listitem"
            className="max-w-full min-w-20"
          >
            <Text
              variant="micro"
              className="text-gray-10"
            >{`At ${(Math.ceil(elapsedMs / 100) / 10).toFixed(1)} s`}</Text>
            <Text
              variant="footnote"
              weight={index === 0 ? "semibold" : "regular"}
              className={index === 0 ? "text-success" : "text-gray-10"}
            >
              {description}
            </Text>
          </View>
        ))}
    </View>
  );
}

interface PreviewFiguresProps {
  preview: Preview;
  iterationCount: number;
  unit: LengthUnit;
  format: FigureFormat;
}

export function PreviewFigures({
  preview: { figures, improvements },
  iterationCount,
  unit,
  format,
}: PreviewFiguresProps): ReactElement {
  return (
    <>
      <View className="gap-3">
        <Badge
          tone="accent"
          icon={LightningIcon}
          iconWeight="fill"
          label="Best so far"
        />
        <FigureGrid
          format={format}
          valuesByLabel={{
            "Total yield": getYieldMeasure(figures.yieldPct),
            Sheets: figures.sheetsUsed,
            "Cut length": getCutLengthMeasure(figures.cutLengthMm, unit),
            "Layouts tried": iterationCount,
          }}
        />
      </View>
      <ImprovementHistory
        improvements={improvements}
        hasDivider={format !== "row"}
      />
    </>
  );
}
