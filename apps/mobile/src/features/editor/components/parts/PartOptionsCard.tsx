import type { PartFormValues } from "@sheetwright/core/editor/partForm";
import { getShapeName } from "@sheetwright/core/shapes/catalog";
import type { DraftGeometry } from "@sheetwright/core/shapes/shapeForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { Edge } from "@sheetwright/solver/model/job";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Switch } from "@/components/Switch";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ShapePicker } from "@/features/shapes/components/ShapePicker";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";
import type { PartForm } from "../../hooks/usePartForm";
import { BandEdgePicker } from "./BandEdgePicker";

const SWITCHES = [
  { name: "grainLocked", label: "Grain lock" },
  { name: "rotationAllowed", label: "Can rotate" },
] as const;

interface PartOptionsCardProps {
  partForm: PartForm;
  values: PartFormValues;
  geometry: DraftGeometry;
  unit: LengthUnit;
  tintIndex: number;
  /** The band that a tap puts on an edge. */
  newBandId: string;
}

/** Banding, grain, rotation and shape. */
export function PartOptionsCard({
  partForm,
  values,
  geometry,
  unit,
  tintIndex,
  newBandId,
}: PartOptionsCardProps): ReactElement {
  const { form, updateValues, updateGeometry } = partForm;
  const { gray } = useThemeColors();
  const [isPickingShape, setIsPickingShape] = useState(false);
  const shapeName = getShapeName(values.shapeId);

  function toggleEdge(edge: Edge): void {
    // `values` is deferred, so it can lack the previous tap.
    const bandEdges = form.getValues("bandEdges");
    const bandId = bandEdges[edge] === null ? newBandId : null;
    updateValues({ bandEdges: { ...bandEdges, [edge]: bandId } });
  }

  return (
    <Card className="flex-row rounded-xl">
      <View className="flex-1 items-center justify-center py-2">
        <BandEdgePicker
          geometry={geometry}
          tintIndex={tintIndex}
          grainLocked={values.grainLocked}
          value={values.bandEdges}
          onToggle={toggleEdge}
        />
        <Text
          variant="caption"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="text-gray-10 px-1 text-center"
        >
          Tap an edge to band it
        </Text>
      </View>
      <View className="border-gray-4 w-1/2 min-w-[148px] border-l">
        {SWITCHES.map(({ name, label }) => (
          <View
            key={name}
            className="border-gray-4 min-h-11 flex-row items-center gap-1 border-b px-3"
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              weight="medium"
              className="flex-1"
            >
              {label}
            </Text>
            <Switch
              label={label}
              value={values[name]}
              onValueChange={(value) => updateValues({ [name]: value })}
            />
          </View>
        ))}
        <Touchable
          aria-label={`Shape, ${shapeName}`}
          onPress={() => setIsPickingShape(true)}
          className="web:-outline-offset-2 active:bg-gray-3 min-h-11 grow flex-row items-center gap-1 px-3"
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            weight="medium"
            className="flex-1"
          >
            {shapeName}
          </Text>
          <CaretRightIcon size={14} weight="bold" color={gray[10]} />
        </Touchable>
      </View>
      {isPickingShape && (
        <ShapePicker
          value={geometry}
          unit={unit}
          partName={values.name}
          onSelect={(selectedGeometry) => {
            updateGeometry(selectedGeometry);
            setIsPickingShape(false);
          }}
          onClose={() => setIsPickingShape(false)}
        />
      )}
    </Card>
  );
}
