import { getHeaderRow } from "@sheetwright/core/import/importSettings";
import { isUnmatchedBand } from "@sheetwright/core/import/matchBands";
import type { MaterialMatch } from "@sheetwright/core/import/matchMaterials";
import { countInstances } from "@sheetwright/core/projects/countInstances";
import type { Part } from "@sheetwright/core/records/part";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import {
  formatCount,
  formatInteger,
} from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { FileCsvIcon } from "phosphor-react-native/src/icons/FileCsv";
import { FileXlsIcon } from "phosphor-react-native/src/icons/FileXls";
import { SlidersHorizontalIcon } from "phosphor-react-native/src/icons/SlidersHorizontal";
import { SquareHalfBottomIcon } from "phosphor-react-native/src/icons/SquareHalfBottom";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ListSection } from "@/components/ListSection";
import { Switch } from "@/components/Switch";
import { Text } from "@/components/Text";
import type { IconComponent } from "@/components/types";
import { UnitSwitch } from "@/components/UnitSwitch";
import { useThemeColors } from "@/lib/theme";
import type { ImportDraft } from "../hooks/useImportDraft";
import {
  ENCODING_OPTIONS,
  SEPARATOR_OPTIONS,
  SOURCE_UNIT_OPTIONS,
} from "../importOptions";
import type { PreviewSheet } from "../previewSheet";
import { SelectButton } from "./SelectButton";
import { SettingsRow } from "./SettingsRow";

interface SourceCardProps {
  draft: ImportDraft;
  sheetUnit: LengthUnit;
  existingParts: readonly Part[];
  onOpenSheet: (sheet: PreviewSheet) => void;
}

function describeTable({ workbook, settings, rows }: ImportDraft): string {
  const headerRow = getHeaderRow(workbook, settings);
  return `${formatCount(rows.length, "row")} · ${headerRow ? `headings in row ${headerRow.rowNumber}` : "no headings"}`;
}

function describeFormat({ workbook, settings }: ImportDraft): string {
  const { encoding, worksheets } = workbook;
  return [
    worksheets[settings.worksheetIndex].name,
    SOURCE_UNIT_OPTIONS.find(({ value }) => value === settings.units.length)
      ?.label,
    SEPARATOR_OPTIONS.find(({ value }) => value === settings.decimalSeparator)
      ?.label,
    encoding !== "utf-8" &&
      (ENCODING_OPTIONS.find(({ value }) => value === encoding)?.label ??
        encoding),
  ]
    .filter(Boolean)
    .join(" · ");
}

function describeMaterials(matches: MaterialMatch[], unit: LengthUnit): string {
  if (matches.length !== 1) return formatCount(matches.length, "material");
  const [{ target }] = matches;
  return target ? formatMaterial(target.material, unit) : "Choose a sheet";
}

function describeSizesAndBands({ settings, plan }: ImportDraft): string {
  const sizes = settings.sizeKind === "cut" ? "Cut sizes" : "Finished sizes";
  return plan.bands.length === 0
    ? sizes
    : `${sizes} · ${formatCount(plan.bands.length, "band")}`;
}

function getSourceIcon({ fileName, workbook }: ImportDraft): IconComponent {
  if (fileName === null) return ClipboardTextIcon;
  return workbook.format === "xlsx" ? FileXlsIcon : FileCsvIcon;
}

export function SourceCard({
  draft,
  sheetUnit,
  existingParts,
  onOpenSheet,
}: SourceCardProps): ReactElement {
  const colors = useThemeColors();
  const { settings, plan } = draft;
  const Icon = getSourceIcon(draft);
  const materialsText = describeMaterials(plan.materials, sheetUnit);
  const unmatchedBandCount = plan.bands.filter(isUnmatchedBand).length;
  const replaceLabel = `Replace the ${formatCount(
    countInstances(existingParts),
    "part",
  )} in this project`;

  return (
    <ListSection>
      <View className="flex-row items-center gap-3 py-2.5 pr-2 pl-4">
        <View className="bg-success-surface h-10 w-10 items-center justify-center rounded-xl">
          <Icon size={22} color={colors.success} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {draft.fileName ?? "Pasted rows"}
          </Text>
          <Text variant="caption" className="text-gray-10">
            {describeTable(draft)}
          </Text>
        </View>
        <Button
          label="Change"
          variant="text"
          onPress={() => onOpenSheet({ type: "source" })}
        />
      </View>
      <View className="flex-row items-center justify-end gap-3 px-4 py-2">
        {plan.materials.length === 0 ? (
          <Text variant="footnote" className="text-gray-11 flex-1">
            Units in this list
          </Text>
        ) : (
          <SelectButton
            text={materialsText}
            label={`Materials, ${materialsText}`}
            className="flex-1 px-2"
            onPress={() => onOpenSheet({ type: "materials" })}
          />
        )}
        {draft.unit === settings.units.length ? (
          <UnitSwitch
            value={draft.unit}
            onChange={(unit) => draft.editSettings({ kind: "sideUnit", unit })}
          />
        ) : (
          <SelectButton
            text={`Sizes in ${settings.units.length}`}
            label={`Unit, ${settings.units.length}`}
            className="px-2"
            onPress={() => onOpenSheet({ type: "fileSettings" })}
          />
        )}
      </View>
      <SettingsRow
        label="File settings"
        text={describeFormat(draft)}
        icon={SlidersHorizontalIcon}
        onPress={() => onOpenSheet({ type: "fileSettings" })}
      />
      <SettingsRow
        label="Sizes and bands"
        text={describeSizesAndBands(draft)}
        icon={SquareHalfBottomIcon}
        warning={
          unmatchedBandCount > 0
            ? `${formatInteger(unmatchedBandCount)} not matched`
            : undefined
        }
        onPress={() => onOpenSheet({ type: "bands" })}
      />
      {existingParts.length > 0 && (
        <View className="min-h-12 flex-row items-center gap-3 px-4 py-0.5">
          <Text variant="footnote" className="text-gray-11 flex-1">
            {replaceLabel}
          </Text>
          <Switch
            label={replaceLabel}
            value={plan.replacesParts}
            onValueChange={draft.setReplacesParts}
          />
        </View>
      )}
    </ListSection>
  );
}
