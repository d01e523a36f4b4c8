import { describeEndedPass } from "@sheetwright/core/plans/describePlan";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { StorefrontIcon } from "phosphor-react-native/src/icons/Storefront";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { ProductsQuery } from "../hooks/useProducts";
import { usePlan } from "../plansContext";

export function PlansNotices({
  products,
}: {
  products: ProductsQuery;
}): ReactElement {
  const { entitlement, deviceTime } = usePlan();
  const endedPassText = describeEndedPass(entitlement, deviceTime);

  return (
    <>
      {products.isLoadingError && (
        <Banner
          tone="neutral"
          icon={StorefrontIcon}
          title="The store isn’t available"
          message="Your plan stays as it is."
          action={{ label: "Try again", onPress: products.refetch }}
        />
      )}
      {endedPassText ? (
        <Banner
          icon={HourglassIcon}
          title={endedPassText}
          message="All your projects and runs still open."
        />
      ) : null}
    </>
  );
}
