import { html, type Markup } from "@sheetwright/core/documents/markup";
import { getPartCodeIndex } from "@sheetwright/core/projects/partCode";
import type { Measure } from "@sheetwright/core/runs/formatFigures";
import type { PartCount } from "@sheetwright/core/runs/partCounts";
import { getPartTint } from "@sheetwright/core/theme/palette";
import { formatSizeValue } from "@sheetwright/core/units/formatLength";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CSS_PALETTE } from "./theme";

/** A number is a count. */
export function renderFigures(
  figuresByLabel: Record<string, Measure | number>,
): Markup {
  const items = Object.entries(figuresByLabel).map(([label, figure]) => {
    const value =
      typeof figure === "number"
        ? formatInteger(figure)
        : html`${figure.value}<small>${figure.unit}</small>`;
    return html`<div><dt>${label}</dt><dd>${value}</dd></div>`;
  });
  return html`<dl class="figures">${items}</dl>`;
}

function renderPartRow({ part, count }: PartCount, unit: LengthUnit): Markup {
  const { fill } = getPartTint(CSS_PALETTE, getPartCodeIndex(part.code));
  return html`<tr>
<td><div class="part"><b style="background:${fill}">${part.code}</b><bdi>${part.name}</bdi></div></td>
<td>${formatSizeValue(part.lengthMm, part.widthMm, unit)}</td>
<td>${formatInteger(count)}</td>
</tr>`;
}

export function renderPartTable(
  partCounts: PartCount[],
  unit: LengthUnit,
): Markup {
  return html`<table>
<thead><tr><th>Part</th><th>Cut size (${unit})</th><th>Qty</th></tr></thead>
<tbody>${partCounts.map((partCount) => renderPartRow(partCount, unit))}</tbody>
</table>`;
}
