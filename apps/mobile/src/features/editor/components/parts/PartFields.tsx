import {
  findRecentBandId,
  listBandIds,
} from "@sheetwright/core/bands/bandEdits";
import { parseDraftGeometry } from "@sheetwright/core/editor/partForm";
import { resolveMaterial } from "@sheetwright/core/editor/projectMaterials";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { identity } from "es-toolkit/function/identity";
import type { ReactElement } from "react";
import { useDeferredValue, useMemo } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { DeferredMount } from "@/components/DeferredMount";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { FormTextField } from "@/components/FormTextField";
import { InlineError } from "@/components/InlineError";
import { SelectField } from "@/components/SelectField";
import { BandChip } from "@/features/bands/components/BandChip";
import { SizeSummary } from "@/features/bands/components/SizeSummary";
import { GroupChip } from "@/features/groups/components/GroupChip";
import { getMaterialSelectProps } from "@/features/materials/materialSelectProps";
import type { PartForm } from "../../hooks/usePartForm";
import { PartOptionsCard } from "./PartOptionsCard";

/** Three rows of 44 points, and the border. */
const OPTIONS_CARD_HEIGHT = 134;

interface PartFieldsProps {
  partForm: PartForm;
  inputs: ProjectInputs;
  tintIndex: number;
}

export function PartFields({
  partForm,
  inputs,
  tintIndex,
}: PartFieldsProps): ReactElement {
  const { project, sheets, parts, bands } = inputs;
  const { form, keypad, exactSize, updateValues } = partForm;
  // A field shows a key before the rest of the form follows it.
  const values = useDeferredValue(
    useWatch({ control: form.control, compute: identity }),
  );
  const { errors } = useFormState({ control: form.control, name: "shapeId" });
  const recentBandId = useMemo(() => findRecentBandId(inputs), [inputs]);
  const material = resolveMaterial(values, sheets);
  const geometry = parseDraftGeometry(values, project.unit, exactSize);

  return (
    <>
      <View className="min-h-[60px] flex-row gap-2">
        <DeferredMount>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            placeholder="Optional"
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
        </DeferredMount>
      </View>
      <DimensionFieldRow
        keypad={keypad}
        names={["lengthMm", "widthMm", "qty"]}
      />
      {errors.shapeId?.message ? (
        <InlineError message={errors.shapeId.message} />
      ) : null}
      <View style={{ minHeight: OPTIONS_CARD_HEIGHT }}>
        <DeferredMount>
          <PartOptionsCard
            partForm={partForm}
            values={values}
            geometry={geometry}
            unit={project.unit}
            tintIndex={tintIndex}
            newBandId={listBandIds([values.bandEdges]).at(0) ?? recentBandId}
          />
        </DeferredMount>
      </View>
      <SizeSummary
        values={values}
        geometry={geometry}
        inputs={inputs}
        onChangeIsCutSize={(isCutSize) => updateValues({ isCutSize })}
      />
      <View className="min-h-9 flex-row gap-2">
        <DeferredMount>
          <View className="max-w-[52%]">
            <GroupChip
              value={values.groupName}
              parts={parts}
              onChange={(groupName) => updateValues({ groupName })}
            />
          </View>
          <View className="shrink">
            <BandChip
              value={values.bandEdges}
              bands={bands}
              unit={project.unit}
              onChange={(bandEdges) => updateValues({ bandEdges })}
            />
          </View>
        </DeferredMount>
      </View>
    </>
  );
}
