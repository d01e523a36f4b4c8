import {
  groupBy,
  sortDescending,
  sumBy,
} from "@sheetwright/solver/collections";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { Remnant } from "../records/remnant";
import { compareNames } from "../text/compareNames";
import { getAreaMm2 } from "../units/panelArea";

export interface RemnantGroup {
  materialKey: string;
  /** Largest first. Never empty. */
  remnants: Remnant[];
}

export function sumAreasMm2(remnants: readonly Remnant[]): number {
  return sumBy(remnants, getAreaMm2);
}

/** Groups by material, ordered by name and then by thickness. */
export function groupRemnants(remnants: readonly Remnant[]): RemnantGroup[] {
  return [...groupBy(sortDescending(remnants, getAreaMm2), getMaterialKey)]
    .map(([materialKey, group]) => ({ materialKey, remnants: group }))
    .sort((first, second) =>
      compareNames(first.materialKey, second.materialKey),
    );
}
