import type { PlanStatus } from "@sheetwright/core/plans/entitlement";
import type { Feature } from "@sheetwright/core/plans/features";
import type { ProductId } from "@sheetwright/core/plans/products";
import { isAutoRenewing } from "@sheetwright/core/plans/purchases";
import type { ProductsQuery } from "./hooks/useProducts";

export type PlanOption = ProductId | "free";

export interface PlanOptionsProps {
  products: ProductsQuery;
  selectedOption: PlanOption;
  onSelect: (option: PlanOption) => void;
}

/** Returns the option that the user has; null for a plan that an operator granted. */
export function getCurrentOption({ purchase }: PlanStatus): PlanOption | null {
  if (!purchase) return "free";
  return purchase.source === "store" ? purchase.productId : null;
}

export function getInitialOption(
  { purchase }: PlanStatus,
  feature?: Feature,
): PlanOption {
  if (feature === "api") return "pro_api_monthly";
  return purchase && isAutoRenewing(purchase)
    ? purchase.productId
    : "pro_yearly";
}
