import type { RemovedWorkspace } from "@sheetwright/core/sync/removedWorkspace";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useTransition } from "react";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";
import { useSyncEngine } from "@/records/useSyncEngine";
import { useSyncState } from "../hooks/useSyncState";

/** Names what a copy would hold; empty when there is nothing to copy. */
function formatCopyContents({
  localCopies,
  libraryChanges,
}: RemovedWorkspace): string {
  return [
    localCopies.length === 1 && `“${localCopies[0].project.name}”`,
    localCopies.length > 1 && formatCount(localCopies.length, "project"),
    libraryChanges.length > 0 &&
      formatCount(libraryChanges.length, "library item"),
  ]
    .filter(Boolean)
    .join(" and ");
}

function formatMessage(workspace: RemovedWorkspace): string {
  const contents = formatCopyContents(workspace);
  const omittedChanges = workspace.omittedChangeTitles.join(", ").toLowerCase();
  if (contents) {
    const omission =
      omittedChanges && ` The copy leaves out: ${omittedChanges}.`;
    return `Your changes to ${contents} weren’t synced. You can keep a copy in your own workspace.${omission}`;
  }
  return omittedChanges
    ? `Its projects will be removed from this device. These changes couldn’t sync: ${omittedChanges}.`
    : "Its projects will be removed from this device. All your changes were synced.";
}

/** Tells a user that their membership has ended, and stays open until they decide about their unsynced changes. */
export function RemovedWorkspaceDialog(): ReactElement | null {
  const engine = useSyncEngine();
  const workspace = useSyncState((state) => state.removedWorkspaces.at(0));
  const [isCopying, startCopying] = useTransition();
  if (!engine || !workspace) return null;

  const hasChanges = workspace.unsyncedChangeCount > 0;
  const discardWorkspace = (): void =>
    void runUserAction(() => engine.discardWorkspace(workspace.id));
  const copyProjects = async (): Promise<void> => {
    const isCopied = await runUserAction(() =>
      engine.copyToOwnWorkspace(workspace.id),
    );
    if (isCopied) showToast("Copied to your workspace");
  };

  return (
    <Dialog
      visible
      title={`You’re no longer in ${workspace.name ?? "that workspace"}`}
      message={formatMessage(workspace)}
      onClose={() => {
        if (!hasChanges) discardWorkspace();
      }}
    >
      {formatCopyContents(workspace) !== "" && (
        <Button
          label="Copy to my workspace"
          loading={isCopying}
          onPress={() => startCopying(copyProjects)}
        />
      )}
      {hasChanges ? (
        <Button
          label="Discard my changes"
          variant="destructiveText"
          disabled={isCopying}
          onPress={discardWorkspace}
        />
      ) : (
        <Button label="OK" onPress={discardWorkspace} />
      )}
    </Dialog>
  );
}
