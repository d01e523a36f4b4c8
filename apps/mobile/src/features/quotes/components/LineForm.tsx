import { zodResolver } from "@hookform/resolvers/zod";
import { formatNumberText } from "@sheetwright/core/editor/fieldText";
import { LABOUR_BASIS_OPTIONS } from "@sheetwright/core/editor/pricesForm";
import { getLabourQuantity } from "@sheetwright/core/quotes/createQuote";
import { UNIT_NAMES } from "@sheetwright/core/quotes/quantities";
import {
  createLineFormSchema,
  getLineFormValues,
  removeLine,
  upsertLine,
} from "@sheetwright/core/quotes/quoteForms";
import type { QuoteContent, QuoteLine } from "@sheetwright/core/records/quote";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { FormSheet } from "@/components/FormSheet";
import { FormTextField } from "@/components/FormTextField";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { QuoteEditor } from "../hooks/useQuoteEditor";

interface LineFormProps {
  editor: QuoteEditor;
  line: QuoteLine;
  onClose: () => void;
}

export function LineForm({
  editor: { quote, source, updateQuote },
  line,
  onClose,
}: LineFormProps): ReactElement {
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: getLineFormValues(line, quote.currency),
    resolver: zodResolver(createLineFormSchema(quote.currency)),
  });
  const unit = useWatch({ control, name: "unit" });
  const isNew = !quote.lines.some(({ id }) => id === line.id);
  const numberFieldProps = {
    control,
    inputMode: "decimal",
    selectTextOnFocus: true,
    className: "flex-1",
  } as const;

  function selectLabourBasis(basis: QuoteLine["unit"]): void {
    setValue("unit", basis, { shouldDirty: true });
    setValue(
      "qty",
      formatNumberText(
        basis === line.unit ? line.qty : getLabourQuantity(source, basis),
      ),
    );
  }

  function applyAndClose(changedQuote: QuoteContent): void {
    updateQuote(changedQuote);
    onClose();
  }

  const submitLine = handleSubmit((changedLine) =>
    applyAndClose(upsertLine(quote, changedLine)),
  );

  return (
    <FormSheet
      title={isNew ? "Add line" : "Edit line"}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitLine}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label="Description"
        placeholder="Delivery, hinges, fitting"
        autoFocus={isNew}
      />
      <FormTextField
        control={control}
        name="detail"
        label="Details"
        placeholder="Optional"
      />
      {line.kind === "labour" && (
        <SegmentedControl
          options={LABOUR_BASIS_OPTIONS}
          value={unit}
          onChange={selectLabourBasis}
        />
      )}
      <View className="flex-row gap-2">
        <FormTextField
          {...numberFieldProps}
          name="qty"
          label="Quantity"
          suffix={UNIT_NAMES[unit].plural}
        />
        <FormTextField
          {...numberFieldProps}
          name="unitCost"
          label={`Cost per ${UNIT_NAMES[unit].rate}`}
          suffix={quote.currency}
          autoFocus={!isNew && !line.unitCostMinor}
          onSubmitEditing={() => submitLine()}
        />
      </View>
      {line.kind === "extra" && !isNew && (
        <Button
          label="Remove line"
          variant="destructiveText"
          icon={TrashIcon}
          onPress={() => applyAndClose(removeLine(quote, line.id))}
        />
      )}
    </FormSheet>
  );
}
