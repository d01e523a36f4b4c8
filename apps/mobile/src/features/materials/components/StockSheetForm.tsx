import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { Button } from "@/components/Button";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { KeypadSheet } from "@/components/KeypadSheet";
import { RecordActions } from "@/components/RecordActions";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { useSheetForm } from "../hooks/useSheetForm";
import { MaterialGrainRow } from "./MaterialGrainRow";
import { SheetOptions } from "./SheetOptions";

const ADD_LABELS = {
  submitLabel: "Add",
  submitIcon: PlusIcon,
};
const EDIT_LABELS = {
  submitLabel: "Save",
  submitIcon: CheckIcon,
};

/** Each write resolves to whether it was saved. The form stays open after a failure. */
interface StockSheetFormProps {
  /** A library material has no quantity. */
  subject?: "sheet" | "material";
  draft: SheetDraft;
  unit: LengthUnit;
  onSave: (draft: SheetDraft) => Promise<boolean>;
  /** Given when the form edits a saved sheet. */
  recordActions?: {
    onDuplicate: (draft: SheetDraft) => Promise<boolean>;
    onSaveToLibrary?: (draft: SheetDraft) => Promise<boolean>;
    onDelete: () => Promise<boolean>;
  };
  onClose: () => void;
}

export function StockSheetForm({
  subject = "sheet",
  draft,
  unit: latestUnit,
  onSave,
  recordActions,
  onClose,
}: StockSheetFormProps): ReactElement {
  // The texts stay in the unit that the form opened with, even if sync changes it.
  const [unit] = useState(latestUnit);
  const controller = useSheetForm({
    draft,
    unit,
    hasQty: subject === "sheet",
    onSubmit: (values) => closeAfterWrite(onSave(values), onClose),
  });
  const { form, keypad, hasEdgeTrims } = controller;
  const material = useController({ control: form.control, name: "material" });
  const grain = useController({ control: form.control, name: "grain" });

  return (
    <KeypadSheet
      {...(recordActions ? EDIT_LABELS : ADD_LABELS)}
      title={`${recordActions ? "Edit" : "Add"} ${subject}`}
      keypad={keypad}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <MaterialGrainRow
        material={material}
        grain={grain}
        placeholder="Such as Birch ply"
        {...keypad.textFieldProps}
      />
      <DimensionFieldRow
        keypad={keypad}
        names={["lengthMm", "widthMm", "thicknessMm"]}
      />
      {hasEdgeTrims ? (
        <>
          <DimensionFieldRow
            keypad={keypad}
            names={["kerfMm", "edgeTrimsMm.top", "edgeTrimsMm.bottom"]}
          />
          <DimensionFieldRow
            keypad={keypad}
            names={["edgeTrimsMm.left", "edgeTrimsMm.right"]}
          />
        </>
      ) : (
        <DimensionFieldRow keypad={keypad} names={["kerfMm", "trimMm"]} />
      )}
      <DimensionFieldRow
        keypad={keypad}
        names={
          subject === "sheet" ? ["qty", "pricePerSheet"] : ["pricePerSheet"]
        }
      />
      <SheetOptions {...controller} />
      {recordActions && (
        <RecordActions
          onDuplicate={form.handleSubmit((values) =>
            closeAfterWrite(recordActions.onDuplicate(values), onClose),
          )}
          onDelete={() => closeAfterWrite(recordActions.onDelete(), onClose)}
        >
          {recordActions.onSaveToLibrary && (
            <Button
              label="Save to Materials"
              icon={StackIcon}
              variant="text"
              size="compact"
              onPress={form.handleSubmit(recordActions.onSaveToLibrary)}
            />
          )}
        </RecordActions>
      )}
    </KeypadSheet>
  );
}
