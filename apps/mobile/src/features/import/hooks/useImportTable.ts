import {
  detectTableSettings,
  detectWorksheetSettings,
  hasTooManyRows,
} from "@sheetwright/core/import/detectSettings";
import {
  IMPORT_FAILURES,
  ImportError,
} from "@sheetwright/core/import/importError";
import {
  getDataRows,
  type ImportSettings,
} from "@sheetwright/core/import/importSettings";
import {
  applySettingsEdits,
  type SettingsEdit,
} from "@sheetwright/core/import/settingsEdits";
import type { Workbook } from "@sheetwright/core/import/workbook";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useState } from "react";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";
import { type LoadedPartList, loadPartList } from "../actions/loadPartList";

/** The table that is imported, and how it is read. */
export interface ImportTable {
  fileName: string | null;
  workbook: Workbook;
  settings: ImportSettings;
  hasEditedSettings: boolean;
  editSettings: (edit: SettingsEdit) => void;
  /** Discards the edits. Returns false, and keeps the current table, when the other one is over the row limit. */
  selectWorksheet: (worksheetIndex: number) => boolean;
  selectHeaderRow: (headerRowIndex: number | null) => void;
  selectEncoding: (encoding: string) => void;
}

function showFailure(failure: ImportError["failure"]): void {
  const { title, message } = IMPORT_FAILURES[failure];
  showToast(`${title}. ${message}`, { variant: "error" });
}

function showImportError(error: unknown): void {
  if (!(error instanceof ImportError)) throw error;
  showFailure(error.failure);
}

export function useImportTable(
  initialPartList: LoadedPartList,
  projectUnit: LengthUnit,
): ImportTable {
  const [partList, setPartList] = useState(initialPartList);
  const { fileName, content, workbook, detectedSettings } = partList;
  const [settings, setSettings] = useState(detectedSettings);
  const [edits, setEdits] = useState<SettingsEdit[]>([]);

  function switchTable(
    tableSettings: ImportSettings,
    tableEdits: SettingsEdit[],
  ): boolean {
    if (hasTooManyRows(workbook, tableSettings)) {
      showFailure("tooManyRows");
      return false;
    }
    setSettings(applySettingsEdits(workbook, tableSettings, tableEdits));
    setEdits(tableEdits);
    return true;
  }

  /** Another encoding can change what is detected, as with Cyrillic headings. The user's choices stay. */
  function replacePartList(newPartList: LoadedPartList): void {
    const newWorkbook = newPartList.workbook;
    const keepsHeaderRow =
      settings.headerRowIndex !== detectedSettings.headerRowIndex &&
      getDataRows(newWorkbook, settings).length > 0;
    const tableSettings = keepsHeaderRow
      ? detectTableSettings(newWorkbook, settings, projectUnit)
      : newPartList.detectedSettings;
    setPartList(newPartList);
    setSettings(applySettingsEdits(newWorkbook, tableSettings, edits));
  }

  return {
    fileName,
    workbook,
    settings,
    hasEditedSettings: edits.length > 0,
    editSettings(edit) {
      setSettings(applySettingsEdits(workbook, settings, [edit]));
      setEdits([...edits, edit]);
    },
    selectWorksheet: (worksheetIndex) =>
      switchTable(
        detectWorksheetSettings(workbook, worksheetIndex, projectUnit),
        [],
      ),
    selectHeaderRow(headerRowIndex) {
      const { worksheetIndex } = settings;
      switchTable(
        detectTableSettings(
          workbook,
          { worksheetIndex, headerRowIndex },
          projectUnit,
        ),
        edits,
      );
    },
    selectEncoding(encoding) {
      const source = { fileName, encoding, readContent: async () => content };
      void runUserAction(() =>
        loadPartList(source, projectUnit).then(
          replacePartList,
          showImportError,
        ),
      );
    },
  };
}
