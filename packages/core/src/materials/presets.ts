import type { SheetDraft } from "../editor/sheetForm";
import { convertToMm } from "../units/lengthUnit";

export const PRESET_CATEGORIES = [
  "Board",
  "Plywood",
  "Glass",
  "Metal",
  "Acrylic",
] as const;
export type PresetCategory = (typeof PRESET_CATEGORIES)[number];
export type PresetUnit = "mm" | "in";

interface PresetGroup {
  kerf: number;
  trim: number;
  sizes: [material: string, thickness: number, length: number, width: number][];
}

/** Common trade sizes, each in the unit in which it is sold. Glass is scored, so it has no kerf. */
const PRESETS: Record<PresetUnit, Record<PresetCategory, PresetGroup>> = {
  mm: {
    Board: {
      kerf: 3,
      trim: 10,
      sizes: [
        ["Melamine board", 18, 2800, 2070],
        ["Melamine board", 16, 2750, 1830],
        ["MDF", 18, 2440, 1220],
        ["MDF", 18, 3050, 1220],
        ["MDF", 6, 2440, 1220],
        ["Chipboard", 19, 2800, 2070],
        ["OSB", 18, 2500, 1250],
        ["Hardboard", 3, 2440, 1220],
      ],
    },
    Plywood: {
      kerf: 3,
      trim: 10,
      sizes: [
        ["Birch plywood", 18, 2440, 1220],
        ["Birch plywood", 18, 2500, 1250],
        ["Birch plywood", 18, 3000, 1500],
        ["Birch plywood", 12, 1525, 1525],
        ["Oak veneer plywood", 18, 2440, 1220],
        ["Poplar plywood", 6, 2440, 1220],
      ],
    },
    Glass: {
      kerf: 0,
      trim: 10,
      sizes: [
        ["Float glass", 4, 3210, 2250],
        ["Float glass", 6, 3210, 2550],
        ["Float glass", 6, 6000, 3210],
        ["Mirror glass", 4, 2440, 1830],
      ],
    },
    Metal: {
      kerf: 1,
      trim: 5,
      sizes: [
        ["Mild steel", 2, 2000, 1000],
        ["Mild steel", 2, 2500, 1250],
        ["Mild steel", 3, 3000, 1500],
        ["Stainless steel", 1.5, 2500, 1250],
        ["Aluminium", 2, 2500, 1250],
        ["Aluminium", 3, 3000, 1500],
      ],
    },
    Acrylic: {
      kerf: 3,
      trim: 5,
      sizes: [
        ["Clear acrylic", 3, 3050, 2050],
        ["Clear acrylic", 5, 3050, 2050],
        ["Clear acrylic", 3, 2440, 1220],
        ["Clear acrylic", 3, 1000, 600],
      ],
    },
  },
  in: {
    Board: {
      kerf: 1 / 8,
      trim: 1 / 4,
      sizes: [
        ["Melamine board", 3 / 4, 97, 49],
        ["MDF", 3 / 4, 97, 49],
        ["MDF", 1 / 2, 97, 49],
        ["Particleboard", 3 / 4, 96, 48],
        ["OSB", 7 / 16, 96, 48],
        ["Hardboard", 1 / 8, 96, 48],
      ],
    },
    Plywood: {
      kerf: 1 / 8,
      trim: 1 / 4,
      sizes: [
        ["Maple plywood", 3 / 4, 96, 48],
        ["Maple plywood", 1 / 2, 96, 48],
        ["Maple plywood", 1 / 4, 96, 48],
        ["Oak plywood", 3 / 4, 120, 48],
        ["Baltic birch plywood", 1 / 2, 60, 60],
      ],
    },
    Glass: {
      kerf: 0,
      trim: 1 / 2,
      sizes: [
        ["Float glass", 1 / 8, 84, 72],
        ["Float glass", 1 / 4, 130, 96],
        ["Mirror glass", 1 / 4, 144, 96],
      ],
    },
    Metal: {
      kerf: 1 / 32,
      trim: 1 / 4,
      sizes: [
        ["Mild steel", 1 / 8, 96, 48],
        ["Mild steel", 1 / 4, 120, 60],
        ["Stainless steel", 1 / 16, 120, 48],
        ["Aluminum", 1 / 8, 96, 48],
        ["Aluminum", 1 / 8, 144, 48],
      ],
    },
    Acrylic: {
      kerf: 1 / 8,
      trim: 1 / 4,
      sizes: [
        ["Clear acrylic", 1 / 8, 96, 48],
        ["Clear acrylic", 1 / 4, 96, 48],
        ["Clear acrylic", 1 / 4, 96, 72],
        ["Clear acrylic", 1 / 8, 48, 24],
      ],
    },
  },
};

export function listPresets(
  category: PresetCategory,
  unit: PresetUnit,
): SheetDraft[] {
  const { kerf, trim, sizes } = PRESETS[unit][category];
  return sizes.map(([material, thickness, length, width]) => ({
    material,
    thicknessMm: convertToMm(thickness, unit),
    lengthMm: convertToMm(length, unit),
    widthMm: convertToMm(width, unit),
    kerfMm: convertToMm(kerf, unit),
    trimMm: convertToMm(trim, unit),
    edgeTrimsMm: null,
    minBreakOffMm: 0,
    allowanceMm: 0,
    grain: category === "Plywood" ? "length" : "none",
    qty: null,
    pricePerSheet: null,
  }));
}
