export const SIZE_KIND_OPTIONS = [
  {
    value: "finished",
    label: "Finished size",
    description: "Bands come off it, and any allowance is added",
  },
  { value: "cut", label: "Cut size", description: "Cut exactly as entered" },
] as const;
