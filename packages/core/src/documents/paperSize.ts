export const PAPER_SIZES = ["a4", "letter"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** In points. A printed page has integer sides, because Android accepts no others. */
export interface PageSize {
  width: number;
  height: number;
}

export const PAGE_SIZES: Record<PaperSize, PageSize> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const PAPER_SIZE_NAMES: Record<PaperSize, string> = {
  a4: "A4",
  letter: "Letter",
};
