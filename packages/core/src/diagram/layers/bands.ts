import { getBandedEdges } from "../../shapes/edgeLengths";
import { formatRelativeEdgesPath } from "../../shapes/svgPath";
import { mergePaths, repeatPath } from "../paths";
import type { PathPrimitive } from "../primitives";
import { getShortSide } from "../rectangles";
import { type PartGroup, placeGroupOutline, type Scene } from "../scene";
import { getPartStyle } from "./parts";

/** Descending. A narrow part takes a thinner band, which leaves half of its fill visible. */
const BAND_WIDTHS = [2, 1, 0.5];
const MIN_SIDE_PER_BAND_WIDTH = 4;

function drawGroupBands(group: PartGroup): PathPrimitive[] {
  const edges = getBandedEdges(group.part.bandEdges);
  const maxWidth = getShortSide(group.boxes[0]) / MIN_SIDE_PER_BAND_WIDTH;
  const strokeWidth = BAND_WIDTHS.find((width) => width <= maxWidth);
  if (edges.length === 0 || strokeWidth === undefined) return [];

  const { inset, cornerRadius } = getPartStyle(group);
  const centerLine = placeGroupOutline(group, inset + strokeWidth / 2);
  const relativePath = formatRelativeEdgesPath(
    centerLine,
    edges,
    Math.max(0, cornerRadius - strokeWidth / 2),
  );
  return [
    {
      kind: "path",
      data: repeatPath(relativePath, group.boxes),
      stroke: group.tint.stroke,
      strokeWidth,
    },
  ];
}

/** Draws each banded edge just inside the part's outline. */
export function drawBands({ partGroups }: Scene): PathPrimitive[] {
  return mergePaths(partGroups.flatMap(drawGroupBands));
}
