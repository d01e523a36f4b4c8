import type { Footprint, PartType, Size, StockType } from "../problem/problem";
import type { Random } from "../search/random";

/** A part at an offset from the corner of the usable region. */
export interface PlacedPart extends Footprint {
  readonly x: number;
  readonly y: number;
}

/** A free rectangle. It accepts footprints from the minimum size up to its own. */
export interface Slot extends Size {
  readonly minWidth: number;
  readonly minHeight: number;
}

/** The first `count` of `items`. Slots are alternatives and may overlap. */
export interface SlotList {
  readonly items: readonly Slot[];
  readonly count: number;
  /** A part with a longer side than either maximum fits no slot. */
  readonly maxShortSide: number;
  readonly maxLongSide: number;
}

/** The parts on one sheet. Plans and the pattern pool share packings and never modify them. */
export interface Packing {
  readonly stockType: StockType;
  readonly partArea: number;
  /** The sum of `hashInteger` over the part type indexes, as an int32. */
  readonly partHash: number;
  getSlots(): SlotList;
  /** Returns whether the saw settings allow `footprint`, which must fit `slot`, to go there. */
  canInsertPart(slot: Slot, footprint: Footprint): boolean;
  listParts(): readonly PartType[];
  listPlacedParts(): readonly PlacedPart[];
  /** Returns a copy, on `stockType` if given. The parts must fit it. */
  createDraft(stockType?: StockType): DraftPacking;
}

/** A private copy of a packing that a local search modifies in place. */
export interface DraftPacking extends Packing {
  /** `source` must be of the same class. */
  copyFrom(source: Packing): void;
  /** `slot` must come from this packing or from the one that it has just copied. */
  insertPart(slot: Slot, footprint: Footprint): void;
  /** Removes a few adjacent parts and appends them to `removedParts`. */
  removeRandomParts(random: Random, removedParts: PartType[]): void;
  /** Calls `shouldRemove` once per part instance. */
  removeParts(shouldRemove: (footprint: Footprint) => boolean): void;
}

/** Mixes the bits of `integer`, so that sums of hashes rarely collide. */
export function hashInteger(integer: number): number {
  const bits = Math.imul(integer + 1, 0x9e3779b1);
  const mixedBits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return mixedBits ^ (mixedBits >>> 13);
}

export function canFitSlot(slot: Slot, { width, height }: Size): boolean {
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
