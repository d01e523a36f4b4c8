import { assignColumn } from "./assignColumn";
import { profileTable } from "./detectSettings";
import {
  type DecimalSeparator,
  type ImportField,
  type ImportSettings,
  replaceSideUnit,
  type SizeKind,
  type SourceUnit,
} from "./importSettings";
import type { Workbook } from "./workbook";

/** One choice of the user. It can be applied again when another heading row or encoding changes the detected settings. */
export type SettingsEdit =
  | { kind: "column"; field: ImportField; columnIndex: number | undefined }
  | { kind: "sideUnit" | "thicknessUnit"; unit: SourceUnit }
  | { kind: "decimalSeparator"; decimalSeparator: DecimalSeparator }
  | { kind: "sizeKind"; sizeKind: SizeKind };

function applySettingsEdit(
  workbook: Workbook,
  settings: ImportSettings,
  edit: SettingsEdit,
): ImportSettings {
  switch (edit.kind) {
    case "column": {
      const { field, columnIndex } = edit;
      // The table below another heading row can have fewer columns.
      return (columnIndex ?? 0) < profileTable(workbook, settings).length
        ? assignColumn(workbook, settings, field, columnIndex)
        : settings;
    }
    case "sideUnit":
      return { ...settings, units: replaceSideUnit(settings, edit.unit) };
    case "thicknessUnit":
      return {
        ...settings,
        units: { ...settings.units, thickness: edit.unit },
      };
    case "decimalSeparator":
      return { ...settings, decimalSeparator: edit.decimalSeparator };
    case "sizeKind":
      return { ...settings, sizeKind: edit.sizeKind };
  }
}

/** Applies `edits` to `settings` in order. */
export function applySettingsEdits(
  workbook: Workbook,
  settings: ImportSettings,
  edits: readonly SettingsEdit[],
): ImportSettings {
  return edits.reduce(
    (editedSettings, edit) => applySettingsEdit(workbook, editedSettings, edit),
    settings,
  );
}
