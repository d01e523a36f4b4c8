import { getDiagramColors } from "@sheetwright/core/diagram/diagramColors";
import { drawHatchedBox } from "@sheetwright/core/diagram/layers/hatching";
import { listPlacedSets } from "@sheetwright/core/grainSets/placedSets";
import { describeTrim } from "@sheetwright/core/runs/describeStock";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { getBandedEdges } from "@sheetwright/core/shapes/edgeLengths";
import { getPartTint } from "@sheetwright/core/theme/palette";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Drawing } from "@/components/Drawing";
import { Text } from "@/components/Text";
import { useThemeColors } from "@/lib/theme";

const HATCHED_BOX = { x: 0, y: 0, w: 16, h: 10 };

function LegendEntry({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="w-[18px]">{children}</View>
      <Text variant="micro" className="text-gray-10 shrink">
        {label}
      </Text>
    </View>
  );
}

interface DiagramLegendProps {
  layout: ResolvedLayout;
  unit: LengthUnit;
  isBeside: boolean;
}

/** Explains the marks that `layout`'s diagram contains. */
export function DiagramLegend({
  layout,
  unit,
  isBeside,
}: DiagramLegendProps): ReactElement {
  const palette = useThemeColors();
  const colors = getDiagramColors(palette);
  const tint = getPartTint(palette, 0);
  const trimLabel = describeTrim(layout.stock, unit);
  const hasBand = layout.placedParts.some(
    ({ part }) => getBandedEdges(part.bandEdges).length > 0,
  );

  return (
    <View
      aria-hidden
      className={isBeside ? "gap-1.5" : "flex-row flex-wrap gap-x-3 gap-y-1.5"}
    >
      <LegendEntry label="Cut">
        <View className="h-px" style={{ backgroundColor: colors.cut }} />
      </LegendEntry>
      {hasBand && (
        <LegendEntry label="Edge band">
          <View
            className="h-3 rounded-t-sm border-b-2"
            style={{ backgroundColor: tint.fill, borderColor: tint.stroke }}
          />
        </LegendEntry>
      )}
      {listPlacedSets(layout).length > 0 && (
        <LegendEntry label="Grain set">
          <View className="border-gray-12 h-3 items-end rounded-sm border">
            <View className="bg-gray-12 h-1.5 w-1.5" />
          </View>
        </LegendEntry>
      )}
      <LegendEntry label="Offcut">
        <View className="border-gray-7 bg-card overflow-hidden rounded-sm border">
          <Drawing
            primitives={[drawHatchedBox(HATCHED_BOX, palette)]}
            width={HATCHED_BOX.w}
            height={HATCHED_BOX.h}
          />
        </View>
      </LegendEntry>
      {trimLabel && (
        <LegendEntry label={trimLabel}>
          <View
            className="h-1 rounded-sm"
            style={{ backgroundColor: colors.trim }}
          />
        </LegendEntry>
      )}
    </View>
  );
}
