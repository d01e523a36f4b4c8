import {
  PAPER_SIZE_NAMES,
  type PaperSize,
} from "@sheetwright/core/documents/paperSize";
import type { ReactElement } from "react";
import { SelectRow } from "@/components/SelectRow";
import type { SelectOption } from "@/components/types";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { usePaperSize } from "@/records/usePaperSize";
import { updateWorkspaceSettings } from "@/records/workspaceSettings";

const PAPER_SIZE_OPTIONS: SelectOption<PaperSize>[] = [
  { value: "a4", label: PAPER_SIZE_NAMES.a4, description: "210 × 297 mm" },
  {
    value: "letter",
    label: PAPER_SIZE_NAMES.letter,
    description: '8 1/2 × 11"',
  },
];

export function PaperSizeRow(): ReactElement {
  const store = useRecordStore();

  return (
    <SelectRow
      title="Paper"
      options={PAPER_SIZE_OPTIONS}
      value={usePaperSize()}
      onChange={(paperSize) =>
        runUserAction(() => updateWorkspaceSettings(store, { paperSize }))
      }
    />
  );
}
