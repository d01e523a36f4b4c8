import { groupBy, sumBy } from "@sheetwright/solver/collections";
import {
  type JobRemnant,
  MAX_INSTANCE_COUNT,
  type MaterialSpec,
} from "@sheetwright/solver/model/job";
import {
  createMaterialMatcher,
  findMaterialKeys,
  getMaterialKey,
} from "@sheetwright/solver/model/materialKey";
import { listStock, type Stock } from "@sheetwright/solver/model/stock";
import { weakMapMemoize } from "reselect";
import { createSizeResolver } from "../bands/partSizes";
import { indexMaterials, pickMaterial } from "../editor/projectMaterials";
import { countInstances } from "../projects/countInstances";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Band } from "../records/band";
import { type Part, RECTANGLE_SHAPE_ID } from "../records/part";
import type { StockSheet } from "../records/stockSheet";
import { validateShape } from "../shapes/validateShape";
import type { LengthUnit } from "../units/lengthUnit";
import { countMissingSheets } from "./countMissingSheets";
import {
  type BreakOffProblem,
  findBreakOffProblem,
} from "./findBreakOffProblem";
import { type FitProblem, findFitProblem } from "./findFitProblem";
import { findSetProblems, type SetProblem } from "./findSetProblems";
import { findSizeProblem, type SizeProblem } from "./findSizeProblem";
import { findTrimError } from "./findTrimError";

interface MaterialProblem {
  kind: "unmatchedMaterial" | "ambiguousMaterial";
}

interface ShapeProblem {
  kind: "invalidShape";
  message: string;
}

export type PartProblem =
  | MaterialProblem
  | FitProblem
  | ShapeProblem
  | SizeProblem
  | BreakOffProblem
  | SetProblem;

/** The parts of one material. */
export interface MaterialGroup {
  materialKey: string;
  material: MaterialSpec;
  parts: Part[];
  instanceCount: number;
  /** Applies to every part of the group. */
  materialProblem: MaterialProblem | null;
  /** By part ID. */
  partProblems: Map<string, PartProblem>;
  /** Above 0 when area alone proves that the stock runs out. It warns and does not block. */
  missingSheetCount: number;
  /** True when a grain-locked part can be rotated because a sheet has no grain. It warns and does not block. */
  hasIneffectiveGrainLock: boolean;
}

/** Why a project cannot be calculated. `count` is the number of sheets, materials, parts or instances concerned. */
export interface CalculationBlocker {
  kind:
    | "noSheets"
    | "invalidTrim"
    | "noParts"
    | "tooManyInstances"
    | PartProblem["kind"];
  count: number;
}

export interface ProjectCheck {
  groups: MaterialGroup[];
  instanceCount: number;
  /** The first problem to fix; null when the project can be calculated. */
  blocker: CalculationBlocker | null;
}

/** What can be determined about a part without the other parts. */
interface PartCheck {
  part: Part;
  cutPart: Part;
  materialKey: string;
  stockList: Stock[];
  problem: PartProblem | null;
}

/** A constant, because `listUsableStock` is memoized by identity. */
const NO_REMNANTS: JobRemnant[] = [];

function findMaterialProblem(matchCount: number): MaterialProblem | null {
  if (matchCount === 1) return null;
  return { kind: matchCount === 0 ? "unmatchedMaterial" : "ambiguousMaterial" };
}

function findShapeProblem(part: Part, unit: LengthUnit): ShapeProblem | null {
  if (part.shapeId === RECTANGLE_SHAPE_ID) return null;
  const issue = validateShape(part, unit);
  return issue && { kind: "invalidShape", message: issue.message };
}

/** Unchanged records keep their identity, so an edit of parts checks only the edited ones. */
const getPartChecker = weakMapMemoize(
  (
    sheets: StockSheet[],
    bands: readonly Band[],
    usableStock: Stock[],
    unit: LengthUnit,
  ) => {
    const matchMaterial = createMaterialMatcher(sheets);
    const resolveSizes = createSizeResolver({ sheets, bands });
    const stockByKey = groupBy(usableStock, (stock) => stock.materialKey);

    return weakMapMemoize((part: Part): PartCheck => {
      const materialKeys = matchMaterial(part);
      const materialKey =
        materialKeys.length === 1 ? materialKeys[0] : getMaterialKey(part);
      const stockList = stockByKey.get(materialKey) ?? [];
      const sizes = resolveSizes(part);
      const cutPart = { ...part, ...sizes.cutSize };
      const problem =
        findSizeProblem(part, sizes, bands) ??
        findBreakOffProblem(cutPart, stockList, unit) ??
        findFitProblem(cutPart, stockList) ??
        findShapeProblem(part, unit);
      return { part, cutPart, materialKey, stockList, problem };
    });
  },
);

