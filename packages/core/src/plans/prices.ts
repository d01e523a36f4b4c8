import { monthsInYear } from "date-fns/constants";
import { formatMoney } from "../units/formatQuantities";
import type { StoreProduct } from "./billing";
import type { ProductId } from "./products";

/** Follows a product's price. */
export const PRICE_SUFFIXES: Record<ProductId, string> = {
  pro_weekly: "a week",
  pro_monthly: "a month",
  pro_yearly: "a year",
  pro_api_monthly: "a month",
  pass_7_day: "once",
};

export function findProduct(
  products: readonly StoreProduct[],
  productId: ProductId,
): StoreProduct | undefined {
  return products.find((product) => product.productId === productId);
}

export function formatPrice({ price, currency }: StoreProduct): string {
  return formatMoney(price, currency);
}

export function formatPricePerMonth(yearlyProduct: StoreProduct): string {
  return `${formatMoney(yearlyProduct.price / monthsInYear, yearlyProduct.currency)} a month`;
}

/** Returns the saving of Pro yearly against twelve months, rounded down; 0 without a saving or a price. */
export function getYearlySavingPct(products: readonly StoreProduct[]): number {
  const monthly = findProduct(products, "pro_monthly");
  const yearly = findProduct(products, "pro_yearly");
  if (!monthly || !yearly) return 0;
  return Math.max(
    0,
    Math.floor(100 * (1 - yearly.price / (monthly.price * monthsInYear))),
  );
}
