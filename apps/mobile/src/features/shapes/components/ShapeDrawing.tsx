import {
  type Dimension,
  type DimensionedDrawing,
  findDimensionedSegments,
} from "@sheetwright/core/shapes/dimensionedDrawing";
import {
  formatOutlinePath,
  formatSegmentsPath,
} from "@sheetwright/core/shapes/svgPath";
import type { PartTint } from "@sheetwright/core/theme/palette";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";
import { DimensionLine } from "./DimensionLine";

interface ShapeDrawingProps {
  drawing: DimensionedDrawing;
  width: number;
  height: number;
  tint: PartTint;
  focusedFieldKey: string;
}

/** Returns lines across `bounds` at both ends of a dimension. */
function formatExtensionLinesPath(
  { axis, start, end }: Dimension,
  bounds: Rectangle,
): string {
  return [start, end]
    .map(({ x, y }) =>
      axis === "x"
        ? `M${x} ${bounds.y}v${bounds.h}`
        : `M${bounds.x} ${y}h${bounds.w}`,
    )
    .join("");
}

export function ShapeDrawing({
  drawing,
  width,
  height,
  tint,
  focusedFieldKey,
}: ShapeDrawingProps): ReactElement {
  const { accent, gray } = useThemeColors();
  const { outline, dimensions } = drawing;
  const { bounds } = outline;
  const focusedDimension = dimensions.find(
    ({ fieldKey }) => fieldKey === focusedFieldKey,
  );

  return (
    <Svg width={width} height={height} fill="none">
      <Rect
        x={bounds.x}
        y={bounds.y}
        width={bounds.w}
        height={bounds.h}
        stroke={gray[8]}
        strokeDasharray={[3, 3]}
      />
      <Path
        d={formatOutlinePath(outline)}
        fill={tint.fill}
        stroke={tint.stroke}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {focusedDimension && (
        <G stroke={accent[9]}>
          <Path
            d={formatExtensionLinesPath(focusedDimension, bounds)}
            strokeOpacity={0.55}
            strokeDasharray={[3, 3]}
          />
          <Path
            d={formatSegmentsPath(
              findDimensionedSegments(outline, focusedDimension),
            )}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
      {dimensions.map((dimension) => (
        <DimensionLine
          key={dimension.fieldKey}
          dimension={dimension}
          focused={dimension === focusedDimension}
        />
      ))}
    </Svg>
  );
}
