import type { DraftPacking, Packing } from "../packing/packing";

import { SEARCH_CONFIG } from "../search/config";

/** Returns false for a sheet with so many parts that one move would delay the time limit. */
export function isEditable(packing: Packing): boolean {
  return (
    packing.listParts().length <= SEARCH_CONFIG.packing.maxEditablePartCount
  );
}

/** The sheets of a local search, with copy-on-write edits that are committed or rolled back together. */
export class SheetSet {
  readonly packings: DraftPacking[];
  /** The committed packing of each edited sheet; otherwise a spare buffer. */
  private readonly backups: DraftPacking[];
  private readonly editedIndices: Int32Array;
  private editedCount = 0;

  constructor(packings: readonly Packing[]) {
    this.packings = packings.map((packing) => packing.createDraft());
    this.backups = packings.map((packing) => packing.createDraft());
    this.editedIndices = new Int32Array(packings.length);
  }

  editSheet(sheetIndex: number): DraftPacking {
    const original = this.packings[sheetIndex];
    for (let index = 0; index < this.editedCount; index++) {
      if (this.editedIndices[index] === sheetIndex) return original;
    }
    const draft = this.backups[sheetIndex];
    draft.copyFrom(original);
    this.swapWithBackup(sheetIndex);
    this.editedIndices[this.editedCount++] = sheetIndex;
    return draft;
  }

  /** Returns how the uncommitted edits change the sum of `measureSheet`. */
  getChange(measureSheet: (packing: Packing) => number): number {
    let change = 0;
    for (let index = 0; index < this.editedCount; index++) {
      const sheetIndex = this.editedIndices[index];
      change +=
        measureSheet(this.packings[sheetIndex]) -
        measureSheet(this.backups[sheetIndex]);
    }
    return change;
  }

  commitEdits(): void {
    this.editedCount = 0;
  }

  rollBackEdits(): void {
    while (this.editedCount > 0)
      this.swapWithBackup(this.editedIndices[--this.editedCount]);
  }

  copyPackings(): Packing[] {
    return this.packings.map((packing) => packing.createDraft());
  }

  private swapWithBackup(sheetIndex: number): void {
    const packing = this.packings[sheetIndex];
    this.packings[sheetIndex] = this.backups[sheetIndex];
    this.backups[sheetIndex] = packing;
  }
}
