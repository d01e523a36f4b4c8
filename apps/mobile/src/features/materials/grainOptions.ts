import { GRAINS, type Grain } from "@sheetwright/solver/model/job";

export const GRAIN_TEXTS: Record<
  Grain,
  { label: string; description: string }
> = {
  none: { label: "None", description: "MDF, glass, acrylic and plain colours" },
  length: {
    label: "Lengthwise",
    description: "The grain runs along the length",
  },
  width: { label: "Widthwise", description: "The grain runs along the width" },
};

export const GRAIN_OPTIONS = GRAINS.map((value) => ({
  value,
  ...GRAIN_TEXTS[value],
}));
