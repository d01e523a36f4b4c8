import type { ImportField } from "@sheetwright/core/import/importSettings";
import type { ReactElement } from "react";
import { SelectSheet } from "@/components/SelectSheet";
import { formatColumnName, formatColumnSample } from "../describeColumn";
import type { ImportDraft } from "../hooks/useImportDraft";
import { FIELD_LABELS } from "../importOptions";

const NO_COLUMN = -1;

interface ColumnSelectSheetProps {
  draft: ImportDraft;
  field: ImportField;
  onClose: () => void;
}

export function ColumnSelectSheet({
  draft,
  field,
  onClose,
}: ColumnSelectSheetProps): ReactElement {
  const options = draft.columnProfiles
    .filter((column) => column.headingText !== "" || column.cells.length > 0)
    .map((column) => ({
      value: column.index,
      label: formatColumnName(column),
      description: formatColumnSample(column),
    }));

  return (
    <SelectSheet
      visible
      title={FIELD_LABELS[field]}
      options={[...options, { value: NO_COLUMN, label: "Not in this list" }]}
      value={draft.settings.columns[field] ?? NO_COLUMN}
      onChange={(index) =>
        draft.editSettings({
          kind: "column",
          field,
          columnIndex: index === NO_COLUMN ? undefined : index,
        })
      }
      onClose={onClose}
    />
  );
}
