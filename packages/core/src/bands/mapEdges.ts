import type { Edge } from "@sheetwright/solver/model/job";

export function mapEdges<T>(getValue: (edge: Edge) => T): Record<Edge, T> {
  return {
    top: getValue("top"),
    bottom: getValue("bottom"),
    left: getValue("left"),
    right: getValue("right"),
  };
}
