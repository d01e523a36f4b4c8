import { zodResolver } from "@hookform/resolvers/zod";
import type { BandDraft } from "@sheetwright/core/bands/bandForm";
import {
  createBandFormSchema,
  getBandFormValues,
} from "@sheetwright/core/bands/bandForm";
import { getBandUnit } from "@sheetwright/core/bands/formatBand";
import {
  createLengthTextSchema,
  formatLengthText,
} from "@sheetwright/core/editor/fieldText";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { KeypadSheet } from "@/components/KeypadSheet";
import { RecordActions } from "@/components/RecordActions";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { UnitSwitch } from "@/components/UnitSwitch";
import { useDimensionKeypad } from "@/components/useDimensionKeypad";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { useCurrency } from "@/records/useCurrency";

const LENGTH_FIELDS = ["thicknessMm", "overhangMm"] as const;

/** Each write resolves to whether it was saved. The form stays open after a failure. */
interface BandFormProps {
  draft?: Partial<BandDraft>;
  /** Applies to a saved thickness. A new band starts in millimetres, and the form has its own unit switch. */
  preferredUnit: LengthUnit;
  onSave: (draft: BandDraft) => Promise<boolean>;
  /** Given when the form edits a saved band. */
  recordActions?: {
    onDuplicate: (draft: BandDraft) => Promise<boolean>;
    onDelete: () => Promise<boolean>;
  };
  onClose: () => void;
}

export function BandForm({
  draft = {},
  preferredUnit,
  onSave,
  recordActions,
  onClose,
}: BandFormProps): ReactElement {
  const currency = useCurrency();
  const [unit, setUnit] = useState(
    draft.thicknessMm ? getBandUnit(draft.thicknessMm, preferredUnit) : "mm",
  );
  const [exactDraft, setExactDraft] = useState(draft);
  const form = useForm({
    defaultValues: getBandFormValues(draft, unit),
    resolver: zodResolver(createBandFormSchema(exactDraft, unit)),
  });
  const name = useController({ control: form.control, name: "name" });
  const keypad = useDimensionKeypad(
    form,
    {
      thicknessMm: { label: "Thickness", format: unit },
      overhangMm: { label: "Overhang", format: unit, placeholder: "None" },
      pricePerM: {
        label: "Per metre",
        format: "decimal",
        placeholder: "No price",
        suffix: currency,
      },
    },
    (values) => closeAfterWrite(onSave(values), onClose),
  );

  function changeUnit(nextUnit: LengthUnit): void {
    const nextDraft = { ...exactDraft };
    for (const field of LENGTH_FIELDS) {
      const { data: lengthMm } = createLengthTextSchema(
        unit,
        exactDraft[field],
      ).safeParse(form.getValues(field));
      if (!lengthMm) continue;
      nextDraft[field] = lengthMm;
      form.setValue(field, formatLengthText(lengthMm, nextUnit));
    }
    form.clearErrors();
    setExactDraft(nextDraft);
    setUnit(nextUnit);
  }

  return (
    <KeypadSheet
      title={recordActions ? "Edit band" : "Add band"}
      keypad={keypad}
      submitLabel={recordActions ? "Save" : "Add"}
      submitIcon={recordActions ? CheckIcon : PlusIcon}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <View className="flex-row items-start gap-2">
        <TextField
          label="Band name"
          placeholder="Oak ABS"
          value={name.field.value}
          onChangeText={name.field.onChange}
          error={name.fieldState.error?.message}
          className="flex-1"
          {...keypad.textFieldProps}
        />
        <View className="pt-3">
          <UnitSwitch value={unit} onChange={changeUnit} />
        </View>
      </View>
      <DimensionFieldRow
        keypad={keypad}
        names={["thicknessMm", "overhangMm", "pricePerM"]}
      />
      <Text variant="caption" className="text-gray-10 px-1">
        The thickness comes off the cut size
        {recordActions ? " in every project that uses this band" : ""}. Overhang
        is the extra length that you trim off each edge.
      </Text>
      {recordActions && (
        <RecordActions
          onDuplicate={form.handleSubmit((values) =>
            closeAfterWrite(recordActions.onDuplicate(values), onClose),
          )}
          onDelete={() => closeAfterWrite(recordActions.onDelete(), onClose)}
        />
      )}
    </KeypadSheet>
  );
}
