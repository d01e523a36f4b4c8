import type { DiagramTarget } from "@sheetwright/core/diagram/findTarget";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { formatSheetName } from "@sheetwright/core/runs/formatFigures";
import { countSheetParts } from "@sheetwright/core/runs/partCounts";
import {
  findLayoutIndex,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { type ReactElement, useMemo, useState } from "react";
import { Badge } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import { SheetTabs } from "@/features/diagram/components/SheetTabs";
import { SheetView } from "@/features/diagram/components/SheetView";
import { ZoomableDiagram } from "@/features/diagram/components/ZoomableDiagram";
import { LayoutOffcuts } from "@/features/remnants/components/LayoutOffcuts";
import { playHaptic } from "@/lib/haptics";
import { PartCountList } from "./PartCountList";
import { SheetFigures } from "./SheetFigures";
import { TargetDetailsSheet } from "./TargetDetailsSheet";

/** The sheet tabs and the selected sheet, with its part list and its part and offcut details. */
export function ResultSheets({
  content,
  cuttingRun,
  unit,
  sheetIndex,
  initialTarget,
  onSelectSheet,
}: {
  content: RunContent;
  cuttingRun: CuttingRun | undefined;
  unit: LengthUnit;
  sheetIndex: number;
  initialTarget: DiagramTarget | null;
  onSelectSheet: (sheetIndex: number) => void;
}): ReactElement | null {
  const layouts = useMemo(() => resolveLayouts(content), [content]);
  const layoutIndex = findLayoutIndex(layouts, sheetIndex);
  const [target, setTarget] = useState(initialTarget);
  const [isPartListOpen, setIsPartListOpen] = useState(false);
  const [isOffcutListOpen, setIsOffcutListOpen] = useState(false);
  const layout = layouts.at(layoutIndex);
  if (!layout) return null;

  function selectTarget(nextTarget: DiagramTarget): void {
    playHaptic("selection");
    setTarget(nextTarget);
  }

  return (
    <>
      <SheetTabs
        layouts={layouts}
        selectedIndex={layoutIndex}
        onSelect={(index) => onSelectSheet(layouts[index].firstSheetIndex)}
      />
      <SheetView
        sheetBounds={layout.stock.bounds}
        renderDiagram={({ width, height }) => (
          <ZoomableDiagram
            // A zoom belongs to one sheet at one size.
            key={`${layoutIndex} ${width} ${height}`}
            layout={layout}
            unit={unit}
            width={width}
            height={height}
            selectedBounds={target?.bounds}
            onSelect={selectTarget}
          />
        )}
        renderFigures={(isBeside) => (
          <SheetFigures
            layout={layout}
            unit={unit}
            isBeside={isBeside}
            remnantLocation={
              cuttingRun?.remnantsById.get(layout.remnantId ?? "")?.location
            }
            onOpenOffcutList={() => setIsOffcutListOpen(true)}
            onOpenPartList={() => setIsPartListOpen(true)}
          />
        )}
      />
      {target && (
        <TargetDetailsSheet
          target={target}
          cuttingRun={cuttingRun}
          layout={layout}
          unit={unit}
          onClose={() => setTarget(null)}
        />
      )}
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
