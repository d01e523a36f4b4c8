import type { CutMark } from "../records/cutMark";
import type { Remnant } from "../records/remnant";
import type { Recut } from "../records/runContent";
import type { RunProgress } from "../records/runProgress";
import type { CutSheet } from "./cutSheets";

/** A run together with the records that cutting it reads and changes. */
export interface CuttingRun {
  projectId: string;
  runId: string;
  sheets: readonly CutSheet[];
  /** Live marks, oldest first. */
  marks: readonly CutMark[];
  /** Undefined while the run is a draft. */
  progress: RunProgress | undefined;
  /** The whole library, deleted remnants included. */
  remnantsById: ReadonlyMap<string, Remnant>;
  /** Defined when the run is a recut. */
  recut?: Recut;
}
