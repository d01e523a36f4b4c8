import type {
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from "@sheetwright/core/diagram/primitives";
import { memo, type ReactElement } from "react";
import Svg, { Path, Text } from "react-native-svg";
import { FONT_FAMILIES } from "@/lib/designTokens";

function renderPath({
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
      fillRule="evenodd"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeOpacity={strokeOpacity}
      strokeDasharray={dashLength}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function renderText({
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
      transform={`rotate(${isUpward ? -90 : 0} ${x} ${y})`}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES[fontWeight]}
      fontSize={fontSize}
      fill={fill}
    >
      {text}
    </Text>
  );
}

const DrawingNode = memo(function DrawingNode({
  primitive,
}: {
  primitive: Primitive;
}): ReactElement {
  return primitive.kind === "path"
    ? renderPath(primitive)
    : renderText(primitive);
});

interface DrawingProps {
  primitives: readonly Primitive[];
  width: number;
  height: number;
  /** Magnifies `primitives`. */
  scale?: number;
}

/** Renders diagram primitives. It is decorative: its parent carries the accessible name. */
export const Drawing = memo(function Drawing({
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
    >
      {primitives.map((primitive, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: primitives are stateless, and their index is their paint order
        <DrawingNode key={index} primitive={primitive} />
      ))}
    </Svg>
  );
});
