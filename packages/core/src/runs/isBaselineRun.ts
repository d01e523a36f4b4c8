import type { ProjectInputs } from "../projects/projectInputs";
import type { Run } from "../records/run";
import { hashInputs, hasSameInputs } from "./hashInputs";

/**
 * Returns whether a calculation of `inputs` must be at least as good as `run`: the inputs are
 * unchanged, or only the cut type changed to nested, which allows every layout of the others.
 */
export function isBaselineRun(
  run: Pick<Run, "inputsHash" | "cutType">,
  inputs: ProjectInputs,
): boolean {
  const { project } = inputs;
  const cutType = project.cutType === "nested" ? run.cutType : project.cutType;
  const inputsHash = hashInputs({
    ...inputs,
    project: { ...project, cutType },
  });
  return hasSameInputs(run, { inputsHash });
}
