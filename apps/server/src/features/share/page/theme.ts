import { getDiagramColors } from "@sheetwright/core/diagram/diagramColors";
import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from "@sheetwright/core/theme/palette";

/** Replaces each color in `colors`, at any depth. `name` is the color's path, such as `--gray-7`. */
function mapColors<T extends object>(
  colors: T,
  mapColor: (name: string, color: string) => string,
  prefix = "-",
): T {
  const entries = Object.entries(colors).map(([key, value]) => {
    const name = `${prefix}-${key}`;
    return [
      key,
      typeof value === "string"
        ? mapColor(name, value)
        : mapColors(value, mapColor, name),
    ];
  });
  return Object.assign(structuredClone(colors), Object.fromEntries(entries));
}

function declareVariables(palette: Palette): string {
  const declarations: string[] = [];
  mapColors(palette, (name, color) => {
    declarations.push(`${name}:${color}`);
    return color;
  });
  return declarations.join(";");
}

/** Its colors are CSS variables, so one drawing serves both themes. */
export const CSS_PALETTE = mapColors(LIGHT_PALETTE, (name) => `var(${name})`);

const CSS_COLORS = getDiagramColors(CSS_PALETTE);
const DARK_COLORS = getDiagramColors(DARK_PALETTE);

/** A dark diagram takes its hatching and cuts from other steps of the gray scale. */
export const THEME_CSS = `
:root { color-scheme: light dark; ${declareVariables(LIGHT_PALETTE)} }
@media screen and (prefers-color-scheme: dark) {
  :root { ${declareVariables(DARK_PALETTE)} }
  [stroke="${CSS_COLORS.hatching}"] { stroke: ${DARK_COLORS.hatching} }
  [stroke="${CSS_COLORS.cut}"] { stroke: ${DARK_COLORS.cut} }
}`;
