import {
  type BatchRange,
  formatBatchRange,
} from "@sheetwright/core/documents/batch";
import type { ReactElement } from "react";
import { SelectRow } from "@/components/SelectRow";

interface BatchRowProps {
  title: string;
  batches: readonly BatchRange[];
  itemCount: number;
  batchIndex: number;
  onChange: (batchIndex: number) => void;
}

/** Selects which labels or sheets to print when they exceed one document. */
export function BatchRow({
  title,
  batches,
  itemCount,
  batchIndex,
  onChange,
}: BatchRowProps): ReactElement {
  const options = batches.map((batch, index) => ({
    value: index,
    label: formatBatchRange(batch, itemCount),
  }));

  return (
    <SelectRow
      title={title}
      options={options}
      value={batchIndex}
      onChange={onChange}
    />
  );
}
