import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { ShoppingCartSimpleIcon } from "phosphor-react-native/src/icons/ShoppingCartSimple";
import { type ComponentProps, type ReactElement, useState } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import type { RunResult } from "../runResult";
import { ShoppingListSheet } from "./ShoppingListSheet";

interface SheetsTotalProps
  extends Pick<ComponentProps<typeof Metric>, "size" | "className"> {
  result: RunResult;
}

/** The sheet count, which opens the shopping list. */
export function SheetsTotal({
  result,
  size,
  className,
}: SheetsTotalProps): ReactElement {
  const { accent } = useThemeColors();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <View className={className}>
      <Metric
        label="Sheets"
        value={formatInteger(result.figures.sheetsUsed)}
        size={size}
        accessory={
          <View className="bg-accent-3 ml-0.5 h-5 w-[22px] items-center justify-center self-center rounded-md">
            <ShoppingCartSimpleIcon
              size={13}
              weight="bold"
              color={accent[11]}
            />
          </View>
        }
      />
      <Touchable
        aria-label="Shopping list"
        onPress={() => setIsListOpen(true)}
        className="active:bg-gray-12/10 absolute -inset-1 rounded-lg"
      />
      {isListOpen && (
        <ShoppingListSheet
          result={result}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
