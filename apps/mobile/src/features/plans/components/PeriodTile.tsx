import { getYearlySavingPct } from "@sheetwright/core/plans/prices";
import type { ProductId } from "@sheetwright/core/plans/products";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getCurrentOption, type PlanOptionsProps } from "../planOptions";
import { usePlan } from "../plansContext";
import { ProductPrice } from "./ProductPrice";

interface PeriodTileProps extends PlanOptionsProps {
  productId: ProductId;
  label: string;
}

export function PeriodTile({
  productId,
  label,
  products,
  selectedOption,
  onSelect,
}: PeriodTileProps): ReactElement {
  const isCurrent = getCurrentOption(usePlan()) === productId;
  const isSelected = selectedOption === productId;
  const savingPct =
    productId === "pro_yearly" ? getYearlySavingPct(products.data ?? []) : 0;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(productId)}
      className={clsx(
        "flex-1 items-center rounded-xl",
        isSelected
          ? "border-accent-9 bg-accent-2 border-2 px-0.5 py-3.5"
          : "border-gray-5 active:bg-gray-2 border px-[3px] py-[15px]",
      )}
    >
      <Text
        variant="footnote"
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <ProductPrice
        productId={productId}
        products={products}
        variant="headline"
      />
      {(isCurrent || savingPct > 0) && (
        <View className="bg-gray-12 absolute -top-2.5 rounded-full px-2 py-[3px]">
          <Text
            variant="micro"
            weight="semibold"
            maxFontSizeMultiplier={1.2}
            className="text-gray-1"
          >
            {isCurrent ? "Your plan" : `Save ${savingPct}%`}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
