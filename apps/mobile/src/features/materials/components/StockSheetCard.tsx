import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import { getAreaPrice } from "@sheetwright/core/materials/library";
import {
  formatLength,
  formatLengthValue,
  formatSize,
} from "@sheetwright/core/units/formatLength";
import { formatMaterialName } from "@sheetwright/core/units/formatMaterial";
import {
  formatInteger,
  formatMoney,
} from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { chunk } from "es-toolkit/array/chunk";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Metric } from "@/components/Metric";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { useThemeColors } from "@/lib/theme";
import { useCurrency } from "@/records/useCurrency";
import { GRAIN_TEXTS } from "../grainOptions";
import { SheetDrawing } from "./SheetDrawing";

/** In a narrower window, at the default text size, the metrics take two columns. */
const THREE_COLUMN_MIN_WIDTH = 340;
const FIRST_CELL_CLASS = "flex-1 py-2 pr-1 pl-4";
const CELL_CLASS = "border-gray-4 flex-1 border-l py-2 pr-1 pl-3";

interface StockSheetCardProps {
  /** A library material has no quantity. */
  subject?: "sheet" | "material";
  sheet: SheetDraft;
  unit: LengthUnit;
  /** The line below the size. */
  caption?: string;
  onPress: () => void;
}

function getLengthMetric(
  lengthMm: number | null,
  unit: LengthUnit,
): { value: string; unit?: string } {
  return lengthMm === null
    ? { value: "Not set" }
    : { value: formatLengthValue(lengthMm, unit), unit };
}

function getTrimMetric(
  { trimMm, edgeTrimsMm }: SheetDraft,
  unit: LengthUnit,
): { value: string; unit?: string } {
  if (!edgeTrimsMm) return getLengthMetric(trimMm, unit);
  const trimsMm = Object.values(edgeTrimsMm);
  const rangeMm = [Math.min(...trimsMm), Math.max(...trimsMm)];
  return {
    value: rangeMm.map((limitMm) => formatLengthValue(limitMm, unit)).join("–"),
    unit,
  };
}

function formatPrice(price: number | null, currency: string): string {
  return price === null ? "Not set" : formatMoney(price, currency);
}

function getQtyMetric({ qty }: SheetDraft): { label: string; value: string } {
  return {
    label: "Quantity",
    value: qty === null ? "Unlimited" : formatInteger(qty),
  };
}

function getAreaPriceMetric(
  sheet: SheetDraft,
  unit: LengthUnit,
  currency: string,
): { label: string; value: string } {
  return {
    label: unit === "in" ? "Per ft²" : "Per m²",
    value: formatPrice(getAreaPrice(sheet, unit), currency),
  };
}

export function StockSheetCard({
  subject = "sheet",
  sheet,
  unit,
  caption,
  onPress,
}: StockSheetCardProps): ReactElement {
  const { gray } = useThemeColors();
  const currency = useCurrency();
  const { width, fontScale } = usePaneDimensions();
  const columnCount = width / fontScale < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
  const metricRows = chunk(
    [
      { label: "Thickness", ...getLengthMetric(sheet.thicknessMm, unit) },
      { label: "Blade kerf", ...getLengthMetric(sheet.kerfMm, unit) },
      { label: "Edge trim", ...getTrimMetric(sheet, unit) },
      { label: "Grain", value: GRAIN_TEXTS[sheet.grain].label },
      subject === "sheet"
        ? getQtyMetric(sheet)
        : getAreaPriceMetric(sheet, unit, currency),
      {
        label: "Price each",
        value: formatPrice(sheet.pricePerSheet, currency),
      },
    ],
    columnCount,
  );

  return (
    <Touchable
      accessibilityHint={`Edits the ${subject}`}
      onPress={onPress}
      className="rounded-2xl"
    >
      <Card>
        <View className="flex-row items-center gap-3.5 p-4">
          <SheetDrawing sheet={sheet} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {formatMaterialName(sheet)}
            </Text>
            <Text variant="label" className="text-gray-11">
              {formatSize(sheet.lengthMm, sheet.widthMm, unit)}
            </Text>
            {sheet.minBreakOffMm > 0 && (
              <Text variant="caption" className="text-gray-10">
                {formatLength(sheet.minBreakOffMm, unit)} break-off width
              </Text>
            )}
            {sheet.allowanceMm > 0 && (
              <Text variant="caption" className="text-gray-10">
                {formatLength(sheet.allowanceMm, unit)} allowance per edge
              </Text>
            )}
            {caption ? (
              <Text variant="caption" className="text-gray-10">
                {caption}
              </Text>
            ) : null}
          </View>
          <CaretRightIcon size={14} weight="bold" color={gray[10]} />
        </View>
        {metricRows.map((metrics) => (
          <View
            key={metrics[0].label}
            className="border-gray-4 flex-row border-t"
          >
            {metrics.map((metric, index) => (
              <Metric
                key={metric.label}
                size="compact"
                className={index === 0 ? FIRST_CELL_CLASS : CELL_CLASS}
                {...metric}
              />
            ))}
          </View>
        ))}
      </Card>
    </Touchable>
  );
}
