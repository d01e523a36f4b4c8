import { createSizeResolver } from "@sheetwright/core/bands/partSizes";
import { listUsedBands } from "@sheetwright/core/bands/usedBands";
import type { PartFormValues } from "@sheetwright/core/editor/partForm";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { DraftGeometry } from "@sheetwright/core/shapes/shapeForm";
import { formatSizeValue } from "@sheetwright/core/units/formatLength";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";
import { SelectSheet } from "@/components/SelectSheet";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import { SIZE_KIND_OPTIONS } from "../sizeKindOptions";

interface SizeSummaryProps {
  values: PartFormValues;
  geometry: DraftGeometry;
  inputs: ProjectInputs;
  onChangeIsCutSize: (isCutSize: boolean) => void;
}

/** The finished and the cut size of the part in the form. It renders nothing where the two cannot differ. */
export function SizeSummary({
  values,
  geometry,
  inputs,
  onChangeIsCutSize,
}: SizeSummaryProps): ReactElement | null {
  const { project, sheets, bands } = inputs;
  const { lengthMm, widthMm } = geometry;
  const { gray } = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const canSizesDiffer =
    values.isCutSize ||
    bands.some(isLiveRecord) ||
    listUsedBands(bands, [values]).length > 0 ||
    sheets.some((sheet) => sheet.allowanceMm > 0);
  if (!canSizesDiffer) return null;

  const sizes =
    lengthMm !== null && widthMm !== null
      ? createSizeResolver(inputs)({ ...values, lengthMm, widthMm })
      : null;
  const [finishedText, cutText] = [sizes?.finishedSize, sizes?.cutSize].map(
    (size) =>
      size && Math.min(size.lengthMm, size.widthMm) > 0
        ? formatSizeValue(size.lengthMm, size.widthMm, project.unit)
        : "–",
  );

  return (
    <>
      <Touchable
        aria-label={`Finished size ${finishedText}, cut size ${cutText}`}
        accessibilityHint="Chooses which size you enter"
        onPress={() => setIsOpen(true)}
        className="bg-gray-3 active:bg-gray-4 min-h-12 flex-row items-center gap-1 rounded-xl px-3 py-1.5"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
          <Metric
            label="Finished size"
            value={finishedText}
            size="compact"
            className="min-w-[44%]"
          />
          <Metric
            label={values.isCutSize ? "Cut as entered" : "Cut size"}
            value={cutText}
            size="compact"
            className="min-w-[44%]"
          />
        </View>
        <CaretRightIcon size={14} weight="bold" color={gray[10]} />
      </Touchable>
      <SelectSheet
        visible={isOpen}
        title="Size that you enter"
        options={SIZE_KIND_OPTIONS}
        value={values.isCutSize ? "cut" : "finished"}
        onChange={(sizeKind) => onChangeIsCutSize(sizeKind === "cut")}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
