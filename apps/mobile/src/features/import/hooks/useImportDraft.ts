import type { ColumnProfile } from "@sheetwright/core/import/detection/columnProfile";
import {
  detectTableSettings,
  detectWorksheetSettings,
  hasTooManyRows,
  profileTable,
} from "@sheetwright/core/import/detectSettings";
import type { ImportPlan } from "@sheetwright/core/import/importChanges";
import { IMPORT_FAILURES } from "@sheetwright/core/import/importError";
import { listImportedParts } from "@sheetwright/core/import/importedParts";
import {
  DISPLAY_UNITS,
  type ImportSettings,
} from "@sheetwright/core/import/importSettings";
import {
  type ImportNotice,
  listNotices,
} from "@sheetwright/core/import/listNotices";
import { matchBands } from "@sheetwright/core/import/matchBands";
import {
  type MaterialTarget,
  matchMaterials,
} from "@sheetwright/core/import/matchMaterials";
import { type ImportRow, parseRows } from "@sheetwright/core/import/parseRows";
import {
  applyCorrection,
  type RowCorrection,
} from "@sheetwright/core/import/rowCorrection";
import type { Workbook } from "@sheetwright/core/import/workbook";
import { convertToSheetDraft } from "@sheetwright/core/materials/library";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { useMemo, useState } from "react";
import { showToast } from "@/components/showToast";
import { useBands } from "@/features/bands/hooks/useBands";
import { useMaterials } from "@/features/materials/hooks/useMaterials";
import type { LoadedPartList } from "../actions/loadPartList";

/** The preview's state: the settings and choices so far, and the rows and plan that follow from them. */
export interface ImportDraft {
  fileName: string | null;
  workbook: Workbook;
  settings: ImportSettings;
  /** The unit in which sizes are shown and corrected. */
  unit: LengthUnit;
  columnProfiles: ColumnProfile[];
  rows: ImportRow[];
  notices: ImportNotice[];
  plan: ImportPlan;
  hasUserInput: boolean;
  updateSettings: (values: Partial<ImportSettings>) => void;
  selectWorksheet: (worksheetIndex: number) => void;
  selectHeaderRow: (headerRowIndex: number | null) => void;
  correctRow: (rowNumber: number, correction: RowCorrection) => void;
  setMaterialTarget: (
    materialKey: string,
    target: MaterialTarget | null,
  ) => void;
  setBandTarget: (text: string, bandId: string | null) => void;
  setReplacesParts: (replacesParts: boolean) => void;
}

export function useImportDraft(
  { fileName, workbook, detectedSettings }: LoadedPartList,
  projectSheets: readonly MaterialSpec[] | undefined,
  projectUnit: LengthUnit,
): ImportDraft {
  const { data: library } = useMaterials();
  const { data: libraryBands } = useBands();
  const [settings, setSettings] = useState(detectedSettings);
  const [hasEditedSettings, setHasEditedSettings] = useState(false);
  const [corrections, setCorrections] = useState(
    new Map<number, RowCorrection>(),
  );
  const [chosenTargets, setChosenTargets] = useState(
    new Map<string, MaterialTarget | null>(),
  );
  const [chosenBandIds, setChosenBandIds] = useState(
    new Map<string, string | null>(),
  );
  const [replacesParts, setReplacesParts] = useState(false);

  const columnProfiles = useMemo(
    () => profileTable(workbook, settings),
    [workbook, settings],
  );
  const parsedRows = useMemo(
    () => parseRows(workbook, settings),
    [workbook, settings],
  );
  const rows = useMemo(
    () =>
      parsedRows.map((row) => {
        const correction = corrections.get(row.rowNumber);
        return correction ? applyCorrection(row, correction) : row;
      }),
    [parsedRows, corrections],
  );
  const notices = useMemo(() => listNotices(rows, settings), [rows, settings]);
  const parts = useMemo(() => listImportedParts(rows), [rows]);
  const suggestedMatches = useMemo(
    () =>
      matchMaterials(
        parts,
        projectSheets ?? [],
        library?.map(convertToSheetDraft) ?? [],
      ),
    [parts, projectSheets, library],
  );
  const materials = suggestedMatches.map((match) => {
    const target = chosenTargets.get(match.materialKey);
    return target === undefined ? match : { ...match, target };
  });
  const suggestedBands = useMemo(
    () => matchBands(parts, libraryBands ?? []),
    [parts, libraryBands],
  );
  const bands = suggestedBands.map((match) => {
    const bandId = chosenBandIds.get(match.text);
    return bandId === undefined ? match : { ...match, bandId };
  });

  /** Returns false, and keeps the current table, when the other one is over the row limit. */
  function switchTable(tableSettings: ImportSettings): boolean {
    if (hasTooManyRows(workbook, tableSettings)) {
      const { title, message } = IMPORT_FAILURES.tooManyRows;
      showToast(`${title}. ${message}`, { variant: "error" });
      return false;
    }
    setSettings(tableSettings);
    setHasEditedSettings(false);
    return true;
  }

  return {
    fileName,
    workbook,
    settings,
    columnProfiles,
    rows,
    notices,
    unit: DISPLAY_UNITS[settings.units.length],
    plan: { parts, materials, bands, replacesParts },
    hasUserInput:
      hasEditedSettings ||
      corrections.size > 0 ||
      chosenTargets.size > 0 ||
      chosenBandIds.size > 0,
    updateSettings(values) {
      setSettings({ ...settings, ...values });
      setHasEditedSettings(true);
    },
    selectWorksheet(worksheetIndex) {
      if (
        switchTable(
          detectWorksheetSettings(workbook, worksheetIndex, projectUnit),
        )
      )
        setCorrections(new Map());
    },
    selectHeaderRow(headerRowIndex) {
      if (headerRowIndex === settings.headerRowIndex) return;
      switchTable(
        detectTableSettings(
          workbook,
          { worksheetIndex: settings.worksheetIndex, headerRowIndex },
          projectUnit,
        ),
      );
    },
    correctRow: (rowNumber, correction) =>
      setCorrections(new Map(corrections).set(rowNumber, correction)),
    setMaterialTarget: (materialKey, target) =>
      setChosenTargets(new Map(chosenTargets).set(materialKey, target)),
    setBandTarget: (text, bandId) =>
      setChosenBandIds(new Map(chosenBandIds).set(text, bandId)),
    setReplacesParts,
  };
}
