import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import { currencySchema } from "@sheetwright/core/records/fields";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { logger } from "@/lib/logger";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";
import { useStoredDocument } from "@/records/useStoredDocument";

interface CurrencyChange {
  oldCurrency: string;
  currency: string;
  acknowledgeChange: () => void;
}

/** Returns null unless the workspace's currency differs from the last one that this device's user has seen. */
export function useCurrencyChange(): CurrencyChange | null {
  const { namespace } = useRecordStore();
  const currency = useRecords(WORKSPACE_SETTINGS).data?.at(0)?.currency;
  const { data: storedCurrency, writeValue } = useStoredDocument(
    `${namespace}/acknowledgedCurrency`,
    currencySchema,
  );
  const { mutate: saveCurrency, variables: submittedCurrency } = useMutation({
    mutationFn: writeValue,
    onError: (error) =>
      logger.warn("Storing acknowledgedCurrency failed", error),
  });
  // A failed write must not keep the dialog open.
  const oldCurrency = submittedCurrency ?? storedCurrency;

  useEffect(() => {
    if (currency && oldCurrency === null) saveCurrency(currency);
  }, [currency, oldCurrency, saveCurrency]);

  if (!currency || !oldCurrency || currency === oldCurrency) return null;
  return {
    oldCurrency,
    currency,
    acknowledgeChange: () => saveCurrency(currency),
  };
}
