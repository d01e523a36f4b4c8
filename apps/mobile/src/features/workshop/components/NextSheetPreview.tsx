import { formatSize } from "@sheetwright/core/units/formatLength";
import { describeSheetStock } from "@sheetwright/core/workshop/describeStep";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { StepFact } from "./StepFact";
import type { WorkshopProps } from "./types";

/** The sheet to fetch after a finished one. */
export function NextSheetPreview({
  workshop: { run, nextSheetStep },
  unit,
}: WorkshopProps): ReactElement | null {
  if (!nextSheetStep) return null;

  const nextSheet = run.sheets[nextSheetStep.sheetIndex];
  const { w, h } = nextSheet.layout.stock.bounds;
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pb-3.5">
      <StepFact
        label={`Take sheet ${nextSheet.sheetIndex + 1}`}
        value={formatSize(w, h, unit)}
        notes={[describeSheetStock(run, nextSheet, unit)]}
      />
      <SheetThumbnail layout={nextSheet.layout} width={96} height={50} />
    </View>
  );
}
