import type { ColumnProfile } from "@sheetwright/core/import/detection/columnProfile";
import { profileTable } from "@sheetwright/core/import/detectSettings";
import type { ImportPlan } from "@sheetwright/core/import/importChanges";
import { listImportedParts } from "@sheetwright/core/import/importedParts";
import { DISPLAY_UNITS } from "@sheetwright/core/import/importSettings";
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
import { convertToSheetDraft } from "@sheetwright/core/materials/library";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { useMemo, useState } from "react";
import { useBands } from "@/features/bands/hooks/useBands";
import { useMaterials } from "@/features/materials/hooks/useMaterials";
import type { LoadedPartList } from "../actions/loadPartList";
import { type ImportTable, useImportTable } from "./useImportTable";

/** The preview's state: the settings and choices so far, and the rows and plan that follow from them. */
export interface ImportDraft extends ImportTable {
  /** The unit in which sizes are shown and corrected. */
  unit: LengthUnit;
  columnProfiles: ColumnProfile[];
  rows: ImportRow[];
  notices: ImportNotice[];
  plan: ImportPlan;
  hasUserInput: boolean;
  correctRow: (rowNumber: number, correction: RowCorrection) => void;
  setMaterialTarget: (
    materialKey: string,
    target: MaterialTarget | null,
  ) => void;
  setBandTarget: (text: string, bandId: string | null) => void;
  setReplacesParts: (replacesParts: boolean) => void;
}

export function useImportDraft(
  partList: LoadedPartList,
  projectSheets: readonly MaterialSpec[] | undefined,
  projectUnit: LengthUnit,
): ImportDraft {
  const { data: library } = useMaterials();
  const { data: libraryBands } = useBands();
  const table = useImportTable(partList, projectUnit);
  const { workbook, settings } = table;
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

  return {
    ...table,
    columnProfiles,
    rows,
    notices,
    unit: DISPLAY_UNITS[settings.units.length],
    plan: { parts, materials, bands, replacesParts },
    hasUserInput:
      table.hasEditedSettings ||
      corrections.size > 0 ||
      chosenTargets.size > 0 ||
      chosenBandIds.size > 0,
    selectWorksheet(worksheetIndex) {
      const isSelected = table.selectWorksheet(worksheetIndex);
      if (isSelected) setCorrections(new Map());
      return isSelected;
    },
    correctRow: (rowNumber, correction) =>
      setCorrections(
        new Map(corrections).set(rowNumber, {
          ...corrections.get(rowNumber),
          ...correction,
        }),
      ),
    setMaterialTarget: (materialKey, target) =>
      setChosenTargets(new Map(chosenTargets).set(materialKey, target)),
    setBandTarget: (text, bandId) =>
      setChosenBandIds(new Map(chosenBandIds).set(text, bandId)),
    setReplacesParts,
  };
}
