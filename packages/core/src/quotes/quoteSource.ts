import type { Project } from "../records/project";
import type { RunContent } from "../records/runContent";
import type { RunFigures } from "../runs/runFigures";

/** The run that a quote prices. */
export interface QuoteSource {
  project: Project;
  runId: string;
  content: RunContent;
  figures: RunFigures;
}
