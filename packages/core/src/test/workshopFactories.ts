import { randomUUID } from "node:crypto";
import type { CutType } from "@sheetwright/solver/model/job";
import type { CutMark } from "../records/cutMark";
import type { Remnant } from "../records/remnant";
import type { RunContent } from "../records/runContent";
import type { StockSheet } from "../records/stockSheet";
import { NO_CLAIM } from "../remnants/remnantStatus";
import { buildRunContent } from "../runs/buildRunContent";
import { buildSnapshot } from "../runs/buildSnapshot";
import { buildCutSheets } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import {
  createMetadata,
  createPart,
  createProject,
  createSheet,
} from "./factories";
import { createRunContent, createSnapshotRemnant } from "./runFactories";

interface StripSpec {
  sheet?: Partial<StockSheet>;
  sheetCount?: number;
  /** Per sheet. */
  partCount?: number;
  cutType?: CutType;
}

/** Returns identical sheets with one strip of 600 × 400 parts. By default each has four trim cuts, a rip and two cross-cuts. */
export function createStripContent({
  sheetCount = 1,
  partCount = 2,
  cutType = "guillotine",
  ...spec
}: StripSpec = {}): RunContent {
  const sheet = createSheet({ lengthMm: 1320, ...spec.sheet });
  const part = createPart({ qty: sheetCount * partCount });
  const placements = Array.from({ length: partCount }, (_, index) => ({
    partId: part.id,
    x: sheet.trimMm + index * (part.lengthMm + sheet.kerfMm),
    y: sheet.trimMm,
    rotated: false,
  }));
  return buildRunContent(
    buildSnapshot(
      {
        project: createProject({ cutType }),
        sheets: [sheet],
        parts: [part],
        bands: [],
      },
      "USD",
    ),
    {
      patterns: [
        {
          stockSheetId: sheet.id,
          remnantId: null,
          count: sheetCount,
          placements,
        },
      ],
      unplacedParts: [],
    },
  );
}

export function createRemnant(overrides: Partial<Remnant> = {}): Remnant {
  return {
    ...createSnapshotRemnant(),
    ...createMetadata(),
    ...NO_CLAIM,
    location: "",
    sourceProjectId: null,
    sourceRunId: null,
    reservedProjectId: null,
    ...overrides,
  };
}

/** Returns a run whose first sheet is `remnant`. */
export function createRemnantContent(remnant: Remnant): RunContent {
  return createRunContent({}, { remnants: [remnant] });
}

/** Returns marks for the first `cutCount` cuts of a sheet, by default the first one. */
export function createCutMarks(
  cutCount: number,
  overrides: Partial<CutMark> = {},
): CutMark[] {
  return Array.from({ length: cutCount }, (_, index) => ({
    ...createMetadata(),
    sheetIndex: 0,
    cutOrder: index + 1,
    ...overrides,
  }));
}

export function createCuttingRun({
  content = createStripContent(),
  remnants = [],
  ...overrides
}: Partial<CuttingRun> & {
  content?: RunContent;
  remnants?: readonly Remnant[];
} = {}): CuttingRun {
  return {
    projectId: randomUUID(),
    runId: randomUUID(),
    sheets: buildCutSheets(content),
    marks: [],
    progress: undefined,
    remnantsById: new Map(remnants.map((remnant) => [remnant.id, remnant])),
    ...overrides,
  };
}
