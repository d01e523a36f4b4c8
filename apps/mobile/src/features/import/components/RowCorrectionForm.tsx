import { zodResolver } from "@hookform/resolvers/zod";
import { describeRowIssue } from "@sheetwright/core/import/describeRow";
import type { ImportRow } from "@sheetwright/core/import/parseRows";
import {
  buildCorrection,
  createCorrectionFormSchema,
  getCorrectionFormValues,
  type RowCorrection,
  type RowValues,
  VALUE_NAMES,
} from "@sheetwright/core/import/rowCorrection";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { InlineError } from "@/components/InlineError";
import { KeypadSheet } from "@/components/KeypadSheet";
import { TextField } from "@/components/TextField";
import { useDimensionKeypad } from "@/components/useDimensionKeypad";

const MAX_QUOTE_LENGTH = 60;

interface RowCorrectionFormProps {
  row: ImportRow;
  unit: LengthUnit;
  onSave: (correction: RowCorrection) => void;
  onClose: () => void;
}

export function RowCorrectionForm({
  row,
  unit,
  onSave,
  onClose,
}: RowCorrectionFormProps): ReactElement {
  const { issue, rowNumber } = row;
  const invalidText = issue?.field
    ? row.numbers[issue.field].text.slice(0, MAX_QUOTE_LENGTH)
    : "";
  const form = useForm({
    defaultValues: getCorrectionFormValues(row, unit),
    resolver: zodResolver(createCorrectionFormSchema(row, unit)),
  });
  const name = useController({ control: form.control, name: "name" });
  const keypad = useDimensionKeypad(
    form,
    {
      lengthMm: { label: "Length", format: unit },
      widthMm: { label: "Width", format: unit },
      qty: { label: "Quantity", format: "integer" },
      thicknessMm: {
        label: "Thickness",
        format: unit,
        placeholder: "Optional",
      },
    },
    saveCorrection,
    VALUE_NAMES[issue?.field ?? "length"],
  );

  function saveCorrection(values: RowValues): void {
    onSave(buildCorrection(row, values));
    onClose();
  }

  return (
    <KeypadSheet
      title={`${issue ? "Fix" : "Edit"} row ${rowNumber}`}
      keypad={keypad}
      submitLabel="Save"
      submitIcon={CheckIcon}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      {issue && (
        <InlineError
          message={
            describeRowIssue(rowNumber, issue) +
            (invalidText && ` (“${invalidText}”)`)
          }
        />
      )}
      <TextField
        label="Name"
        placeholder="Optional"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        {...keypad.textFieldProps}
      />
      <DimensionFieldRow keypad={keypad} names={["lengthMm", "widthMm"]} />
      <DimensionFieldRow keypad={keypad} names={["qty", "thicknessMm"]} />
    </KeypadSheet>
  );
}
