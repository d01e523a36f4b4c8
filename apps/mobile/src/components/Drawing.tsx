import type {
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from "@sheetwright/core/diagram/primitives";
import { memo, type ReactElement } from "react";
import Svg, { Path, Text } from "react-native-svg";
import { FONT_FAMILIES } from "@/lib/designTokens";

const DrawingPath = memo(function DrawingPath({
  data,
  fill = "none",
  fillOpacity,
  stroke,
  strokeWidth,
  strokeOpacity,
  dashLength,
}: PathPrimitive): ReactElement {
  return (
    <Path
      d={data}
      fill={fill}
      fillOpacity={fillOpacity}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeOpacity={strokeOpacity}
      strokeDasharray={dashLength}
    />
  );
});

const DrawingText = memo(function DrawingText({
  text,
  x,
  y,
  fontSize,
  fontWeight,
  fill,
  isUpward,
  anchor = "middle",
}: TextPrimitive): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      transform={isUpward ? `rotate(-90 ${x} ${y})` : undefined}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES[fontWeight]}
      fontSize={fontSize}
      fill={fill}
    >
      {text}
    </Text>
  );
});

interface DrawingProps {
  primitives: readonly Primitive[];
  width: number;
  height: number;
  /** Magnifies `primitives`. */
  scale?: number;
}

/** Keys count paths and texts separately, so that the next drawing updates their nodes instead of replacing them. */
function renderPrimitives(primitives: readonly Primitive[]): ReactElement[] {
  let pathCount = 0;
  let textCount = 0;
  return primitives.map((primitive) =>
    primitive.kind === "path" ? (
      <DrawingPath key={`path ${pathCount++}`} {...primitive} />
    ) : (
      <DrawingText key={`text ${textCount++}`} {...primitive} />
    ),
  );
}

/** Renders diagram primitives. It is decorative: its parent carries the accessible name. */
export function Drawing({
  primitives,
  width,
  height,
  scale = 1,
}: DrawingProps): ReactElement {
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width={width}
      height={height}
      viewBox={`0 0 ${width / scale} ${height / scale}`}
      fillRule="evenodd"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {renderPrimitives(primitives)}
    </Svg>
  );
}
