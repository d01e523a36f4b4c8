import { randomUUID } from "node:crypto";
import type { Placement } from "@sheetwright/solver/model/layout";
import { solveJob } from "@sheetwright/solver/solveJob";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Part } from "../records/part";
import type { RunContent, RunSnapshot } from "../records/runContent";
import type { StockSheet } from "../records/stockSheet";
import { buildJob } from "../runs/buildJob";
import { buildRunContent } from "../runs/buildRunContent";
import { buildSnapshot } from "../runs/buildSnapshot";
import { hashInputs } from "../runs/hashInputs";
import { type ResolvedLayout, resolveLayouts } from "../runs/resolveLayouts";
import type { UnsavedRun } from "../runs/saveRun";
import { createPart, createProjectInputs, createSheet } from "./factories";

/** A short search that gives the same result on every machine. */
export const TEST_SOLVER_OPTIONS = {
  seed: 1,
  timeLimitMs: 20_000,
  iterationLimit: 20,
};

/** Solves `inputs` with the real solver. */
export function createRunContent(
  inputs: Partial<ProjectInputs> = {},
  snapshotOverrides: Partial<RunSnapshot> = {},
): RunContent {
  const snapshot = {
    ...buildSnapshot(createProjectInputs(inputs), "USD"),
    ...snapshotOverrides,
  };
  return buildRunContent(
    snapshot,
    solveJob(buildJob(snapshot), TEST_SOLVER_OPTIONS),
  );
}

export function createUnsavedRun(
  inputs: ProjectInputs = createProjectInputs(),
  overrides: Partial<UnsavedRun> = {},
): UnsavedRun {
  return {
    id: randomUUID(),
    projectId: inputs.project.id,
    content: createRunContent(inputs),
    kind: "computed",
    parentRunId: null,
    plan: "free",
    inputsHash: hashInputs(inputs),
    stopReason: "converged",
    isSheetCountMinimal: false,
    ...overrides,
  };
}

export function createSnapshotRemnant(): RunSnapshot["remnants"][number] {
  return {
    id: randomUUID(),
    material: "Birch",
    thicknessMm: 18,
    lengthMm: 700,
    widthMm: 500,
    grain: "none",
  };
}

interface LayoutSpec {
  sheet?: Partial<StockSheet>;
  part?: Partial<Part>;
  /** Each defaults to the unrotated part in the top left corner inside a 10 mm trim. */
  placements?: Partial<Placement>[];
}

/** Returns one sheet with instances of one part at the given positions. */
export function createLayout({
  placements = [{}],
  ...spec
}: LayoutSpec = {}): ResolvedLayout {
  const sheet = createSheet(spec.sheet);
  const part = createPart({ ...spec.part, qty: placements.length });
  const snapshot = buildSnapshot(
    createProjectInputs({ sheets: [sheet], parts: [part] }),
    "USD",
  );
  const pattern = {
    stockSheetId: sheet.id,
    remnantId: null,
    count: 1,
    placements: placements.map((placement) => ({
      partId: part.id,
      x: 10,
      y: 10,
      rotated: false,
      ...placement,
    })),
  };
  return resolveLayouts(
    buildRunContent(snapshot, { patterns: [pattern], unplacedParts: [] }),
  )[0];
}
