import { zodResolver } from "@hookform/resolvers/zod";
import { formatLengthText } from "@sheetwright/core/editor/fieldText";
import { buildUpdateChange } from "@sheetwright/core/records/changes";
import { REMNANTS } from "@sheetwright/core/records/collections";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { Remnant } from "@sheetwright/core/records/remnant";
import {
  buildAddRemnantChange,
  createRemnantFormSchema,
  getRemnantFormValues,
  type RemnantDraft,
} from "@sheetwright/core/remnants/remnantForm";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { createPanelFields } from "@/components/createPanelFields";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { KeypadSheet } from "@/components/KeypadSheet";
import { RecordActions } from "@/components/RecordActions";
import { showToast } from "@/components/showToast";
import { TextField } from "@/components/TextField";
import { useDimensionKeypad } from "@/components/useDimensionKeypad";
import { MaterialGrainRow } from "@/features/materials/components/MaterialGrainRow";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { runUserAction } from "@/lib/runUserAction";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { useRecordStore } from "@/records/recordStoreContext";
import type { KnownMaterial } from "../hooks/useKnownMaterials";
import { MaterialChips } from "./MaterialChips";
import { ReservationField } from "./ReservationField";

interface RemnantFormProps {
  /** Undefined adds a remnant. */
  remnant: Remnant | undefined;
  unit: LengthUnit;
  onAdded: () => void;
  onClose: () => void;
}

export function RemnantForm({
  remnant,
  unit: latestUnit,
  onAdded,
  onClose,
}: RemnantFormProps): ReactElement {
  const store = useRecordStore();
  // The texts stay in the unit that the form opened with, even if sync changes it.
  const [unit] = useState(latestUnit);
  // Materials match on the exact thickness, which `unit` may be unable to show.
  const [thicknessMm, setThicknessMm] = useState(remnant?.thicknessMm);
  const form = useForm({
    defaultValues: getRemnantFormValues(remnant, unit),
    resolver: zodResolver(
      createRemnantFormSchema({ ...remnant, thicknessMm }, unit),
    ),
  });
  const { control } = form;
  const thicknessText = useWatch({ control, name: "thicknessMm" });
  const material = useController({ control, name: "material" });
  const grain = useController({ control, name: "grain" });
  const location = useController({ control, name: "location" });
  const reservation = useController({ control, name: "reservedProjectId" });

  async function saveChange(change: RecordChange): Promise<boolean> {
    const isSaved = await runUserAction(() => store.commitChanges([change]));
    if (isSaved) onClose();
    return isSaved;
  }

  async function addRemnant(draft: RemnantDraft): Promise<void> {
    const remnantId = store.createId();
    if (!(await saveChange(buildAddRemnantChange(remnantId, draft)))) return;
    showToast(`Added. Write ${getShortCode(remnantId)} on the piece.`);
    onAdded();
  }

  function deleteRemnant(record: Remnant): Promise<void> {
    return closeAfterWrite(
      deleteWithUndo(store, REMNANTS, record, "Remnant deleted"),
      onClose,
    );
  }

  function selectMaterial(source: KnownMaterial): void {
    material.field.onChange(source.material);
    grain.field.onChange(source.grain === "none" ? "none" : "length");
    form.setValue("thicknessMm", formatLengthText(source.thicknessMm, unit), {
      shouldDirty: true,
    });
    setThicknessMm(source.thicknessMm);
  }

  const keypad = useDimensionKeypad(form, createPanelFields(unit), (draft) =>
    remnant
      ? saveChange(buildUpdateChange(REMNANTS, remnant, draft))
      : addRemnant(draft),
  );

  return (
    <KeypadSheet
      title={remnant ? `Remnant ${getShortCode(remnant.id)}` : "Add remnant"}
      submitLabel={remnant ? "Save" : "Add"}
      submitIcon={remnant ? CheckIcon : PlusIcon}
      keypad={keypad}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <MaterialChips
        material={material.field.value}
        thicknessText={thicknessText}
        unit={unit}
        onSelect={selectMaterial}
      />
      <MaterialGrainRow
        material={material}
        grain={grain}
        placeholder="As on your sheets"
        {...keypad.textFieldProps}
      />
      <DimensionFieldRow
        keypad={keypad}
        names={["lengthMm", "widthMm", "thicknessMm"]}
      />
      <View className="flex-row gap-2">
        <TextField
          label="Rack location"
          placeholder="Optional"
          value={location.field.value}
          onChangeText={location.field.onChange}
          error={location.fieldState.error?.message}
          className="flex-1"
          {...keypad.textFieldProps}
        />
        <ReservationField
          isUsed={Boolean(remnant?.usedByRunId)}
          projectId={reservation.field.value}
          onChange={reservation.field.onChange}
        />
      </View>
      {remnant && (
        <RecordActions
          onDuplicate={form.handleSubmit(addRemnant)}
          onDelete={() => deleteRemnant(remnant)}
        />
      )}
    </KeypadSheet>
  );
}
