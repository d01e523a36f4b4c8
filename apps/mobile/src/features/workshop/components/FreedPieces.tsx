import { getPartCodeIndex } from "@sheetwright/core/projects/partCode";
import { formatInstanceNumber } from "@sheetwright/core/recuts/describeRecut";
import { getPartTint } from "@sheetwright/core/theme/palette";
import {
  describeFreedPieces,
  listFreedReusableOffcuts,
} from "@sheetwright/core/workshop/describeStep";
import { uniq } from "es-toolkit/array/uniq";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { useThemeColors } from "@/lib/theme";
import { FACT_MAX_FONT_SCALE } from "../hooks/useWorkshopLayout";
import { formatFactSize, StepFact } from "./StepFact";
import type { StepProps } from "./types";

const LABEL = "This cut frees";

function PartCodeChip({ code }: { code: string }): ReactElement {
  const { fill } = getPartTint(useThemeColors(), getPartCodeIndex(code));
  return (
    <View
      className="min-h-7 min-w-7 items-center justify-center rounded-lg px-1"
      style={{ backgroundColor: fill }}
    >
      <Text
        weight="bold"
        maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
        className="text-part-text"
      >
        {code}
      </Text>
    </View>
  );
}

/** The part, strip or offcut that comes free in a step. */
export function FreedPieces({
  workshop: { sheet },
  stepIndex,
  unit,
}: StepProps): ReactElement {
  const step = sheet.steps[stepIndex];
  const instances = sheet.instances.filter(
    (instance) => instance.stepIndex === stepIndex,
  );
  const offcutNotes =
    listFreedReusableOffcuts(sheet, step).length > 0 ? ["+ usable offcut"] : [];

  if (instances.length === 0) {
    const bounds = step.kind === "trim" ? undefined : step.fence?.bounds;
    const sizeNotes = bounds ? [formatFactSize(bounds.w, bounds.h, unit)] : [];
    return (
      <StepFact
        label={LABEL}
        value={describeFreedPieces(sheet, step)}
        notes={[...sizeNotes, ...offcutNotes]}
      />
    );
  }

  const [firstInstance, ...otherInstances] = instances;
  const { part, isOutdated } = firstInstance;
  const otherCodes = uniq(otherInstances.map((other) => other.part.code));
  return (
    <StepFact
      label={LABEL}
      leading={<PartCodeChip code={part.code} />}
      value={part.name || "Part"}
      notes={[
        formatFactSize(part.lengthMm, part.widthMm, unit),
        isOutdated ? "No longer needed" : formatInstanceNumber(firstInstance),
        ...(otherInstances.length > 0
          ? [`+ ${otherInstances.length} more: ${otherCodes.join(", ")}`]
          : offcutNotes),
      ]}
    />
  );
}
