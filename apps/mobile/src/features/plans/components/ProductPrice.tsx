import {
  findProduct,
  formatPrice,
  formatPricePerMonth,
  PRICE_SUFFIXES,
} from "@sheetwright/core/plans/prices";
import type { ProductId } from "@sheetwright/core/plans/products";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import type { ProductsQuery } from "../hooks/useProducts";

interface ProductPriceProps {
  productId: ProductId;
  products: ProductsQuery;
  variant: "headline" | "body";
}

/** A price above its period. The parent aligns both lines. */
export function ProductPrice({
  productId,
  products,
  variant,
}: ProductPriceProps): ReactElement | null {
  const product = findProduct(products.data ?? [], productId);
  if (!product && !products.isPending) return null;

  return (
    <>
      {product ? (
        <Text
          variant={variant}
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatPrice(product)}
        </Text>
      ) : (
        <View className="bg-gray-4 my-1 h-3.5 w-14 rounded-full" />
      )}
      <Text
        variant={variant === "headline" ? "micro" : "caption"}
        className="text-gray-10 text-center"
      >
        {product && productId === "pro_yearly"
          ? formatPricePerMonth(product)
          : PRICE_SUFFIXES[productId]}
      </Text>
    </>
  );
}
