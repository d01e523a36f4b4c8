import { RECTANGLE_SHAPE_ID } from "../../records/part";
import { formatRelativeOutlinePath } from "../../shapes/svgPath";
import { mergePaths, repeatPath } from "../paths";
import type { PathPrimitive } from "../primitives";
import { getShortSide } from "../rectangles";
import { type PartGroup, placeGroupOutline, type Scene } from "../scene";

interface PartStyle {
  inset: number;
  cornerRadius: number;
  strokeOpacity: number;
}

const INSET_STYLE: PartStyle = {
  inset: 1.25,
  cornerRadius: 2.5,
  strokeOpacity: 0.3,
};
const FLUSH_STYLE: PartStyle = {
  inset: 0,
  cornerRadius: 0,
  strokeOpacity: 0.3,
};
export const THUMBNAIL_PART_STYLE: PartStyle = {
  inset: 0,
  cornerRadius: 1.5,
  strokeOpacity: 0.55,
};

const MIN_INSET_SIDE = 8;
const STROKE_WIDTH = 0.5;
/** On a narrower part the stroke would hide the tint. */
const MIN_STROKED_SIDE = 2;
/** No cut line follows a shape's outline, so its stroke is stronger. */
const SHAPE_STROKE_OPACITY = 0.8;

export function getPartStyle({ boxes }: PartGroup): PartStyle {
  return getShortSide(boxes[0]) < MIN_INSET_SIDE ? FLUSH_STYLE : INSET_STYLE;
}

function drawPartGroup(
  group: PartGroup,
  { inset, cornerRadius, strokeOpacity }: PartStyle,
): PathPrimitive {
  const relativePath = formatRelativeOutlinePath(
    placeGroupOutline(group, inset),
    cornerRadius,
  );
  const data = repeatPath(relativePath, group.boxes);
  if (getShortSide(group.boxes[0]) < MIN_STROKED_SIDE) {
    return { kind: "path", data, fill: group.tint.fill };
  }
  return {
    kind: "path",
    data,
    ...group.tint,
    strokeWidth: STROKE_WIDTH,
    strokeOpacity:
      group.part.shapeId === RECTANGLE_SHAPE_ID
        ? strokeOpacity
        : SHAPE_STROKE_OPACITY,
  };
}

/** Draws the true outlines, one path per tint. Without `style`, each part's size selects one. */
export function drawParts(
  { partGroups }: Scene,
  style?: PartStyle,
): PathPrimitive[] {
  return mergePaths(
    partGroups.map((group) =>
      drawPartGroup(group, style ?? getPartStyle(group)),
    ),
  );
}
