import { formatDoubleArrow } from "@sheetwright/core/diagram/paths";
import type { Point } from "@sheetwright/core/shapes/outline";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";

interface GrainArrowProps {
  center: Point;
  length: number;
  color: string;
  isVertical?: boolean;
}

/** A double arrow, for use inside an Svg. */
export function GrainArrow({
  center,
  length,
  color,
  isVertical = false,
}: GrainArrowProps): ReactElement {
  return (
    <Path
      d={formatDoubleArrow(center, length, isVertical)}
      fill="none"
      stroke={color}
      strokeWidth={1.2}
      strokeLinecap="round"
    />
  );
}
