import { describeThicknessAndKerf } from "@sheetwright/core/runs/describeStock";
import {
  getCutLengthMeasure,
  getYieldMeasure,
} from "@sheetwright/core/runs/formatFigures";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { computeSheetFigures } from "@sheetwright/core/runs/runFigures";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import { formatMaterialName } from "@sheetwright/core/units/formatMaterial";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { RecycleIcon } from "phosphor-react-native/src/icons/Recycle";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { DeferredMount } from "@/components/DeferredMount";
import { Text } from "@/components/Text";
import type { FigureFormat } from "@/features/diagram/arrangeSheetView";
import { FigureGrid } from "@/features/diagram/components/FigureGrid";
import { DiagramLegend } from "./DiagramLegend";

const MATERIAL_LINE_COUNTS = { row: 1, column: 3, table: 2, shortTable: 1 };

interface SheetFiguresProps {
  layout: ResolvedLayout;
  unit: LengthUnit;
  format: FigureFormat;
  remnantLocation?: string;
  onOpenPartList: () => void;
  onOpenOffcutList: () => void;
}

function StockHeading({
  layout,
  unit,
  format,
  remnantLocation,
}: SheetFiguresProps): ReactElement {
  const isBeside = format !== "row";

  return (
    <View className={isBeside ? "w-full" : "min-w-[32%] flex-1"}>
      <Text
        variant="footnote"
        weight="semibold"
        numberOfLines={MATERIAL_LINE_COUNTS[format]}
      >
        {formatMaterialName(layout.stock)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        <Text
          variant="caption"
          numberOfLines={3}
          className="text-gray-10 max-w-full"
        >
          {[describeThicknessAndKerf(layout.stock, unit), remnantLocation]
            .filter(Boolean)
            .join(isBeside ? "\n" : " · ")}
        </Text>
        {layout.isReplaced && <Badge tone="warning" label="Don’t cut" />}
        {layout.remnantId !== null && !layout.isJobOffcut && (
          <Badge
            tone="success"
            icon={RecycleIcon}
            label={getShortCode(layout.remnantId)}
          />
        )}
        {layout.count > 1 && !layout.isReplaced && (
          <Badge
            tone="accent"
            icon={StackIcon}
            label={`Cut ×${formatInteger(layout.count)}`}
          />
        )}
      </View>
    </View>
  );
}

/** The material, the figures and the legend of one physical sheet. */
export function SheetFigures(props: SheetFiguresProps): ReactElement {
  const { layout, unit, format, onOpenPartList, onOpenOffcutList } = props;
  const isBeside = format !== "row";
  const figures = useMemo(() => computeSheetFigures(layout), [layout]);
  const buttonProps = {
    variant: "secondary",
    size: "compact",
    className: isBeside ? "px-1" : "px-2.5",
  } as const;
  const buttons = (
    <View className={isBeside ? "flex-col gap-2" : "flex-row gap-1.5"}>
      {figures.reusableOffcutCount > 0 && (
        <Button
          {...buttonProps}
          label="Keep offcuts"
          onPress={onOpenOffcutList}
        />
      )}
      <Button {...buttonProps} label="Part list" onPress={onOpenPartList} />
    </View>
  );

  return (
    <>
      <View className={format === "shortTable" ? "gap-2" : "gap-3"}>
        <View
          className={
            isBeside ? "flex-col" : "flex-row flex-wrap items-center gap-2"
          }
        >
          <StockHeading {...props} />
          {!isBeside && buttons}
        </View>
        <FigureGrid
          format={format}
          valuesByLabel={{
            "Sheet yield": getYieldMeasure(figures.yieldPct),
            Parts: figures.partCount,
            Cuts: figures.cutCount,
            "Cut length": getCutLengthMeasure(figures.cutLengthMm, unit),
            "Usable offcuts": figures.reusableOffcutCount,
          }}
        />
        {isBeside && buttons}
      </View>
      {format !== "shortTable" && (
        <DeferredMount>
          <DiagramLegend layout={layout} unit={unit} isBeside={isBeside} />
        </DeferredMount>
      )}
    </>
  );
}
