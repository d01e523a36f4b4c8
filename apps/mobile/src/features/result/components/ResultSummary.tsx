import {
  formatMeasure,
  getAreaMeasure,
  getBandLengthMeasure,
  getCutLengthMeasure,
  getYieldMeasure,
} from "@sheetwright/core/runs/formatFigures";
import type { RunFigures } from "@sheetwright/core/runs/runFigures";
import {
  formatCount,
  formatInteger,
  formatMoney,
} from "@sheetwright/core/units/formatQuantities";
import { ShoppingCartSimpleIcon } from "phosphor-react-native/src/icons/ShoppingCartSimple";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Metric } from "@/components/Metric";
import { Text } from "@/components/Text";
import type { RunResult } from "../runResult";
import { RunStatusNotice } from "./RunStatusNotice";
import { ShoppingListSheet } from "./ShoppingListSheet";
import { UnplacedPartsNotice } from "./UnplacedPartsNotice";

function getCostLabel({ totalCost, hasMissingPrices }: RunFigures): string {
  return totalCost !== null && hasMissingPrices ? "Partial cost" : "Cost";
}

function RunTotals({
  result: { project, content, figures },
}: {
  result: RunResult;
}): ReactElement {
  const { totalCost } = figures;

  return (
    <View
      role="group"
      aria-label="Totals"
      className="flex-row flex-wrap justify-between gap-2 pt-1"
    >
      <Metric label="Sheets" value={formatInteger(figures.sheetsUsed)} />
      <Metric label="Total yield" {...getYieldMeasure(figures.yieldPct)} />
      <Metric
        label="Waste"
        {...getAreaMeasure(figures.wasteAreaMm2, project.unit)}
      />
      <Metric label="Band" {...getBandLengthMeasure(figures.bandLengthMm)} />
      <Metric
        label={getCostLabel(figures)}
        value={
          totalCost === null
            ? "No prices"
            : formatMoney(totalCost, content.snapshot.currency)
        }
      />
    </View>
  );
}

function RunActions({ result }: { result: RunResult }): ReactElement {
  const { project, figures } = result;
  const [isShoppingListOpen, setIsShoppingListOpen] = useState(false);
  const cutLength = formatMeasure(
    getCutLengthMeasure(figures.cutLengthMm, project.unit),
  );

  return (
    <View className="border-gray-4 flex-row flex-wrap items-center justify-between gap-2 border-t pt-3">
      <View accessible>
        <Text
          variant="footnote"
          weight="semibold"
        >{`${formatCount(figures.partCount, "part")} placed`}</Text>
        <Text
          variant="caption"
          className="text-gray-10"
        >{`${formatCount(figures.cutCount, "cut")} · ${cutLength}`}</Text>
      </View>
      <Button
        label="Shopping list"
        icon={ShoppingCartSimpleIcon}
        onPress={() => setIsShoppingListOpen(true)}
      />
      {isShoppingListOpen && (
        <ShoppingListSheet
          result={result}
          onClose={() => setIsShoppingListOpen(false)}
        />
      )}
    </View>
  );
}

/** The whole job: its totals, its notices and the row of actions. */
export function ResultSummary({ result }: { result: RunResult }): ReactElement {
  return (
    <>
      <View className="gap-2">
        <RunTotals result={result} />
        {result.figures.unplacedCount > 0 && (
          <UnplacedPartsNotice result={result} />
        )}
        <RunStatusNotice result={result} />
      </View>
      <RunActions result={result} />
    </>
  );
}
