import type { ProjectValues } from "../records/project";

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
