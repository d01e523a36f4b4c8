import { formatSheetName } from "@sheetwright/core/runs/formatFigures";
import { countSheetParts } from "@sheetwright/core/runs/partCounts";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { type ReactElement, useState } from "react";
import { Badge } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import type { FigureFormat } from "@/features/diagram/arrangeSheetView";
import { LayoutOffcuts } from "@/features/remnants/components/LayoutOffcuts";
import { PartCountList } from "./PartCountList";
import { SheetFigures } from "./SheetFigures";

interface SheetDetailsProps {
  layout: ResolvedLayout;
  cuttingRun: CuttingRun | undefined;
  unit: LengthUnit;
  format: FigureFormat;
}

/** One sheet's figures, with the part list and the offcut list that they open. */
export function SheetDetails({
  layout,
  cuttingRun,
  unit,
  format,
}: SheetDetailsProps): ReactElement {
  const [isPartListOpen, setIsPartListOpen] = useState(false);
  const [isOffcutListOpen, setIsOffcutListOpen] = useState(false);

  return (
    <>
      <SheetFigures
        layout={layout}
        unit={unit}
        format={format}
        remnantLocation={
          cuttingRun?.remnantsById.get(layout.remnantId ?? "")?.location
        }
        onOpenOffcutList={() => setIsOffcutListOpen(true)}
        onOpenPartList={() => setIsPartListOpen(true)}
      />
      {isOffcutListOpen && cuttingRun && (
        <BottomSheet
          visible
          onClose={() => setIsOffcutListOpen(false)}
          title="Keep offcuts"
          accessory={<Badge label={formatSheetName(layout)} />}
        >
          <LayoutOffcuts run={cuttingRun} layout={layout} unit={unit} />
        </BottomSheet>
      )}
      {isPartListOpen && (
        <BottomSheet
          visible
          onClose={() => setIsPartListOpen(false)}
          title={
            layout.count > 1 ? "Parts on each sheet" : "Parts on this sheet"
          }
          accessory={<Badge label={formatSheetName(layout)} />}
          scrollable={false}
        >
          <PartCountList partCounts={countSheetParts(layout)} unit={unit} />
        </BottomSheet>
      )}
    </>
  );
}
