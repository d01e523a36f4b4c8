import { buildFittedDiagram } from "@sheetwright/core/diagram/buildFittedDiagram";
import { buildThumbnail } from "@sheetwright/core/diagram/buildThumbnail";
import { html, type Markup } from "@sheetwright/core/documents/markup";
import { renderSvg } from "@sheetwright/core/documents/renderSvg";
import {
  describeThicknessAndKerf,
  describeTrim,
} from "@sheetwright/core/runs/describeStock";
import {
  formatSheetName,
  formatYield,
  getCutLengthMeasure,
  getYieldMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { countSheetParts } from "@sheetwright/core/runs/partCounts";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { computeSheetFigures } from "@sheetwright/core/runs/runFigures";
import { formatMaterialName } from "@sheetwright/core/units/formatMaterial";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { renderFigures, renderPartTable } from "./fragments";
import { CSS_PALETTE } from "./theme";

/** Labels are fitted to a drawing's size, so each sheet is drawn twice and the stylesheet shows one. */
const DIAGRAM_FRAMES = {
  narrow: { x: 0, y: 0, w: 326, h: 600 },
  wide: { x: 0, y: 0, w: 780, h: 560 },
};
const THUMBNAIL_FRAME = { x: 0, y: 0, w: 20, h: 34 };

function getSectionId({ firstSheetIndex }: ResolvedLayout): string {
  return `sheet-${firstSheetIndex + 1}`;
}

function renderDiagram(
  layout: ResolvedLayout,
  unit: LengthUnit,
  variant: keyof typeof DIAGRAM_FRAMES,
): Markup {
  const { primitives, size } = buildFittedDiagram(
    layout,
    DIAGRAM_FRAMES[variant],
    CSS_PALETTE,
    unit,
  );
  return html`<div class="diagram ${variant}" style="max-width:${size.width}px" role="img" aria-label="Cutting layout of ${formatSheetName(layout)}">${renderSvg(primitives, size)}</div>`;
}

function renderLegend({ stock }: ResolvedLayout, unit: LengthUnit): Markup {
  const trimLabel = describeTrim(stock, unit);
  return html`<figcaption>
<span><i class="cut"></i>Cut</span>
<span><i class="band"></i>Edge band</span>
<span><i class="hatched"></i>Offcut</span>
${trimLabel && html`<span><i class="trim"></i>${trimLabel}</span>`}
</figcaption>`;
}

export function renderSheetTab(layout: ResolvedLayout): Markup {
  const thumbnail = renderSvg(
    buildThumbnail(layout, THUMBNAIL_FRAME, CSS_PALETTE),
    {
      width: THUMBNAIL_FRAME.w,
      height: THUMBNAIL_FRAME.h,
    },
  );
  const { yieldPct } = computeSheetFigures(layout);
  return html`<a href="#${getSectionId(layout)}">${thumbnail}<span><b>${formatSheetName(layout)}</b> ${formatYield(yieldPct)}</span></a>`;
}

export function renderSheetSection(
  layout: ResolvedLayout,
  unit: LengthUnit,
): Markup {
  const { stock, count } = layout;
  const figures = computeSheetFigures(layout);
  const figureList = renderFigures({
    "Sheet yield": getYieldMeasure(figures.yieldPct),
    Parts: figures.partCount,
    Cuts: figures.cutCount,
    "Cut length": getCutLengthMeasure(figures.cutLengthMm, unit),
  });
  return html`<section class="card sheet" id="${getSectionId(layout)}">
<header>
<h2>${formatSheetName(layout)}${count > 1 && html` <span class="badge">${formatCount(count, "identical sheet")}</span>`}</h2>
<p><bdi>${formatMaterialName(stock)}</bdi> · ${describeThicknessAndKerf(stock, unit)}</p>
</header>
<figure>${renderDiagram(layout, unit, "narrow")}${renderDiagram(layout, unit, "wide")}${renderLegend(layout, unit)}</figure>
<div>${figureList}${renderPartTable(countSheetParts(layout), unit)}</div>
</section>`;
}