const listUsableStock = weakMapMemoize(
  (
    sheets: StockSheet[],
    remnants: JobRemnant[],
    useRemnants: boolean,
    unit: LengthUnit,
  ): Stock[] =>
    listStock({
      sheets: sheets.filter((sheet) => findTrimError(sheet, unit) === null),
      remnants,
      useRemnants,
    }),
);

function hasIneffectiveGrainLock(parts: Part[], stockList: Stock[]): boolean {
  return (
    stockList.some((stock) => stock.remnantId === null && !stock.hasGrain) &&
    parts.some((part) => part.grainLocked && part.rotationAllowed)
  );
}

function checkMaterialGroups(
  inputs: ProjectInputs,
  usableStock: Stock[],
): MaterialGroup[] {
  const { project, sheets, parts, bands } = inputs;
  const setProblems = findSetProblems(inputs, usableStock);
  const materials = indexMaterials(sheets);
  const checkPart = getPartChecker(sheets, bands, usableStock, project.unit);
  const checksByKey = groupBy(
    parts.map((part) => checkPart(part)),
    (check) => check.materialKey,
  );

  return [...checksByKey].map(([materialKey, checks]) => {
    const groupParts = checks.map((check) => check.part);
    // A project without sheets has that one problem, not one for each part.
    const materialProblem =
      sheets.length === 0
        ? null
        : findMaterialProblem(findMaterialKeys(groupParts[0], sheets).length);
    const partProblems = new Map<string, PartProblem>();
    for (const check of checks) {
      const { id } = check.part;
      const problem = materialProblem ?? check.problem ?? setProblems.get(id);
      if (problem) partProblems.set(id, problem);
    }
    return {
      materialKey,
      material: materials.get(materialKey) ?? pickMaterial(groupParts[0]),
      parts: groupParts,
      instanceCount: countInstances(groupParts),
      materialProblem,
      partProblems,
      missingSheetCount: countMissingSheets(
        checks.map((check) => check.cutPart),
        checks[0].stockList,
      ),
      hasIneffectiveGrainLock: hasIneffectiveGrainLock(
        groupParts,
        checks[0].stockList,
      ),
    };
  });
}

function findSheetBlocker(
  sheetCount: number,
  usableSheetCount: number,
): CalculationBlocker | null {
  if (sheetCount === 0) return { kind: "noSheets", count: 0 };
  const count = sheetCount - usableSheetCount;
  return count > 0 ? { kind: "invalidTrim", count } : null;
}

function findPartBlocker(
  groups: MaterialGroup[],
  instanceCount: number,
): CalculationBlocker | null {
  if (instanceCount === 0) return { kind: "noParts", count: 0 };
  if (instanceCount > MAX_INSTANCE_COUNT)
    return { kind: "tooManyInstances", count: instanceCount };

  const problems = groups.flatMap((group) => [...group.partProblems.values()]);
  if (problems.length === 0) return null;

  const { kind } = problems[0];
  const countedProblems =
    kind === "unmatchedMaterial"
      ? groups.map((group) => group.materialProblem)
      : problems;
  return {
    kind,
    count: countedProblems.filter((problem) => problem?.kind === kind).length,
  };
}

/** Finds everything that blocks a calculation or deserves a warning before it. */
export function checkProject(
  inputs: ProjectInputs,
  remnants: JobRemnant[] = NO_REMNANTS,
): ProjectCheck {
  const { project, sheets } = inputs;
  const usableStock = listUsableStock(
    sheets,
    remnants,
    project.useRemnants,
    project.unit,
  );
  const usableSheets = usableStock.filter((stock) => stock.remnantId === null);
  const groups = checkMaterialGroups(inputs, usableStock);
  const instanceCount = sumBy(groups, (group) => group.instanceCount);
  return {
    groups,
    instanceCount,
    blocker:
      findSheetBlocker(sheets.length, usableSheets.length) ??
      findPartBlocker(groups, instanceCount),
  };
}
