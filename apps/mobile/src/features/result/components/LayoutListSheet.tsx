import { formatSheetName } from "@sheetwright/core/runs/formatFigures";
import { countSheetParts } from "@sheetwright/core/runs/partCounts";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import { LayoutOffcuts } from "@/features/remnants/components/LayoutOffcuts";
import { PartCountList } from "./PartCountList";

export type LayoutListKind = "parts" | "offcuts";

interface LayoutListSheetProps {
  kind: LayoutListKind;
  layout: ResolvedLayout;
  cuttingRun: CuttingRun | undefined;
  unit: LengthUnit;
  onClose: () => void;
}

/** The part list or the offcut list of one sheet. */
export function LayoutListSheet({
  kind,
  layout,
  cuttingRun,
  unit,
  onClose,
}: LayoutListSheetProps): ReactElement {
  const sheetProps = {
    visible: true,
    accessory: <Badge label={formatSheetName(layout)} />,
    onClose,
  };
  if (kind === "offcuts") {
    return (
      <BottomSheet {...sheetProps} title="Keep offcuts">
        {cuttingRun && (
          <LayoutOffcuts run={cuttingRun} layout={layout} unit={unit} />
        )}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={layout.count > 1 ? "Parts on each sheet" : "Parts on this sheet"}
      scrollable={false}
    >
      <PartCountList partCounts={countSheetParts(layout)} unit={unit} />
    </BottomSheet>
  );
}
