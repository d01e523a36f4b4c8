import type { StoreProduct } from "@sheetwright/core/plans/billing";
import {
  findProduct,
  formatPrice,
  PRICE_SUFFIXES,
} from "@sheetwright/core/plans/prices";
import {
  PASS_DURATION_DAYS,
  PASS_PRODUCT_ID,
  PLAN_NAMES,
  PRODUCT_PLANS,
  type ProductId,
} from "@sheetwright/core/plans/products";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useAccount } from "@/features/auth/hooks/useSession";
import type { Checkout } from "../hooks/useCheckout";
import type { ProductsQuery } from "../hooks/useProducts";
import { getCurrentOption } from "../planOptions";
import { usePlan } from "../plansContext";

interface PurchaseButtonProps {
  productId: ProductId;
  products: ProductsQuery;
  checkout: Checkout;
}

function describeOffer(productId: ProductId, isCurrent: boolean): string {
  if (productId !== PASS_PRODUCT_ID)
    return PLAN_NAMES[PRODUCT_PLANS[productId]];
  return isCurrent ? `${PASS_DURATION_DAYS} more days` : "the pass";
}

function describePayment(product: StoreProduct): string {
  return product.productId === PASS_PRODUCT_ID
    ? formatPrice(product)
    : `${formatPrice(product)} ${PRICE_SUFFIXES[product.productId]}`;
}

export function PurchaseButton({
  productId,
  products,
  checkout,
}: PurchaseButtonProps): ReactElement {
  const isSignedIn = useAccount() !== null;
  const isCurrent = getCurrentOption(usePlan()) === productId;
  const isSubscribed = isCurrent && productId !== PASS_PRODUCT_ID;

  function getLabel(): string {
    const offer = describeOffer(productId, isCurrent);
    const product = findProduct(products.data ?? [], productId);
    if (isSubscribed) return "Your current plan";
    if (products.isPending) return "Loading prices";
    if (!isSignedIn) return `Sign in to get ${offer}`;
    return product
      ? `Get ${offer} for ${describePayment(product)}`
      : `Get ${offer}`;
  }

  return (
    <Button
      label={getLabel()}
      disabled={
        isSubscribed ||
        products.isPending ||
        checkout.activeRequest === "restore"
      }
      loading={checkout.activeRequest === "purchase"}
      onPress={() => checkout.startPurchase(productId)}
    />
  );
}
