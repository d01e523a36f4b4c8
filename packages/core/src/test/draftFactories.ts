import type { Placement } from "@sheetwright/solver/model/layout";
import {
  createDraftSheets,
  type DraftSheet,
} from "../layoutEditing/draftSheet";
import { moveGroup } from "../layoutEditing/placementGroup";
import { replaceGroup } from "../layoutEditing/sheetEdits";
import { formatPartCode } from "../projects/partCode";
import type { Part } from "../records/part";
import type { Project } from "../records/project";
import type { StockSheet } from "../records/stockSheet";
import { buildJob } from "../runs/buildJob";
import { buildRunContent } from "../runs/buildRunContent";
import { buildSnapshot } from "../runs/buildSnapshot";
import type { Point } from "../shapes/outline";
import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "./factories";

type PositionedPart = Partial<Part> & Pick<Placement, "x" | "y">;

export const SHELF = {
  name: "Shelf",
  lengthMm: 600,
  widthMm: 400,
  x: 10,
  y: 10,
};
export const DOOR = {
  name: "Door",
  lengthMm: 300,
  widthMm: 400,
  x: 614,
  y: 10,
};

/** Moving the last part to `PINWHEEL_GAP` interlocks all four, so that no cut runs edge to edge. */
export const PINWHEEL_PARTS = [
  SHELF,
  { name: "Side", lengthMm: 400, widthMm: 600, x: 614, y: 10 },
  { name: "Top", lengthMm: 600, widthMm: 400, x: 414, y: 614 },
  { name: "Back", lengthMm: 400, widthMm: 600, x: 1500, y: 414 },
];
export const PINWHEEL_GAP = { x: 10, y: 414 };

interface DraftSpec {
  project?: Partial<Project>;
  sheet?: Partial<StockSheet>;
  parts?: PositionedPart[];
  sheetCount?: number;
}

/** Returns a run of `sheetCount` identical 2440 × 1220 sheets, with kerf 4 and trim 10, that each hold `parts`. */
export function createDraft({
  parts: positionedParts = [SHELF, DOOR],
  sheetCount = 1,
  ...spec
}: DraftSpec = {}) {
  const sheet = createSheet(spec.sheet);
  const parts = positionedParts.map(({ x, y, ...part }, index) =>
    createPart({
      code: formatPartCode(index),
      sortIndex: index,
      qty: sheetCount,
      ...part,
    }),
  );
  const placements = positionedParts.map(({ x, y }, index) => ({
    partId: parts[index].id,
    x,
    y,
    rotated: false,
  }));
  const inputs = createProjectInputs({
    project: createProject(spec.project),
    sheets: [sheet],
    parts,
  });
  const content = buildRunContent(buildSnapshot(inputs, "USD"), {
    patterns: [
      {
        stockSheetId: sheet.id,
        remnantId: null,
        count: sheetCount,
        placements,
      },
    ],
    unplacedParts: [],
  });
  return {
    inputs,
    content,
    job: buildJob(content.snapshot),
    sheets: createDraftSheets(content),
  };
}

export function getGroup({ groups }: DraftSheet, partName: string) {
  const group = groups.find(
    ({ placedParts }) => placedParts[0].part.name === partName,
  );
  if (!group) throw new RangeError(`No group has partName ${partName}`);
  return group;
}

/** Returns `sheets` with the part `partName` of the first sheet at `position`. */
export function movePart(
  sheets: readonly DraftSheet[],
  partName: string,
  position: Point,
) {
  const group = getGroup(sheets[0], partName);
  return replaceGroup(
    sheets,
    { sheetIndex: 0, group },
    moveGroup(group, position),
  );
}
