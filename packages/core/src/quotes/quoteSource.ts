import { sumBy } from "@sheetwright/solver/collections";
import type { JobSheet } from "@sheetwright/solver/model/job";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { isSameSheet } from "../materials/library";
import type { Project } from "../records/project";
import type {
  RunContent,
  RunSnapshot,
  SnapshotSheet,
} from "../records/runContent";
import type { RunGroup, StoredRun } from "../recuts/loadRunGroup";
import { findSameStock } from "../recuts/remainingStock";
import { type ResolvedLayout, resolveLayouts } from "../runs/resolveLayouts";
import { computeSheetFigures, type SheetFigures } from "../runs/runFigures";
import { isActiveSheet } from "../workshop/cutSheets";

export interface PricedLayout extends ResolvedLayout {
  /** The sheet whose price applies. */
  pricingSheet: JobSheet;
  /** The currency of that price. */
  currency: string;
}

/** The job that a quote prices. */
export interface QuoteSource {
  project: Project;
  runId: string;
  /** Has all of the job's parts. */
  snapshot: RunSnapshot;
  layouts: PricedLayout[];
  /** They are not in `layouts`, because a quote charges them only on request. */
  recuts: StoredRun[];
}

/** A remnant takes the first priced sheet of its material. */
function findPricingSheet(
  { sheets }: RunSnapshot,
  stock: Stock,
): SnapshotSheet {
  const candidates = sheets.filter((sheet) =>
    stock.remnantId
      ? getMaterialKey(sheet) === stock.materialKey
      : sheet.id === stock.stockSheetId,
  );
  return (
    candidates.find(({ pricePerSheet }) => pricePerSheet !== null) ??
    candidates[0]
  );
}

/** Several rows can have the material and size of `oldSheet` at different prices, so its own row comes first. */
function findCurrentSheet(
  { sheets }: RunSnapshot,
  oldSheet: SnapshotSheet,
): SnapshotSheet | undefined {
  const candidates = sheets.filter((sheet) => isSameSheet(sheet, oldSheet));
  return findSameStock(candidates, oldSheet) ?? candidates.at(0);
}

/** Returns the started sheets of the runs that the group's run continues, at its prices where it still has them. */
function listEarlierLayouts({ run, linkedRuns }: RunGroup): PricedLayout[] {
  return linkedRuns
    .slice(0, linkedRuns.indexOf(run))
    .filter(({ recut }) => !recut)
    .flatMap(({ sheets, content }, runIndex) =>
      sheets.filter(isActiveSheet).map(({ layout }) => {
        const oldSheet = findPricingSheet(content.snapshot, layout.stock);
        const currentSheet = findCurrentSheet(run.content.snapshot, oldSheet);
        const pricingSheet = currentSheet ?? {
          ...oldSheet,
          id: `${oldSheet.id}-${runIndex}`,
        };
        const { currency } = (currentSheet ? run.content : content).snapshot;
        return { ...layout, count: 1, pricingSheet, currency };
      }),
    );
}

/** Returns whether `content` describes a whole job. */
export function isQuotable({
  recut,
  continuation,
  projectSnapshot,
}: RunContent): boolean {
  return !recut && (!continuation || projectSnapshot !== undefined);
}

/** A continuation, and a run with recuts, needs its `group`. */
export function buildQuoteSource(
  project: Project,
  runId: string,
  content: RunContent,
  group?: RunGroup | null,
): QuoteSource {
  const { snapshot, projectSnapshot = snapshot } = content;
  return {
    project,
    runId,
    snapshot: projectSnapshot,
    layouts: [
      ...(group ? listEarlierLayouts(group) : []),
      ...resolveLayouts(content).map((layout) => ({
        ...layout,
        pricingSheet: findPricingSheet(snapshot, layout.stock),
        currency: snapshot.currency,
      })),
    ],
    recuts: group?.linkedRuns.filter(({ recut }) => recut) ?? [],
  };
}

/** Returns a currency other than `quoteCurrency` in which one of the job's prices was stored. */
export function findOtherCurrency(
  { snapshot, layouts, recuts }: QuoteSource,
  quoteCurrency: string,
): string | undefined {
  return [
    snapshot,
    ...layouts,
    ...recuts.map(({ content }) => content.snapshot),
  ]
    .map(({ currency }) => currency)
    .find((currency) => currency !== quoteCurrency);
}

export function sumFigure(
  layouts: ResolvedLayout[],
  name: keyof SheetFigures,
): number {
  return sumBy(
    layouts,
    (layout) => layout.count * computeSheetFigures(layout)[name],
  );
}
