import { resolveMaterial } from "@sheetwright/core/editor/projectMaterials";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { InlineError } from "@/components/InlineError";
import { SelectField } from "@/components/SelectField";
import { TextField } from "@/components/TextField";
import type { PartForm } from "../../hooks/usePartForm";
import { getMaterialSelectProps } from "../../materialSelectProps";
import { PartOptionsCard } from "./PartOptionsCard";

interface PartFieldsProps {
  partForm: PartForm;
  inputs: ProjectInputs;
  tintIndex: number;
}

export function PartFields({
  partForm,
  inputs: { project, sheets },
  tintIndex,
}: PartFieldsProps): ReactElement {
  const { form, keypad, values, updateValues } = partForm;
  const { errors } = form.formState;
  const material = resolveMaterial(values, sheets);

  return (
    <>
      <View className="flex-row gap-2">
        <TextField
          label="Name"
          placeholder="Optional"
          value={values.name}
          onChangeText={(name) => updateValues({ name })}
          error={errors.name?.message}
          className="flex-1"
          {...keypad.textFieldProps}
        />
        <SelectField
          label="Material"
          placeholder={sheets.length === 0 ? "No sheets yet" : "Choose"}
          disabled={sheets.length === 0}
          value={material ? getMaterialKey(material) : null}
          className="shrink grow-[1.52] basis-2"
          {...getMaterialSelectProps(sheets, project.unit, updateValues)}
        />
      </View>
      <DimensionFieldRow
        keypad={keypad}
        names={["lengthMm", "widthMm", "qty"]}
      />
      {errors.shapeId?.message ? (
        <InlineError message={errors.shapeId.message} />
      ) : null}
      <PartOptionsCard
        partForm={partForm}
        unit={project.unit}
        tintIndex={tintIndex}
      />
    </>
  );
}
