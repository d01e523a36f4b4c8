import {
  describeRowDetails,
  describeRowIssue,
} from "@sheetwright/core/import/describeRow";
import type { ImportRow } from "@sheetwright/core/import/parseRows";
import type { ParsedNumber } from "@sheetwright/core/import/rows/parseNumbers";
import { formatLengthValue } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { clsx } from "clsx";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { useThemeColors } from "@/lib/theme";
import { usePreviewColumns } from "../hooks/usePreviewColumns";

const INVALID_CELL_CLASS = "text-error font-semibold";

interface PreviewRowProps {
  row: ImportRow;
  unit: LengthUnit;
  onPress: () => void;
}

/** A valid cell shows the value that will be imported, and an invalid one the file's text. */
function formatSide({ value, text }: ParsedNumber, unit: LengthUnit): string {
  return value === null ? text : formatLengthValue(value, unit);
}

export const PreviewRow = memoWithHandler(
  "onPress",
  function PreviewRow({ row, unit, onPress }: PreviewRowProps): ReactElement {
    const colors = useThemeColors();
    const columns = usePreviewColumns();
    const { issue, numbers } = row;
    const details = describeRowDetails(row, unit);
    const cells = {
      name: { text: row.name, className: "font-medium" },
      length: {
        text: formatSide(numbers.length, unit),
        className: numbers.length.problem && INVALID_CELL_CLASS,
      },
      width: {
        text: formatSide(numbers.width, unit),
        className: numbers.width.problem && INVALID_CELL_CLASS,
      },
      qty: {
        text: String(numbers.qty.value ?? numbers.qty.text),
        className: numbers.qty.problem && INVALID_CELL_CLASS,
      },
      grain: {
        text: row.grainLocked ? "Yes" : "No",
        className: "text-gray-10",
      },
    };

    return (
      <Touchable
        accessibilityHint="Edits the row"
        onPress={onPress}
        className={clsx(
          "border-gray-4 web:-outline-offset-2 min-h-11 justify-center gap-0.5 border-b px-4 py-1.5",
          issue ? "bg-error-surface" : "bg-card active:bg-gray-3",
        )}
      >
        <View className="flex-row items-center gap-1">
          {columns.map(({ field, flex }) => (
            <View key={field} style={{ flex }}>
              <Text
                variant="label"
                tabular={field !== "name"}
                numberOfLines={2}
                className={clsx(
                  field !== "name" && "pr-2 text-right",
                  cells[field].className,
                )}
              >
                {cells[field].text || "–"}
              </Text>
            </View>
          ))}
        </View>
        {issue && (
          <View className="flex-row items-center gap-1 pr-2">
            <WarningCircleIcon size={14} weight="fill" color={colors.error} />
            <Text variant="caption" className="text-error flex-1">
              {describeRowIssue(row.rowNumber, issue)}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              className="text-error underline"
            >
              Fix
            </Text>
          </View>
        )}
        {!issue && details !== "" && (
          <Text variant="caption" numberOfLines={2} className="text-gray-10">
            {details}
          </Text>
        )}
      </Touchable>
    );
  },
);
