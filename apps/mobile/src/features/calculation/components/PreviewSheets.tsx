import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { CrossFade } from "@/features/diagram/components/CrossFade";
import { SheetTabs } from "@/features/diagram/components/SheetTabs";
import { SheetView } from "@/features/diagram/components/SheetView";
import { StaticDiagram } from "@/features/diagram/components/StaticDiagram";
import { describeDiagram } from "@/features/diagram/describeDiagram";
import type { Preview } from "../calculationState";
import { PreviewFigures } from "./PreviewFigures";

const CROSS_FADE_MS = 200;

interface PreviewSheetsProps {
  preview: Preview;
  iterationCount: number;
  unit: LengthUnit;
}

/** The best layout so far, in the position where Result will show it. */
export function PreviewSheets(props: PreviewSheetsProps): ReactElement | null {
  const { preview, unit } = props;
  const [requestedIndex, setRequestedIndex] = useState(0);
  // A better layout can have fewer sheets.
  const layoutIndex = Math.min(requestedIndex, preview.layouts.length - 1);
  const layout = preview.layouts.at(layoutIndex);
  if (!layout) return null;

  return (
    <>
      <SheetTabs
        layouts={preview.layouts}
        selectedIndex={layoutIndex}
        onSelect={setRequestedIndex}
      />
      <SheetView
        sheetBounds={layout.stock.bounds}
        renderDiagram={(size) => (
          <View
            accessible
            role="img"
            aria-label={describeDiagram(layout, unit)}
            className="flex-1"
          >
            <CrossFade contentKey={preview.version} durationMs={CROSS_FADE_MS}>
              <StaticDiagram
                layout={layout}
                unit={unit}
                labels="codes"
                hasRulers
                {...size}
              />
            </CrossFade>
          </View>
        )}
        renderFigures={(format) => (
          <PreviewFigures {...props} format={format} />
        )}
      />
    </>
  );
}
