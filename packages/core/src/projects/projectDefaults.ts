import { sortDescending } from "@sheetwright/solver/collections";
import type { Project, ProjectValues } from "../records/project";
import type { LengthUnit } from "../units/lengthUnit";

/** The values of a new project, apart from its name and unit. */
export const PROJECT_DEFAULTS: Omit<ProjectValues, "name" | "unit"> = {
  cutType: "guillotine",
  firstCut: "any",
  useRemnants: true,
  bandPricePerM: null,
  labourRate: null,
  labourBasis: "hour",
  marginPct: 0,
  isSample: false,
  deletedAt: null,
};

/** Returns a new project with the rates of the newest of `projects`, deleted or not, that is not the sample. */
export function buildProjectValues(
  name: string,
  unit: LengthUnit,
  projects: readonly Project[],
): ProjectValues {
  const { bandPricePerM, labourRate, labourBasis, marginPct } =
    sortDescending(
      projects.filter(({ isSample }) => !isSample),
      ({ createdAt }) => Date.parse(createdAt),
    ).at(0) ?? PROJECT_DEFAULTS;
  const rates = { bandPricePerM, labourRate, labourBasis, marginPct };
  return { ...PROJECT_DEFAULTS, ...rates, name, unit };
}
