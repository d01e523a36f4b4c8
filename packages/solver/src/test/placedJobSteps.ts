import { buildCutPlan } from "../cutPlan/buildCutPlan";
import { validateLayout } from "../validation/validateLayout";
import { createPlacedJob } from "./factories";

type PlacedJobArguments = Parameters<typeof createPlacedJob>;

export function planRectangles(...jobArguments: PlacedJobArguments) {
  const { job, patterns } = createPlacedJob(...jobArguments);
  return buildCutPlan(job, patterns)[0];
}

export function validateRectangles(...jobArguments: PlacedJobArguments) {
  const { job, patterns } = createPlacedJob(...jobArguments);
  return validateLayout(job, { patterns, unplacedParts: [] });
}
