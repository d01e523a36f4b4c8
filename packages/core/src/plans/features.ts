import type { ProjectInputs } from "../projects/projectInputs";
import { RECTANGLE_SHAPE_ID } from "../records/part";
import { comparePlans, type Plan } from "./products";

export const FREE_PROJECT_LIMIT = 3;

/** The lowest plan that includes each paid feature. */
export const FEATURE_PLANS = {
  multistage: "pro",
  nested: "pro",
  shapes: "pro",
  cleanExports: "pro",
  unlimitedProjects: "pro",
  unlimitedCalculations: "pro",
  api: "pro_api",
} as const satisfies Record<string, Plan>;

export type Feature = keyof typeof FEATURE_PLANS;

export function hasFeature(plan: Plan, feature: Feature): boolean {
  return comparePlans(plan, FEATURE_PLANS[feature]) >= 0;
}

/** Returns the paid features that a calculation of the project needs. */
export function listRequiredFeatures({
  project,
  parts,
}: ProjectInputs): Feature[] {
  const features: Feature[] = [];
  if (project.cutType !== "guillotine") features.push(project.cutType);
  if (parts.some(({ shapeId }) => shapeId !== RECTANGLE_SHAPE_ID)) {
    features.push("shapes");
  }
  return features;
}

/** Returns whether the user may create, duplicate or restore a project. See `countOwnProjects`. */
export function canAddProject(plan: Plan, ownProjectCount: number): boolean {
  return (
    hasFeature(plan, "unlimitedProjects") ||
    ownProjectCount < FREE_PROJECT_LIMIT
  );
}
