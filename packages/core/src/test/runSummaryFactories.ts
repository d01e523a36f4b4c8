import type { Run } from "../records/run";
import { summarizeRun } from "../runs/summarizeRun";
import { createMetadata } from "./factories";
import { createUnsavedRun } from "./runFactories";

const { id, projectId, content, ...DEFAULT_VALUES } = createUnsavedRun();

/** Returns a run record without stored content. */
export function createRun(overrides: Partial<Run> = {}): Run {
  return {
    ...createMetadata(),
    ...DEFAULT_VALUES,
    ...summarizeRun(content),
    number: 1,
    ...overrides,
  };
}
