import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import type { ReactElement } from "react";
import { ActionSheet } from "@/components/ActionSheet";
import type { ImportDraft } from "../hooks/useImportDraft";
import type { PartListLoader } from "../hooks/usePartListLoader";
import type { PreviewSheet } from "../previewSheet";
import { AllColumnsSheet } from "./AllColumnsSheet";
import { BandMatchesSheet } from "./BandMatchesSheet";
import { ColumnSelectSheet } from "./ColumnSelectSheet";
import { FileSettingsSheet } from "./FileSettingsSheet";
import { MaterialMatchesSheet } from "./MaterialMatchesSheet";
import { RowCorrectionForm } from "./RowCorrectionForm";

interface PreviewSheetHostProps {
  sheet: PreviewSheet;
  draft: ImportDraft;
  loader: PartListLoader;
  projectSheets: readonly StockSheet[];
  sheetUnit: LengthUnit;
  /** Runs `restart`, which replaces the preview, once the user has agreed to lose their fixes. */
  confirmRestart: (restart: () => void) => void;
  onClose: () => void;
}

export function PreviewSheetHost({
  sheet,
  draft,
  loader,
  projectSheets,
  sheetUnit,
  confirmRestart,
  onClose,
}: PreviewSheetHostProps): ReactElement {
  switch (sheet.type) {
    case "source":
      return (
        <ActionSheet
          visible
          title="Import another list"
          onClose={onClose}
          actions={[
            {
              label: "Choose a file",
              icon: FileArrowDownIcon,
              onPress: () => confirmRestart(loader.chooseFile),
            },
            {
              label: "Paste rows",
              icon: ClipboardTextIcon,
              onPress: () => confirmRestart(loader.pasteRows),
            },
          ]}
        />
      );
    case "fileSettings":
      return (
        <FileSettingsSheet
          draft={draft}
          onChangeWorksheet={(index) =>
            confirmRestart(() => draft.selectWorksheet(index))
          }
          onClose={onClose}
        />
      );
    case "columns":
      return <AllColumnsSheet draft={draft} onClose={onClose} />;
    case "column":
      return (
        <ColumnSelectSheet
          draft={draft}
          field={sheet.field}
          onClose={onClose}
        />
      );
    case "materials":
      return (
        <MaterialMatchesSheet
          draft={draft}
          projectSheets={projectSheets}
          unit={sheetUnit}
          onClose={onClose}
        />
      );
    case "bands":
      return (
        <BandMatchesSheet draft={draft} unit={sheetUnit} onClose={onClose} />
      );
    case "row":
      return (
        <RowCorrectionForm
          row={sheet.row}
          unit={draft.unit}
          onSave={(correction) =>
            draft.correctRow(sheet.row.rowNumber, correction)
          }
          onClose={onClose}
        />
      );
  }
}
