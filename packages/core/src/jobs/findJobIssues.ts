import { MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { createMaterialMatcher } from "@sheetwright/solver/model/materialKey";
import {
  canFitPart,
  hasThinTrim,
  listStock,
} from "@sheetwright/solver/model/stock";
import { hasValidSizes } from "../bands/partSizes";
import { countInstances } from "../projects/countInstances";
import type { RunSnapshot } from "../records/runContent";
import { getShape } from "../shapes/catalog";
import { validateShape } from "../shapes/validateShape";
import { buildJobSnapshot } from "./buildJobSnapshot";
import { checkGrainSets, checkSetPartIds } from "./checkGrainSets";
import type { JobIssue } from "./jobIssue";
import type { JobDocument } from "./jobSchema";

function* checkUniqueIds(job: JobDocument): Generator<JobIssue> {
  for (const key of ["sheets", "remnants", "bands", "parts"] as const) {
    const seenIds = new Set<string>();
    for (const [index, { id }] of job[key].entries()) {
      if (seenIds.has(id)) {
        yield {
          path: [key, index, "id"],
          message: `id must be unique among ${key}, received "${id}" twice`,
        };
      }
      seenIds.add(id);
    }
  }
}

function* checkInstanceCount({ parts }: JobDocument): Generator<JobIssue> {
  const instanceCount = countInstances(parts);
  if (instanceCount > MAX_INSTANCE_COUNT) {
    yield {
      path: ["parts"],
      message: `The sum of qty must be at most ${MAX_INSTANCE_COUNT}, received ${instanceCount}`,
    };
  }
}

function* checkBandIds({ bands, parts }: JobDocument): Generator<JobIssue> {
  const bandIds = new Set(bands.map(({ id }) => id));
  for (const [index, { bandEdges }] of parts.entries()) {
    for (const [edge, value] of Object.entries(bandEdges)) {
      if (typeof value === "string" && !bandIds.has(value)) {
        yield {
          path: ["parts", index, "bandEdges", edge],
          message: `No entry of bands has the id "${value}"`,
        };
      }
    }
  }
}

function* checkShapes({ parts }: JobDocument): Generator<JobIssue> {
  for (const [index, part] of parts.entries()) {
    const paramKeys = Object.keys(getShape(part.shapeId).parameters);
    for (const key of Object.keys(part.shapeParams)) {
      if (paramKeys.includes(key)) continue;
      yield {
        path: ["parts", index, "shapeParams", key],
        message: `The parameters of shapeId ${part.shapeId} are [${paramKeys.join(", ")}]`,
      };
    }

    const issue = validateShape(part, "mm");
    if (!issue) continue;
    const { fieldKey, message } = issue;
    const fieldPath =
      fieldKey === "widthMm" ? [fieldKey] : ["shapeParams", fieldKey];
    yield { path: ["parts", index, ...fieldPath], message };
  }
}

function* checkTrims(snapshot: RunSnapshot): Generator<JobIssue> {
  const sheets = listStock({ ...snapshot, useRemnants: false });
  for (const [index, stock] of sheets.entries()) {
    const key = snapshot.sheets[index].edgeTrimsMm ? "edgeTrimsMm" : "trimMm";
    const path = ["sheets", index, key];
    if (Math.min(stock.usableBounds.w, stock.usableBounds.h) <= 0)
      yield { path, message: `${key} leaves no usable area` };
    if (hasThinTrim(stock))
      yield {
        path,
        message: `${key} must be 0 or at least minBreakOffMm + kerfMm`,
      };
  }
}

function* checkCutSizes({ parts }: RunSnapshot): Generator<JobIssue> {
  for (const [index, part] of parts.entries()) {
    if (!hasValidSizes({ ...part, cutSize: part })) {
      yield {
        path: ["parts", index],
        message: `The bands or the allowance consume a whole side of part "${part.id}"`,
      };
    }
  }
}

function* checkFit(snapshot: RunSnapshot): Generator<JobIssue> {
  // Sheets first, because most parts fit one and few fit a given remnant.
  const stockList = listStock(snapshot).reverse();
  const matchMaterial = createMaterialMatcher(snapshot.sheets);
  for (const [index, part] of snapshot.parts.entries()) {
    const materialKeys = matchMaterial(part);
    if (materialKeys.length !== 1) {
      yield {
        path: ["parts", index, "material"],
        message: `material and thicknessMm must match exactly one material in sheets, matched ${materialKeys.length}`,
      };
    } else if (
      !stockList.some(
        (stock) =>
          stock.materialKey === materialKeys[0] && canFitPart(part, stock),
      )
    ) {
      yield {
        path: ["parts", index],
        message: `Part "${part.id}" (${part.lengthMm} × ${part.widthMm} mm) does not fit any sheet or remnant of its material`,
      };
    }
  }
}

/** Checks the rules that span several fields of a job. */
export function findJobIssues(job: JobDocument): JobIssue[] {
  const issues = [
    ...checkUniqueIds(job),
    ...checkInstanceCount(job),
    ...checkBandIds(job),
    ...checkShapes(job),
    ...checkSetPartIds(job),
  ];
  // Cut sizes exist only for valid bands and shapes.
  if (issues.length > 0) return issues;

  const snapshot = buildJobSnapshot(job);
  return [
    ...checkTrims(snapshot),
    ...checkCutSizes(snapshot),
    ...checkFit(snapshot),
    ...checkGrainSets(snapshot),
  ];
}
