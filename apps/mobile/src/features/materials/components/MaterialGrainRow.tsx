import type { Grain } from "@sheetwright/solver/model/job";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SelectField } from "@/components/SelectField";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { GRAIN_OPTIONS } from "../grainOptions";

/** The part of a `useController` result that a field needs. */
interface FieldController<Value> {
  field: { value: Value; onChange: (value: Value) => void };
  fieldState: { error?: { message?: string } };
}

interface MaterialGrainRowProps extends Omit<TextFieldProps, "label"> {
  material: FieldController<string>;
  grain: FieldController<Grain>;
}

/** The first row of the sheet and remnant forms. Other props go to the material's field. */
export function MaterialGrainRow({
  material,
  grain,
  ...textFieldProps
}: MaterialGrainRowProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <TextField
        label="Material"
        value={material.field.value}
        onChangeText={material.field.onChange}
        error={material.fieldState.error?.message}
        className="flex-1"
        {...textFieldProps}
      />
      <SelectField
        label="Grain"
        options={GRAIN_OPTIONS}
        value={grain.field.value}
        onChange={grain.field.onChange}
        className="w-[130px]"
      />
    </View>
  );
}
