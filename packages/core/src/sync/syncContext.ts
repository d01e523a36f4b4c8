import type { SyncSession } from "./syncSession";
import type { LocalWorkspace } from "./workspaceRegistry";

/** The inputs of one sync of one workspace. */
export interface SyncContext extends LocalWorkspace {
  session: SyncSession;
  /** The maximum number of operations in a push and of records in a page. */
  batchSize: number;
}
