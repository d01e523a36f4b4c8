import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { useState } from "react";

/** Returns `inputs` with the unit of the first render. The form's texts are in that unit, which a teammate can change. */
export function usePartFormInputs(inputs: ProjectInputs): ProjectInputs {
  const [unit] = useState(inputs.project.unit);
  return { ...inputs, project: { ...inputs.project, unit } };
}
