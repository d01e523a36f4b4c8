import {
  isPriceMissing,
  type PricedLine,
} from "@sheetwright/core/quotes/pricing";
import { formatQuantity } from "@sheetwright/core/quotes/quantities";
import {
  type QuoteLine,
  quoteLineSchema,
} from "@sheetwright/core/records/quote";
import { formatMinorUnits } from "@sheetwright/core/units/money";
import type { ReactElement } from "react";
import { Stepper } from "@/components/Stepper";
import { AmountRow } from "./AmountRow";

const HOUR_STEP = 0.5;

interface LineRowProps {
  line: PricedLine;
  currency: string;
  onPress: () => void;
  onChange: (line: QuoteLine) => void;
}

function describeLine(line: QuoteLine, currency: string): string {
  if (line.unitCostMinor === null) return "Tap to enter its cost";
  if (line.kind === "labour" && line.unitCostMinor === 0)
    return "No charge · tap to set a rate";
  return `${formatQuantity(line)} × ${formatMinorUnits(line.unitCostMinor, currency)}`;
}

export function LineRow({
  line,
  currency,
  onPress,
  onChange,
}: LineRowProps): ReactElement {
  const hasHourlyRate = line.unit === "hour" && Boolean(line.unitCostMinor);

  return (
    <AmountRow
      title={line.label}
      subtitle={describeLine(line, currency)}
      amount={
        isPriceMissing(line) ? null : formatMinorUnits(line.costMinor, currency)
      }
      onPress={onPress}
      stepper={
        hasHourlyRate && (
          <Stepper
            name="hours"
            value={line.qty}
            valueText={formatQuantity(line)}
            step={HOUR_STEP}
            isAllowed={(qty) =>
              quoteLineSchema.safeParse({ ...line, qty }).success
            }
            onChange={(qty) =>
              onChange(quoteLineSchema.parse({ ...line, qty }))
            }
          />
        )
      }
    />
  );
}
