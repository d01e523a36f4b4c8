import { html, type Markup } from "@sheetwright/core/documents/markup";
import {
  getKeptContent,
  listKeptLayouts,
} from "@sheetwright/core/recuts/continuedRun";
import { CUT_TYPE_NAMES } from "@sheetwright/core/runs/cutTypeNames";
import {
  getAreaMeasure,
  getBandLengthMeasure,
  getYieldMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { countUnplacedParts } from "@sheetwright/core/runs/partCounts";
import {
  computeRunFigures,
  type RunFigures,
} from "@sheetwright/core/runs/runFigures";
import type { SharedRun } from "@sheetwright/core/share/sharedRun";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { renderFigures, renderPartTable } from "./fragments";
import { renderPage } from "./pageLayout";
import { renderSheetSection, renderSheetTab } from "./sheetSection";

const LAYOUTS_PER_PAGE = 10;

function renderSummary(
  { projectName, runNumber, unit, content, continuation }: SharedRun,
  figures: RunFigures,
): Markup {
  const totals = renderFigures({
    Sheets: figures.sheetsUsed,
    Parts: figures.partCount,
    "Total yield": getYieldMeasure(figures.yieldPct),
    Waste: getAreaMeasure(figures.wasteAreaMm2, unit),
    Band: getBandLengthMeasure(figures.bandLengthMm),
  });
  return html`<header class="summary">
<div>
<h1>${projectName}</h1>
<p>Run ${runNumber} · ${CUT_TYPE_NAMES[content.snapshot.cutType].toLowerCase()} · ${unit} · read-only${continuation && " · started sheets only"}</p>
</div>
<section class="card" aria-label="Totals">${totals}</section>
</header>`;
}

function renderUnplacedParts(
  { content, unit }: SharedRun,
  unplacedCount: number,
): Markup {
  return html`<details class="unplaced">
<summary>${formatCount(unplacedCount, "part")} not placed: the stock ran out</summary>
${renderPartTable(countUnplacedParts(content), unit)}
</details>`;
}

function renderPager(pageNumber: number, pageCount: number): Markup {
  return html`<nav class="pager" aria-label="Pages">
<span>${pageNumber > 1 && html`<a rel="prev" href="?page=${pageNumber - 1}">Previous</a>`}</span>
Page ${pageNumber} of ${pageCount}
<span>${pageNumber < pageCount && html`<a rel="next" href="?page=${pageNumber + 1}">Next</a>`}</span>
</nav>`;
}

/** Pages count from 1. A `requestedPage` past the end gives the last page. */
export function renderRunPage(run: SharedRun, requestedPage: number): string {
  const figures = computeRunFigures(getKeptContent(run));
  const layouts = listKeptLayouts(run);
  const pageCount = Math.ceil(layouts.length / LAYOUTS_PER_PAGE);
  const pageNumber = Math.min(requestedPage, pageCount);
  const pageLayouts = layouts.slice(
    (pageNumber - 1) * LAYOUTS_PER_PAGE,
    pageNumber * LAYOUTS_PER_PAGE,
  );
  const pager = pageCount > 1 && renderPager(pageNumber, pageCount);
  return renderPage(
    run.projectName,
    html`<main>
${renderSummary(run, figures)}
${figures.unplacedCount > 0 && renderUnplacedParts(run, figures.unplacedCount)}
${pager}
${pageLayouts.length > 1 && html`<nav class="tabs" aria-label="Sheets">${pageLayouts.map(renderSheetTab)}</nav>`}
${pageLayouts.map((layout) => renderSheetSection(layout, run.unit))}
${pager}
</main>`,
  );
}
