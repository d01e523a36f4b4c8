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
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { KeypadSheet } from "@/components/KeypadSheet";
import { Text } from "@/components/Text";
import { useDimensionKeypad } from "@/components/useDimensionKeypad";
import { useCurrency } from "@/records/useCurrency";
import { RecordActions } from "../RecordActions";
import { MaterialGrainRow } from "./MaterialGrainRow";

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
  const [hasAllowance, setHasAllowance] = useState(draft.allowanceMm > 0);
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
      allowanceMm: {
        label: "Allowance per edge",
        format: unit,
        placeholder: "None",
        isHidden: !hasAllowance,
      },
    },
    (values) => closeAfterWrite(onSave(values)),
  );

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) onClose();
  }

  function showAllowance(): void {
    setHasAllowance(true);
    keypad.focusField("allowanceMm");
  }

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
      <DimensionFieldRow keypad={keypad} names={["kerfMm", "trimMm"]} />
      <DimensionFieldRow
        keypad={keypad}
        names={
          subject === "sheet" ? ["qty", "pricePerSheet"] : ["pricePerSheet"]
        }
      />
      {hasAllowance ? (
        <>
          <DimensionFieldRow keypad={keypad} names={["allowanceMm"]} />
          <Text variant="caption" className="text-gray-10 px-1">
            Parts are cut this much larger, for grinding or planing.
          </Text>
        </>
      ) : (
        <View className="flex-row">
          <Chip
            label="Grinding or planing allowance"
            icon={PlusIcon}
            onPress={showAllowance}
          />
        </View>
      )}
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
