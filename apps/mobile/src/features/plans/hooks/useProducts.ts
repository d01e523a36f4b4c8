import type { StoreProduct } from "@sheetwright/core/plans/billing";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useDependencies } from "@/dependencies";

export type ProductsQuery = UseQueryResult<StoreProduct[]>;

export function useProducts(): ProductsQuery {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ["storeProducts"],
    queryFn: () => billing.getProducts(),
    // Offline, the store answers from its cache or fails; a paused query would load forever.
    networkMode: "always",
    refetchOnReconnect: true,
  });
}
