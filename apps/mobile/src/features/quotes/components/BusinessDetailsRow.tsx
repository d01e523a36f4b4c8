import { zodResolver } from "@hookform/resolvers/zod";
import { formatNumberText } from "@sheetwright/core/editor/fieldText";
import { businessFormSchema } from "@sheetwright/core/quotes/quoteForms";
import type { BusinessSettings } from "@sheetwright/core/records/workspaceSettings";
import { pickBy } from "es-toolkit/object/pickBy";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { FormSheet } from "@/components/FormSheet";
import { FormTextField } from "@/components/FormTextField";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useBusinessSettings } from "@/records/useBusinessSettings";
import { updateWorkspaceSettings } from "@/records/workspaceSettings";

interface BusinessDetailsProps {
  /** Called after a change of the workspace's tax has been saved. */
  onTaxChange?: (tax: Pick<BusinessSettings, "taxName" | "taxPct">) => void;
}

function BusinessDetailsForm({
  onTaxChange,
  onClose,
}: BusinessDetailsProps & { onClose: () => void }): ReactElement {
  const store = useRecordStore();
  const settings = useBusinessSettings();
  const workspace = useCurrentWorkspace();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { ...settings, taxPct: formatNumberText(settings.taxPct) },
    resolver: zodResolver(businessFormSchema),
  });
  const { isDirty, dirtyFields } = formState;

  async function saveSettings(values: BusinessSettings): Promise<void> {
    const editedValues = pickBy(
      values,
      (_, fieldName) => fieldName in dirtyFields,
    );
    if (
      !(await runUserAction(() => updateWorkspaceSettings(store, editedValues)))
    )
      return;

    if (dirtyFields.taxName || dirtyFields.taxPct)
      onTaxChange?.({ taxName: values.taxName, taxPct: values.taxPct });
    onClose();
  }

  return (
    <FormSheet
      title="Business details"
      hasUnsavedChanges={isDirty}
      onSubmit={handleSubmit(saveSettings)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        placeholder={workspace?.name}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contactDetails"
        label="Contact details"
        placeholder="Address, phone, e-mail, tax number"
        multiline
      />
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="taxName"
          label="Tax name"
          placeholder="VAT, GST"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="taxPct"
          label="Tax rate"
          placeholder="No tax"
          suffix="%"
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <Text variant="caption" className="text-gray-10 px-1">
        These details head every quote in this workspace. New quotes start with
        this tax rate.
      </Text>
    </FormSheet>
  );
}

export function BusinessDetailsRow({
  onTaxChange,
}: BusinessDetailsProps): ReactElement {
  const { businessName } = useBusinessSettings();
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Business details"
        subtitle={businessName || "Your letterhead and tax rate"}
        numberOfLines={1}
        chevron
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <BusinessDetailsForm
          onTaxChange={onTaxChange}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
