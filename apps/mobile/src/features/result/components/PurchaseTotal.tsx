import { ShoppingCartSimpleIcon } from "phosphor-react-native/src/icons/ShoppingCartSimple";
import { type ComponentProps, type ReactElement, useState } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";
import { Touchable } from "@/components/Touchable";
import type { RunResult } from "@/features/runs/runResult";
import { useThemeColors } from "@/lib/theme";
import { ShoppingListSheet } from "./ShoppingListSheet";

interface PurchaseTotalProps
  extends Pick<
    ComponentProps<typeof Metric>,
    "label" | "value" | "unit" | "size" | "className"
  > {
  result: RunResult;
  /** The name that screen readers announce for the button. */
  actionLabel: string;
  hasIcon?: boolean;
}

/** A total of something to buy, which opens the shopping list. */
export function PurchaseTotal({
  result,
  actionLabel,
  hasIcon,
  className,
  ...metricProps
}: PurchaseTotalProps): ReactElement {
  const { accent } = useThemeColors();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <View className={className}>
      <Metric
        {...metricProps}
        accessory={
          hasIcon && (
            <View className="bg-accent-3 ml-0.5 h-5 w-[22px] items-center justify-center self-center rounded-md">
              <ShoppingCartSimpleIcon
                size={13}
                weight="bold"
                color={accent[11]}
              />
            </View>
          )
        }
      />
      <Touchable
        aria-label={actionLabel}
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
