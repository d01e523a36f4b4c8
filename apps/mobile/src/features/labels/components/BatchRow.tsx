import { LABEL_BATCH_SIZE } from "@sheetwright/core/labels/listLabels";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { SelectRow } from "@/components/SelectRow";

interface BatchRowProps {
  labelCount: number;
  batchIndex: number;
  onChange: (batchIndex: number) => void;
}

/** Selects which labels to print when they exceed one document. */
export function BatchRow({
  labelCount,
  batchIndex,
  onChange,
}: BatchRowProps): ReactElement {
  const options = Array.from(
    { length: Math.ceil(labelCount / LABEL_BATCH_SIZE) },
    (_, index) => {
      const first = formatInteger(index * LABEL_BATCH_SIZE + 1);
      const last = formatInteger(
        Math.min(labelCount, (index + 1) * LABEL_BATCH_SIZE),
      );
      return {
        value: index,
        label: `${first}–${last} of ${formatInteger(labelCount)}`,
      };
    },
  );

  return (
    <SelectRow
      title="Batch"
      options={options}
      value={batchIndex}
      onChange={onChange}
    />
  );
}
