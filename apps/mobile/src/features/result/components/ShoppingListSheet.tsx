import { formatBand } from "@sheetwright/core/bands/formatBand";
import {
  formatMeasure,
  getBandLengthMeasure,
} from "@sheetwright/core/runs/formatFigures";
import type { BandLine, SheetLine } from "@sheetwright/core/runs/runCosts";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import {
  formatCount,
  formatMoney,
} from "@sheetwright/core/units/formatQuantities";
import { formatBandPrice } from "@sheetwright/core/units/money";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";
import type { RunResult } from "@/features/runs/runResult";

interface PurchaseRowProps {
  title: string;
  subtitle?: string;
  quantity: string;
  cost: number | null;
  currency: string;
}

function PurchaseRow({
  quantity,
  cost,
  currency,
  ...rowProps
}: PurchaseRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View accessible className="items-end gap-0.5">
          <Text weight="semibold">{quantity}</Text>
          <Text variant="caption" tabular className="text-gray-10">
            {cost === null ? "No price" : formatMoney(cost, currency)}
          </Text>
        </View>
      }
    />
  );
}

function TotalRow({ amount }: { amount: string }): ReactElement {
  return (
    <View
      accessible
      className="bg-gray-2 min-h-[52px] flex-row items-center justify-between gap-3 px-4"
    >
      <Text weight="semibold">Total</Text>
      <Text variant="headline">{amount}</Text>
    </View>
  );
}

export function ShoppingListSheet({
  result,
  onClose,
}: {
  result: RunResult;
  onClose: () => void;
}): ReactElement {
  const { project, content, figures, missingSheets } = result;
  const { currency } = content.snapshot;
  const remnantCount = content.layouts.filter(
    ({ remnantId }) => remnantId !== null,
  ).length;
  const missingLines = missingSheets?.sheetLines ?? [];

  function renderSheetLine({ sheet, count, cost }: SheetLine): ReactElement {
    const size = formatSize(sheet.lengthMm, sheet.widthMm, project.unit);
    return (
      <PurchaseRow
        key={sheet.id}
        title={formatMaterial(sheet, project.unit)}
        subtitle={
          sheet.pricePerSheet === null
            ? size
            : `${size} · ${formatMoney(sheet.pricePerSheet, currency)} each`
        }
        quantity={formatCount(count, "sheet")}
        cost={cost}
        currency={currency}
      />
    );
  }

  function renderBandLine({
    band,
    netLengthMm,
    orderLengthMm,
    cost,
  }: BandLine): ReactElement {
    const details = [
      band.overhangMm > 0 &&
        `${formatMeasure(getBandLengthMeasure(netLengthMm))} net, plus overhang`,
      band.pricePerM !== null &&
        `${formatBandPrice(band.pricePerM, currency)} a metre`,
    ];
    return (
      <PurchaseRow
        key={band.id}
        title={formatBand(band, project.unit)}
        subtitle={details.filter(Boolean).join(" · ")}
        quantity={formatMeasure(getBandLengthMeasure(orderLengthMm))}
        cost={cost}
        currency={currency}
      />
    );
  }

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Shopping list"
      contentClassName="gap-5 pt-2"
    >
      <ListSection
        title="For this layout"
        footer={
          remnantCount > 0
            ? `It uses ${formatCount(remnantCount, "remnant")} at no cost.`
            : undefined
        }
      >
        {figures.sheetLines.map(renderSheetLine)}
        {figures.bandLines.map(renderBandLine)}
        {figures.totalCost !== null && (
          <TotalRow amount={formatMoney(figures.totalCost, currency)} />
        )}
      </ListSection>
      {missingLines.length > 0 && (
        <ListSection title="More for the parts not placed">
          {missingLines.map(renderSheetLine)}
        </ListSection>
      )}
      {figures.hasMissingPrices && (
        <Banner
          title={
            figures.totalCost === null
              ? "Add prices to see the cost"
              : "The total is incomplete"
          }
          message="Enter sheet prices under Sheets and band prices under Settings or in Materials, then calculate again."
        />
      )}
    </BottomSheet>
  );
}
