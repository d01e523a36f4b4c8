export function getAreaMm2(panel: {
  lengthMm: number;
  widthMm: number;
}): number {
  return panel.lengthMm * panel.widthMm;
}
