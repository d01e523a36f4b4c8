import {
  formatMeasure,
  getCutLengthMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { ShoppingCartSimpleIcon } from "phosphor-react-native/src/icons/ShoppingCartSimple";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import type { RunResult } from "../runResult";
import { ShoppingListSheet } from "./ShoppingListSheet";

/** The row of actions under the totals. */
export function ResultActions({ result }: { result: RunResult }): ReactElement {
  const { project, figures } = result;
  const [isShoppingListOpen, setIsShoppingListOpen] = useState(false);
  const cutLength = formatMeasure(
    getCutLengthMeasure(figures.cutLengthMm, project.unit),
  );

  return (
    <View className="border-gray-4 flex-row items-center gap-2 border-t pt-3">
      <View accessible className="flex-1">
        <Text variant="footnote" weight="semibold">
          {formatCount(figures.partCount, "part")}
        </Text>
        <Text
          variant="caption"
          className="text-gray-10"
        >{`${formatCount(figures.cutCount, "cut")} · ${cutLength}`}</Text>
      </View>
      <Button
        label="Shopping list"
        icon={ShoppingCartSimpleIcon}
        onPress={() => setIsShoppingListOpen(true)}
        className="max-w-[70%]"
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
