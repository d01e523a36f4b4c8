import { groupBy, sumBy } from "@sheetwright/solver/collections";
import {
  type JobRemnant,
  MAX_INSTANCE_COUNT,
  type MaterialSpec,
} from "@sheetwright/solver/model/job";
import {
  createMaterialMatcher,
  getMaterialKey,
} from "@sheetwright/solver/model/materialKey";
import { listStock, type Stock } from "@sheetwright/solver/model/stock";
import { createSizeResolver } from "../bands/partSizes";
import { indexMaterials, pickMaterial } from "../editor/projectMaterials";
import type { ProjectInputs } from "../projects/projectInputs";
import { type Part, RECTANGLE_SHAPE_ID } from "../records/part";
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
}

/** Why a project cannot be calculated. `count` is the number of sheets, parts or instances concerned. */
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
  /** The first thing to fix; null when the project can be calculated. */
  blocker: CalculationBlocker | null;
}

function findMaterialProblem(matchCount: number): MaterialProblem | null {
  if (matchCount === 1) return null;
  return { kind: matchCount === 0 ? "unmatchedMaterial" : "ambiguousMaterial" };
}

function findShapeProblem(part: Part, unit: LengthUnit): ShapeProblem | null {
  if (part.shapeId === RECTANGLE_SHAPE_ID) return null;
  const issue = validateShape(part, unit);
  return issue && { kind: "invalidShape", message: issue.message };
}

function checkMaterialGroups(
  inputs: ProjectInputs,
  usableStock: Stock[],
): MaterialGroup[] {
  const { project, sheets, parts, bands } = inputs;
  const setProblems = findSetProblems(inputs, usableStock);
  const materials = indexMaterials(sheets);
  const matchMaterial = createMaterialMatcher(sheets);
  const resolveSizes = createSizeResolver({ sheets, bands });
  const partsByKey = groupBy(parts, (part) => {
    const materialKeys = matchMaterial(part);
    return materialKeys.length === 1 ? materialKeys[0] : getMaterialKey(part);
  });

  return [...partsByKey].map(([materialKey, groupParts]) => {
    const stockList = usableStock.filter(
      (stock) => stock.materialKey === materialKey,
    );
    const sizedParts = groupParts.map((part) => {
      const sizes = resolveSizes(part);
      return { part, sizes, cutPart: { ...part, ...sizes.cutSize } };
    });
    // A project without sheets has that one problem, not one for each part.
    const materialProblem =
      sheets.length === 0
        ? null
        : findMaterialProblem(matchMaterial(groupParts[0]).length);
    const partProblems = new Map<string, PartProblem>();
    for (const { part, sizes, cutPart } of sizedParts) {
      const problem =
        materialProblem ??
        findSizeProblem(part, sizes, bands) ??
        findBreakOffProblem(cutPart, stockList, project.unit) ??
        findFitProblem(cutPart, stockList) ??
        findShapeProblem(part, project.unit) ??
        setProblems.get(part.id);
      if (problem) partProblems.set(part.id, problem);
    }
    return {
      materialKey,
      material: materials.get(materialKey) ?? pickMaterial(groupParts[0]),
      parts: groupParts,
      instanceCount: sumBy(groupParts, (part) => part.qty),
      materialProblem,
      partProblems,
      missingSheetCount: countMissingSheets(
        sizedParts.map(({ cutPart }) => cutPart),
        stockList,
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
  return {
    kind,
    count: problems.filter((problem) => problem.kind === kind).length,
  };
}

/** Finds everything that blocks a calculation or deserves a warning before it. */
export function checkProject(
  inputs: ProjectInputs,
  remnants: JobRemnant[] = [],
): ProjectCheck {
  const { project, sheets } = inputs;
  const usableSheets = sheets.filter(
    (sheet) => findTrimError(sheet, project.unit) === null,
  );
  const usableStock = listStock({
    sheets: usableSheets,
    remnants,
    useRemnants: project.useRemnants,
  });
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
