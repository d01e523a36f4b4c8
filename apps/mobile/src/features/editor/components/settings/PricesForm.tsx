import { zodResolver } from "@hookform/resolvers/zod";
import {
  getPricesFormValues,
  LABOUR_BASIS_OPTIONS,
  type PriceField,
  pricesFormSchema,
} from "@sheetwright/core/editor/pricesForm";
import type { Project } from "@sheetwright/core/records/project";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { KeypadSheet } from "@/components/KeypadSheet";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useDimensionKeypad } from "@/components/useDimensionKeypad";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { useRecordStore } from "@/records/recordStoreContext";
import { useCurrency } from "@/records/useCurrency";
import { updateProjectSettings } from "../../actions/updateProjectSettings";

interface PricesFormProps {
  project: Project;
  initialField: PriceField;
  onClose: () => void;
}

export function PricesForm({
  project,
  initialField,
  onClose,
}: PricesFormProps): ReactElement {
  const store = useRecordStore();
  const currency = useCurrency();
  // Comparing with the project as it was opened saves only the fields that were edited here.
  const [openedProject] = useState(project);
  const form = useForm({
    defaultValues: getPricesFormValues(openedProject),
    resolver: zodResolver(pricesFormSchema),
  });
  const { field: labourBasis } = useController({
    control: form.control,
    name: "labourBasis",
  });
  const keypad = useDimensionKeypad(
    form,
    {
      bandPricePerM: {
        label: "Edge band",
        format: "decimal",
        placeholder: "No price",
        suffix: `${currency} per metre`,
      },
      labourRate: {
        label: "Labour",
        format: "decimal",
        placeholder: "No charge",
        suffix: `${currency} per ${labourBasis.value}`,
      },
      marginPct: {
        label: "Margin (added to cost)",
        format: "decimal",
        placeholder: "None",
        suffix: "%",
      },
    },
    (prices) =>
      closeAfterWrite(
        updateProjectSettings(store, openedProject, prices),
        onClose,
      ),
    initialField,
  );

  return (
    <KeypadSheet
      title="Prices"
      keypad={keypad}
      submitLabel="Save"
      submitIcon={CheckIcon}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <DimensionFieldRow keypad={keypad} names={["bandPricePerM"]} />
      <DimensionFieldRow keypad={keypad} names={["labourRate"]} />
      <SegmentedControl
        options={LABOUR_BASIS_OPTIONS}
        value={labourBasis.value}
        onChange={labourBasis.onChange}
      />
      <DimensionFieldRow keypad={keypad} names={["marginPct"]} />
    </KeypadSheet>
  );
}
