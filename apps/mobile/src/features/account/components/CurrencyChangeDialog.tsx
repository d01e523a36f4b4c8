import { formatMoney } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { useCurrencyChange } from "../hooks/useCurrencyChange";

const EXAMPLE_PRICE = 80;

/** Tells every member once that the workspace's prices are read in another currency. */
export function CurrencyChangeDialog(): ReactElement | null {
  const change = useCurrencyChange();
  if (!change) return null;

  const { oldCurrency, currency, acknowledgeChange } = change;
  const example = `${formatMoney(EXAMPLE_PRICE, oldCurrency)} is now ${formatMoney(EXAMPLE_PRICE, currency)}`;
  return (
    <Dialog
      visible
      title={`Prices are now in ${currency}`}
      message={`They keep their numbers, so ${example}. Check your sheet, band and labour prices. Earlier results and quotes keep their currency.`}
      onClose={acknowledgeChange}
    >
      <Button label="OK" onPress={acknowledgeChange} />
    </Dialog>
  );
}
