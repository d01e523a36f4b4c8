import { createSheetDraft } from "@sheetwright/core/editor/sheetForm";
import type { ReactElement } from "react";
import { SelectSheet } from "@/components/SelectSheet";
import { GrainSetForm } from "@/features/grainSets/components/GrainSetForm";
import { saveSheetToLibrary } from "@/features/materials/actions/materialActions";
import { MaterialPickerSheet } from "@/features/materials/components/MaterialPickerSheet";
import { StockSheetForm } from "@/features/materials/components/StockSheetForm";
import { getMaterialSelectProps } from "@/features/materials/materialSelectProps";
import { RenameProjectPrompt } from "@/features/projects/components/RenameProjectPrompt";
import { useRecordStore } from "@/records/recordStoreContext";
import { useProjectDetails } from "@/records/useProjectDetails";
import { setPartsMaterial } from "../actions/partActions";
import { addSheet, deleteSheet, updateSheet } from "../actions/sheetActions";
import type { EditorForm } from "../editorForm";
import { AddPartForm } from "./parts/AddPartForm";
import { EditPartForm } from "./parts/EditPartForm";
import { PricesForm } from "./settings/PricesForm";

interface EditorFormSheetProps {
  projectId: string;
  form: EditorForm;
  onClose: () => void;
}

export function EditorFormSheet({
  projectId,
  form,
  onClose,
}: EditorFormSheetProps): ReactElement | null {
  const store = useRecordStore();
  const { data: inputs } = useProjectDetails(projectId);
  if (!inputs) return null;
  const { project, sheets } = inputs;

  switch (form.type) {
    case "addSheet":
      return (
        <StockSheetForm
          draft={{
            ...createSheetDraft(project.unit, sheets.at(-1)),
            ...form.initialValues,
          }}
          unit={project.unit}
          onSave={(draft) => addSheet(store, inputs, draft)}
          onClose={onClose}
        />
      );
    case "editSheet":
      return (
        <StockSheetForm
          draft={{ ...form.sheet, ...form.initialValues }}
          unit={project.unit}
          onSave={(draft) => updateSheet(store, inputs, form.sheet, draft)}
          recordActions={{
            onDuplicate: (draft) => addSheet(store, inputs, draft),
            onSaveToLibrary: (draft) => saveSheetToLibrary(store, draft),
            onDelete: () => deleteSheet(store, project.id, form.sheet),
          }}
          onClose={onClose}
        />
      );
    case "pickMaterial":
      return (
        <MaterialPickerSheet
          unit={project.unit}
          projectSheets={sheets}
          onAdd={(draft) => addSheet(store, inputs, draft)}
          onClose={onClose}
        />
      );
    case "addPart":
      return <AddPartForm inputs={inputs} onClose={onClose} />;
    case "editPart":
      return (
        <EditPartForm inputs={inputs} part={form.part} onClose={onClose} />
      );
    case "editGrainSet":
      return (
        <GrainSetForm inputs={inputs} parts={form.parts} onClose={onClose} />
      );
    case "editPrices":
      return (
        <PricesForm
          project={project}
          initialField={form.initialField}
          onClose={onClose}
        />
      );
    case "renameProject":
      return <RenameProjectPrompt project={project} onClose={onClose} />;
    case "chooseMaterial":
      return (
        <SelectSheet
          visible
          title="Cut these parts from"
          value={null}
          onClose={onClose}
          {...getMaterialSelectProps(sheets, project.unit, (material) =>
            setPartsMaterial(store, project.id, form.parts, material),
          )}
        />
      );
  }
}
