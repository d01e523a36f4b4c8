import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { formatMappedColumn } from "../describeColumn";
import type { ImportDraft } from "../hooks/useImportDraft";
import { usePreviewColumns } from "../hooks/usePreviewColumns";
import { FIELD_LABELS } from "../importOptions";
import type { PreviewSheet } from "../previewSheet";
import { SelectButton } from "./SelectButton";

interface ColumnHeaderProps {
  draft: ImportDraft;
  onOpenSheet: (sheet: PreviewSheet) => void;
}

/** Each field's select above its data, with the heading that it is read from. */
export function ColumnHeader({
  draft,
  onOpenSheet,
}: ColumnHeaderProps): ReactElement {
  const columns = usePreviewColumns();

  return (
    <View className="mt-1 gap-2">
      <View className="flex-row items-center px-1">
        <Text role="heading" variant="overline" className="text-gray-10 flex-1">
          Match your columns
        </Text>
        <Button
          label="All columns"
          variant="text"
          size="compact"
          className="-my-3.5 -mr-2"
          onPress={() => onOpenSheet({ type: "columns" })}
        />
      </View>
      <View className="flex-row gap-1">
        {columns.map(({ field, label, flex }) => {
          const columnName = formatMappedColumn(draft, field);
          const unmappedState =
            field === "length" || field === "width" ? "invalid" : "unset";
          return (
            <View key={field} className="gap-1" style={{ flex }}>
              <Text
                aria-hidden
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="text-gray-10 pl-1"
              >
                {columnName}
              </Text>
              <SelectButton
                text={label}
                label={`${FIELD_LABELS[field]} column, ${columnName}`}
                state={
                  draft.settings.columns[field] === undefined
                    ? unmappedState
                    : "set"
                }
                onPress={() => onOpenSheet({ type: "column", field })}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}
