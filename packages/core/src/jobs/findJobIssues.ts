import {
  type CuttingJob,
  MAX_INSTANCE_COUNT,
} from "@sheetwright/solver/model/job";
import { createMaterialMatcher } from "@sheetwright/solver/model/materialKey";
import { canFitPart, listStock } from "@sheetwright/solver/model/stock";

interface JobIssue {
  path: (string | number)[];
  message: string;
}

function* checkUniqueIds(job: CuttingJob): Generator<JobIssue> {
  for (const key of ["sheets", "remnants", "parts"] as const) {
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

function* checkInstanceCount({ parts }: CuttingJob): Generator<JobIssue> {
  const instanceCount = parts.reduce((sum, part) => sum + part.qty, 0);
  if (instanceCount > MAX_INSTANCE_COUNT) {
    yield {
      path: ["parts"],
      message: `The sum of qty must be at most ${MAX_INSTANCE_COUNT}, received ${instanceCount}`,
    };
  }
}

function* checkTrims(job: CuttingJob): Generator<JobIssue> {
  const sheets = listStock({ ...job, useRemnants: false });
  for (const [index, { usableBounds }] of sheets.entries()) {
    if (Math.min(usableBounds.w, usableBounds.h) <= 0) {
      const key = job.sheets[index].edgeTrimsMm ? "edgeTrimsMm" : "trimMm";
      yield {
        path: ["sheets", index, key],
        message: `${key} leaves no usable area`,
      };
    }
  }
}

function* checkParts(job: CuttingJob): Generator<JobIssue> {
  const stockList = listStock(job);
  const matchMaterial = createMaterialMatcher(job.sheets);
  for (const [index, part] of job.parts.entries()) {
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
export function findJobIssues(job: CuttingJob): JobIssue[] {
  return [
    ...checkUniqueIds(job),
    ...checkInstanceCount(job),
    ...checkTrims(job),
    ...checkParts(job),
  ];
}
