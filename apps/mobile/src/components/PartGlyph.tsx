import { buildCutOutline } from "@sheetwright/core/bands/cutOutline";
import { fitRectangle, getCenter } from "@sheetwright/core/diagram/rectangles";
import { getPartCodeIndex } from "@sheetwright/core/projects/partCode";
import type { Part } from "@sheetwright/core/records/part";
import type { SnapshotPart } from "@sheetwright/core/records/runContent";
import { buildOutline } from "@sheetwright/core/shapes/buildOutline";
import { getBandedEdges } from "@sheetwright/core/shapes/edgeLengths";
import { placeOutline } from "@sheetwright/core/shapes/placeOutline";
import {
  formatEdgesPath,
  formatOutlinePath,
} from "@sheetwright/core/shapes/svgPath";
import { getPartTint } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";
import { GrainArrow } from "./GrainArrow";

const WIDTH = 44;
const HEIGHT = 32;
const BAND_WIDTH = 2.25;
const MIN_SIDE = 9;
const FRAME = {
  x: BAND_WIDTH / 2,
  y: BAND_WIDTH / 2,
  w: WIDTH - BAND_WIDTH,
  h: HEIGHT - BAND_WIDTH,
};
const MAX_ARROW_LENGTH = 16;

interface PartGlyphProps {
  part: Part | SnapshotPart;
  /** Draws the part in the error color instead of its tint. */
  hasProblem?: boolean;
}

/** A part's true outline, with its banded edges and its grain. */
export function PartGlyph({ part, hasProblem }: PartGlyphProps): ReactElement {
  const colors = useThemeColors();
  const { fill, stroke } = hasProblem
    ? { fill: colors.card, stroke: colors.error }
    : getPartTint(colors, getPartCodeIndex(part.code));
  const outline = placeOutline(
    "finishedSize" in part ? buildCutOutline(part) : buildOutline(part),
    fitRectangle(part, FRAME, MIN_SIDE),
  );
  const bandPath = formatEdgesPath(outline, getBandedEdges(part.bandEdges));

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={formatOutlinePath(outline)}
        fill={fill}
        stroke={stroke}
        strokeOpacity={0.55}
        strokeWidth={0.75}
        strokeLinejoin="round"
      />
      {bandPath !== "" && (
        <Path
          d={bandPath}
          fill="none"
          stroke={stroke}
          strokeWidth={BAND_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {part.grainLocked && (
        <GrainArrow
          center={getCenter(outline.bounds)}
          length={Math.min(MAX_ARROW_LENGTH, outline.bounds.w - 2)}
          color={stroke}
        />
      )}
    </Svg>
  );
}
