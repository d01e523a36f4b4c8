import { fitRectangle, getCenter } from "@sheetwright/core/diagram/rectangles";
import {
  type BandEdges,
  RECTANGLE_SHAPE_ID,
} from "@sheetwright/core/records/part";
import { buildOutline } from "@sheetwright/core/shapes/buildOutline";
import { getShape } from "@sheetwright/core/shapes/catalog";
import type { Outline } from "@sheetwright/core/shapes/outline";
import { placeOutline } from "@sheetwright/core/shapes/placeOutline";
import { getSampleGeometry } from "@sheetwright/core/shapes/shape";
import type { DraftGeometry } from "@sheetwright/core/shapes/shapeForm";
import {
  formatEdgesPath,
  formatOutlinePath,
} from "@sheetwright/core/shapes/svgPath";
import { getPartTint } from "@sheetwright/core/theme/palette";
import { EDGES, type Edge } from "@sheetwright/solver/model/job";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { GrainArrow } from "@/components/GrainArrow";
import { Touchable } from "@/components/Touchable";
import { playHaptic } from "@/lib/haptics";
import { useThemeColors } from "@/lib/theme";

const WIDTH = 176;
const HEIGHT = 92;
/** A rectangle keeps this size while its digits are typed, so that its edges stay still. */
const RECTANGLE_BOUNDS = { x: 22, y: 22, w: 132, h: 48 };
const SHAPE_FRAME = { x: 22, y: 15, w: 132, h: 62 };
const MIN_SHAPE_SIDE = 40;

/** `offset` moves an edge's line away from the part; `className` positions its touch target. */
const EDGE_CONTROLS: Record<
  Edge,
  { label: string; offset: string; className: string }
> = {
  top: {
    label: "Band top edge",
    offset: "0 -8",
    className: "inset-x-0 top-0 h-1/2",
  },
  bottom: {
    label: "Band bottom edge",
    offset: "0 8",
    className: "inset-x-0 bottom-0 h-1/2",
  },
  left: {
    label: "Band left edge",
    offset: "-8 0",
    className: "inset-y-6 left-0 w-[32%]",
  },
  right: {
    label: "Band right edge",
    offset: "8 0",
    className: "inset-y-6 right-0 w-[32%]",
  },
};

interface BandEdgePickerProps {
  geometry: DraftGeometry;
  tintIndex: number;
  grainLocked: boolean;
  value: BandEdges;
  onToggle: (edge: Edge) => void;
}

function buildPreviewOutline({
  shapeId,
  shapeParams,
  lengthMm,
  widthMm,
}: DraftGeometry): Outline {
  const geometry =
    lengthMm === null || widthMm === null
      ? getSampleGeometry(getShape(shapeId))
      : { shapeId, shapeParams, lengthMm, widthMm };
  const bounds =
    shapeId === RECTANGLE_SHAPE_ID
      ? RECTANGLE_BOUNDS
      : fitRectangle(geometry, SHAPE_FRAME, MIN_SHAPE_SIDE);
  return placeOutline(buildOutline(geometry), bounds);
}

/** The part with a line beside each edge: solid when banded, dashed when not. Its length runs across. */
export function BandEdgePicker({
  geometry,
  tintIndex,
  grainLocked,
  value,
  onToggle,
}: BandEdgePickerProps): ReactElement {
  const colors = useThemeColors();
  const tint = getPartTint(colors, tintIndex);
  const outline = buildPreviewOutline(geometry);
  const edges = EDGES.filter((edge) =>
    outline.segments.some((segment) => segment.edge === edge),
  );
  const bandedStroke = {
    stroke: tint.stroke,
    strokeWidth: 5,
    strokeLinecap: "round",
  } as const;
  const plainStroke = {
    stroke: colors.gray[8],
    strokeWidth: 1.5,
    strokeDasharray: "4 3",
  };

  function toggleEdge(edge: Edge): void {
    playHaptic("selection");
    onToggle(edge);
  }

  return (
    <View className="w-full" style={{ maxWidth: WIDTH, height: HEIGHT }}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={formatOutlinePath(outline)}
          fill={tint.fill}
          stroke={tint.stroke}
          strokeOpacity={0.6}
          strokeWidth={0.75}
        />
        {grainLocked && (
          <GrainArrow
            center={getCenter(outline.bounds)}
            length={outline.bounds.w * 0.35}
            color={tint.stroke}
          />
        )}
        {edges.map((edge) => (
          <Path
            key={edge}
            d={formatEdgesPath(outline, [edge])}
            transform={`translate(${EDGE_CONTROLS[edge].offset})`}
            fill="none"
            strokeLinejoin="round"
            {...(value[edge] === null ? plainStroke : bandedStroke)}
          />
        ))}
      </Svg>
      {edges.map((edge) => (
        <Touchable
          key={edge}
          role="checkbox"
          aria-label={EDGE_CONTROLS[edge].label}
          aria-checked={value[edge] !== null}
          onPress={() => toggleEdge(edge)}
          className={clsx(
            "active:bg-gray-12/10 absolute rounded-lg",
            EDGE_CONTROLS[edge].className,
          )}
        />
      ))}
    </View>
  );
}
