import type { ReactElement } from "react";
import { useWorkspaceConflicts } from "../hooks/useConflicts";
import { useDelayedSyncStatus } from "../hooks/useDelayedSyncStatus";
import { ConflictBanner } from "./ConflictBanner";
import { FailureBanner } from "./FailureBanner";
import { SyncStatusBar } from "./SyncStatusBar";
import { UnreadableChangesBanner } from "./UnreadableChangesBanner";

/** What sync has to say above the project list. It renders nothing while all is synced. */
export function WorkspaceSyncNotices(): ReactElement {
  const status = useDelayedSyncStatus();
  const conflicts = useWorkspaceConflicts();

  return (
    <>
      {status && status !== "synced" && <SyncStatusBar status={status} />}
      <FailureBanner />
      <UnreadableChangesBanner />
      {conflicts.length > 0 && <ConflictBanner conflicts={conflicts} />}
    </>
  );
}
