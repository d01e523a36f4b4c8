import { sumBy } from "@sheetwright/solver/collections";

export function countInstances(parts: readonly { qty: number }[]): number {
  return sumBy(parts, ({ qty }) => qty);
}
