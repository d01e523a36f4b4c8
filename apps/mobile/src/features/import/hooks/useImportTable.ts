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
  type ImportSettings,
  isSameSettings,
} from "@sheetwright/core/import/importSettings";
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
  updateSettings: (values: Partial<ImportSettings>) => void;
  /** Returns false, and keeps the current table, when the other one is over the row limit. */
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
  const [hasEditedSettings, setHasEditedSettings] = useState(false);

  function resetSettings(newSettings: ImportSettings): void {
    setSettings(newSettings);
    setHasEditedSettings(false);
  }

  function switchTable(tableSettings: ImportSettings): boolean {
    const isAllowed = !hasTooManyRows(workbook, tableSettings);
    if (isAllowed) resetSettings(tableSettings);
    else showFailure("tooManyRows");
    return isAllowed;
  }

  /** The user's settings stay unless the encoding changes what is detected, as with Cyrillic headings. */
  function replacePartList(newPartList: LoadedPartList): void {
    setPartList(newPartList);
    if (!isSameSettings(newPartList.detectedSettings, detectedSettings))
      resetSettings(newPartList.detectedSettings);
  }

  return {
    fileName,
    workbook,
    settings,
    hasEditedSettings,
    updateSettings(values) {
      setSettings({ ...settings, ...values });
      setHasEditedSettings(true);
    },
    selectWorksheet: (worksheetIndex) =>
      switchTable(
        detectWorksheetSettings(workbook, worksheetIndex, projectUnit),
      ),
    selectHeaderRow(headerRowIndex) {
      if (headerRowIndex === settings.headerRowIndex) return;
      const { worksheetIndex } = settings;
      switchTable(
        detectTableSettings(
          workbook,
          { worksheetIndex, headerRowIndex },
          projectUnit,
        ),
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
