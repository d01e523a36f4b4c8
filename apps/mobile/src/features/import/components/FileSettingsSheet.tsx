import { HEADER_SEARCH_ROW_COUNT } from "@sheetwright/core/import/limits";
import { formatCell, type Worksheet } from "@sheetwright/core/import/workbook";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { SelectField } from "@/components/SelectField";
import type { SelectOption } from "@/components/types";
import type { ImportDraft } from "../hooks/useImportDraft";
import {
  ENCODING_OPTIONS,
  SEPARATOR_OPTIONS,
  SOURCE_UNIT_OPTIONS,
} from "../importOptions";

const NO_HEADER = -1;
const ROW_SAMPLE_LENGTH = 80;

interface FileSettingsSheetProps {
  draft: ImportDraft;
  onChangeWorksheet: (worksheetIndex: number) => void;
  onClose: () => void;
}

function listHeaderOptions({ rows }: Worksheet): SelectOption<number>[] {
  return [
    { value: NO_HEADER, label: "No headings" },
    ...rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(({ rowNumber, cells }, index) => ({
        value: index,
        label: `Row ${rowNumber}`,
        description: cells
          .map(formatCell)
          .filter(Boolean)
          .join(" · ")
          .slice(0, ROW_SAMPLE_LENGTH),
      })),
  ];
}

export function FileSettingsSheet({
  draft,
  onChangeWorksheet,
  onClose,
}: FileSettingsSheetProps): ReactElement {
  const {
    settings,
    workbook: { worksheets, encoding },
  } = draft;

  return (
    <BottomSheet visible title="File settings" onClose={onClose}>
      {worksheets.length > 1 && (
        <SelectField
          label="Worksheet"
          options={worksheets.map(({ name, rows }, index) => ({
            value: index,
            label: name,
            description: formatCount(rows.length, "row"),
          }))}
          value={settings.worksheetIndex}
          onChange={(index) => {
            if (index !== settings.worksheetIndex) onChangeWorksheet(index);
          }}
        />
      )}
      <SelectField
        label="Headings"
        options={listHeaderOptions(worksheets[settings.worksheetIndex])}
        value={settings.headerRowIndex ?? NO_HEADER}
        onChange={(index) =>
          draft.selectHeaderRow(index === NO_HEADER ? null : index)
        }
      />
      <View className="flex-row gap-2">
        <SelectField
          label="Length and width"
          options={SOURCE_UNIT_OPTIONS}
          value={settings.units.length}
          className="flex-1"
          onChange={(unit) => draft.editSettings({ kind: "sideUnit", unit })}
        />
        <SelectField
          label="Thickness"
          options={SOURCE_UNIT_OPTIONS}
          value={settings.units.thickness}
          className="flex-1"
          onChange={(unit) =>
            draft.editSettings({ kind: "thicknessUnit", unit })
          }
        />
      </View>
      <SelectField
        label="Decimal separator"
        placeholder="Point or comma"
        options={SEPARATOR_OPTIONS}
        value={settings.decimalSeparator}
        onChange={(decimalSeparator) =>
          draft.editSettings({ kind: "decimalSeparator", decimalSeparator })
        }
      />
      {encoding !== null && (
        <SelectField
          label="Text encoding"
          placeholder={encoding}
          hint="Change it if letters look wrong."
          options={ENCODING_OPTIONS}
          value={encoding}
          onChange={(value) => {
            draft.selectEncoding(value);
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}
