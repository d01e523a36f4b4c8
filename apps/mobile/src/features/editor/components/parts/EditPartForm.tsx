import { getPartFormValues } from "@sheetwright/core/editor/partForm";
import { getPartCodeIndex } from "@sheetwright/core/projects/partCode";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { Part } from "@sheetwright/core/records/part";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { KeypadSheet } from "@/components/KeypadSheet";
import { RecordActions } from "@/components/RecordActions";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  deletePart,
  duplicatePart,
  updatePart,
} from "../../actions/partActions";
import { usePartForm } from "../../hooks/usePartForm";
import { usePartFormInputs } from "../../hooks/usePartFormInputs";
import { PartFields } from "./PartFields";

interface EditPartFormProps {
  inputs: ProjectInputs;
  part: Part;
  onClose: () => void;
}

export function EditPartForm({
  inputs: latestInputs,
  part,
  onClose,
}: EditPartFormProps): ReactElement {
  const inputs = usePartFormInputs(latestInputs);
  const { project } = inputs;
  const store = useRecordStore();
  const partForm = usePartForm({
    unit: project.unit,
    defaultValues: getPartFormValues(part, project.unit),
    initialSize: part,
    onSubmit: (draft) =>
      closeAfterWrite(updatePart(store, project.id, part, draft), onClose),
  });
  const { form, keypad } = partForm;

  return (
    <KeypadSheet
      title={`Edit part ${part.code}`}
      keypad={keypad}
      submitLabel="Save"
      submitIcon={CheckIcon}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <PartFields
        partForm={partForm}
        inputs={inputs}
        tintIndex={getPartCodeIndex(part.code)}
      />
      <RecordActions
        onDuplicate={form.handleSubmit((draft) =>
          closeAfterWrite(
            duplicatePart(store, project.id, { ...part, ...draft }),
            onClose,
          ),
        )}
        onDelete={() =>
          closeAfterWrite(deletePart(store, project.id, part), onClose)
        }
      />
    </KeypadSheet>
  );
}
