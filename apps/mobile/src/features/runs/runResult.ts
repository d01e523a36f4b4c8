import type { Project } from "@sheetwright/core/records/project";
import type { Run } from "@sheetwright/core/records/run";
import type { RunContent } from "@sheetwright/core/records/runContent";
import type { RunFigures } from "@sheetwright/core/runs/runFigures";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import type { MissingSheets } from "./hooks/useMissingSheets";

/** Everything that Result shows about a whole run. */
export interface RunResult {
  project: Project;
  run: Run;
  content: RunContent;
  figures: RunFigures;
  /** The run that has planned this one's unstarted sheets and unplaced parts again. */
  nextRun: Run | undefined;
  missingSheets: MissingSheets | undefined;
  /** Undefined while its marks and remnants load. */
  cuttingRun: CuttingRun | undefined;
  /** True when the project's inputs differ from the run's. */
  isOutOfDate: boolean;
  onRecalculate: () => void;
}
