import type { Edge } from "@sheetwright/solver/model/job";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useThemeColors } from "@/lib/theme";

const EDGE_PATHS: Record<Edge, string> = {
  top: "M2 2H26",
  bottom: "M2 18H26",
  left: "M2 2V18",
  right: "M26 2V18",
};

/** A part with `edges` emphasized. */
export function EdgeIcon({ edges }: { edges: readonly Edge[] }): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Svg width={28} height={20}>
      <Rect
        x={2}
        y={2}
        width={24}
        height={16}
        fill={gray[3]}
        stroke={gray[7]}
        strokeWidth={0.75}
      />
      <Path
        d={edges.map((edge) => EDGE_PATHS[edge]).join("")}
        stroke={gray[12]}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
