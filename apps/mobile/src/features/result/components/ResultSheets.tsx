import type { DiagramTarget } from "@sheetwright/core/diagram/findTarget";
import { findRecutCandidate } from "@sheetwright/core/recuts/recutCandidates";
import {
  findLayoutIndex,
  type ResolvedLayout,
} from "@sheetwright/core/runs/resolveLayouts";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import {
  type ReactElement,
  startTransition,
  useOptimistic,
  useState,
} from "react";
import type { FigureFormat } from "@/features/diagram/arrangeSheetView";
import { SheetTabs } from "@/features/diagram/components/SheetTabs";
import { SheetView } from "@/features/diagram/components/SheetView";
import { ZoomableDiagram } from "@/features/diagram/components/ZoomableDiagram";
import { RecutSheet } from "@/features/recuts/components/RecutSheet";
import { playHaptic } from "@/lib/haptics";
import { TargetDetailsSheet } from "./TargetDetailsSheet";

/** The sheet tabs and the selected sheet, with its figures and its part and offcut details. */
export function ResultSheets({
  layouts,
  cuttingRun,
  unit,
  sheetIndex,
  initialTarget,
  renderFigures,
  onSelectSheet,
}: {
  layouts: ResolvedLayout[];
  cuttingRun: CuttingRun | undefined;
  unit: LengthUnit;
  sheetIndex: number;
  initialTarget: DiagramTarget | null;
  renderFigures: (layout: ResolvedLayout, format: FigureFormat) => ReactElement;
  onSelectSheet: (sheetIndex: number) => void;
}): ReactElement | null {
  const layoutIndex = findLayoutIndex(layouts, sheetIndex);
  const [target, setTarget] = useState(initialTarget);
  const [spoiledInstance, setSpoiledInstance] = useState<PartInstance | null>(
    null,
  );
  const [tabIndex, setTabIndex] = useOptimistic(layoutIndex);
  const layout = layouts.at(layoutIndex);
  if (!layout) return null;

  const instance =
    cuttingRun &&
    target?.part &&
    findRecutCandidate(cuttingRun, sheetIndex, target.bounds);

  /** The tab responds first, and a quick second tap interrupts the drawing. */
  function selectTab(index: number): void {
    startTransition(() => {
      setTabIndex(index);
      onSelectSheet(layouts[index].firstSheetIndex);
    });
  }

  function markAsSpoiled(partInstance: PartInstance): void {
    setTarget(null);
    setSpoiledInstance(partInstance);
  }

  function selectTarget(nextTarget: DiagramTarget): void {
    playHaptic("selection");
    setTarget(nextTarget);
    // Overrides a tab whose sheet is still being drawn.
    onSelectSheet(sheetIndex);
  }

  return (
    <>
      <SheetTabs
        layouts={layouts}
        selectedIndex={tabIndex}
        onSelect={selectTab}
      />
      <SheetView
        sheetBounds={layout.stock.bounds}
        renderDiagram={({ width, height }) => (
          <ZoomableDiagram
            layout={layout}
            unit={unit}
            width={width}
            height={height}
            selectedBounds={target?.bounds}
            onSelect={selectTarget}
          />
        )}
        renderFigures={(format) => renderFigures(layout, format)}
      />
      {target && (
        <TargetDetailsSheet
          target={target}
          cuttingRun={cuttingRun}
          layout={layout}
          unit={unit}
          onRecut={instance ? () => markAsSpoiled(instance) : undefined}
          onClose={() => setTarget(null)}
        />
      )}
      {spoiledInstance && cuttingRun && (
        <RecutSheet
          run={cuttingRun}
          instance={spoiledInstance}
          unit={unit}
          origin="result"
          onClose={() => setSpoiledInstance(null)}
        />
      )}
    </>
  );
}
