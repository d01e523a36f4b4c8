import type { Footprint, PartType, Size, StockType } from "../problem/problem";
import type { Random } from "../search/random";

/** A part at an offset from the corner of the usable region. */
export interface PlacedPart {
  readonly x: number;
  readonly y: number;
  readonly footprint: Footprint;
}

/** A free rectangle. It accepts footprints from the minimum size up to its own. */
export interface Slot extends Size {
  readonly minWidth: number;
  readonly minHeight: number;
}

/**
 * The parts on one sheet. A packing is immutable, so plans and the pattern pool
 * share it, and a rejected move needs no undo.
 */
export interface Packing {
  readonly stockType: StockType;
  readonly partArea: number;
  /** Slots are alternatives and may overlap. */
  getSlots(): readonly Slot[];
  insertPart(slotIndex: number, footprint: Footprint): Packing;
  /** Removes a few adjacent parts and appends them to `removedParts`. */
  removeRandomParts(random: Random, removedParts: PartType[]): Packing;
  /** Calls `shouldKeep` once per part instance. */
  filterParts(shouldKeep: (partType: PartType) => boolean): Packing;
  listParts(): PartType[];
  listPlacedParts(): readonly PlacedPart[];
}

export function canFitSlot(slot: Slot, { width, height }: Footprint): boolean {
  return (
    width <= slot.width &&
    height <= slot.height &&
    width >= slot.minWidth &&
    height >= slot.minHeight
  );
}

export function getFreeArea(packing: Packing): number {
  return packing.stockType.area - packing.partArea;
}
