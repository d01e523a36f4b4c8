import { zodResolver } from "@hookform/resolvers/zod";
import {
  createSheetFormSchema,
  getSheetFormValues,
  type SheetDraft,
} from "@sheetwright/core/editor/sheetForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { KeypadSheet } from "@/components/KeypadSheet";
import { SelectField } from "@/components/SelectField";
import { TextField } from "@/components/TextField";
import { useDimensionKeypad } from "@/components/useDimensionKeypad";
import { useCurrency } from "@/records/useCurrency";
import { RecordActions } from "../RecordActions";
import { GRAIN_OPTIONS } from "./grainOptions";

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
  unit,
  onSave,
  recordActions,
  onClose,
}: StockSheetFormProps): ReactElement {
  const currency = useCurrency();
  const form = useForm({
    defaultValues: getSheetFormValues(draft, unit),
    resolver: zodResolver(createSheetFormSchema(draft, unit)),
  });
  const material = useController({ control: form.control, name: "material" });
  const grain = useController({ control: form.control, name: "grain" });
  const keypad = useDimensionKeypad(
    form,
    {
      lengthMm: { label: "Length", format: unit },
      widthMm: { label: "Width", format: unit },
      thicknessMm: {
        label: "Thickness",
        format: unit,
        placeholder: "Optional",
      },
      kerfMm: { label: "Blade kerf", format: unit, placeholder: "None" },
      trimMm: { label: "Edge trim", format: unit, placeholder: "None" },
      qty: {
        label: "Quantity",
        format: "integer",
        placeholder: "Unlimited",
        isHidden: subject === "material",
      },
      pricePerSheet: {
        label: "Price each",
        format: "decimal",
        placeholder: "Optional",
        suffix: currency,
      },
    },
    (values) => closeAfterWrite(onSave(values)),
  );

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) onClose();
  }

  return (
    <KeypadSheet
      {...(recordActions ? EDIT_LABELS : ADD_LABELS)}
      title={`${recordActions ? "Edit" : "Add"} ${subject}`}
      keypad={keypad}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        <TextField
          label="Material"
          placeholder="Such as Birch ply"
          value={material.field.value}
          onChangeText={material.field.onChange}
          error={material.fieldState.error?.message}
          className="flex-1"
          {...keypad.textFieldProps}
        />
        <SelectField
          label="Grain"
          options={GRAIN_OPTIONS}
          value={grain.field.value}
          onChange={grain.field.onChange}
          className="w-[130px]"
        />
      </View>
      <DimensionFieldRow
        keypad={keypad}
        names={["lengthMm", "widthMm", "thicknessMm"]}
      />
      <DimensionFieldRow keypad={keypad} names={["kerfMm", "trimMm"]} />
      <DimensionFieldRow
        keypad={keypad}
        names={
          subject === "sheet" ? ["qty", "pricePerSheet"] : ["pricePerSheet"]
        }
      />
      {recordActions && (
        <RecordActions
          onDuplicate={form.handleSubmit((values) =>
            closeAfterWrite(recordActions.onDuplicate(values)),
          )}
          onDelete={() => closeAfterWrite(recordActions.onDelete())}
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
