import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { createContext, use } from "react";

interface SessionRecords {
  engine: SyncEngine | null;
  /** Null without a session, and while the selected workspace is being read from storage. */
  store: RecordStore | null;
}

export const SessionRecordsContext = createContext<SessionRecords>({
  engine: null,
  store: null,
});

/** Returns null unless a user is signed in. */
export function useSyncEngine(): SyncEngine | null {
  return use(SessionRecordsContext).engine;
}
