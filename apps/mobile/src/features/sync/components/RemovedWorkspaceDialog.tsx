import type { RemovedWorkspace } from "@sheetwright/core/sync/removedWorkspace";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useTransition } from "react";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";
import { useSyncEngine } from "@/records/useSyncEngine";
import { useSyncState } from "../hooks/useSyncState";

function formatMessage({
  localCopies,
  unsyncedChangeCount,
}: RemovedWorkspace): string {
  if (localCopies.length > 0) {
    const projects =
      localCopies.length === 1
        ? `“${localCopies[0].project.name}”`
        : formatCount(localCopies.length, "project");
    return `Your changes to ${projects} weren’t synced. You can keep a copy of the sheets and parts in your own workspace.`;
  }
  return unsyncedChangeCount > 0
    ? `Its projects will be removed from this device, with ${formatCount(unsyncedChangeCount, "change")} that couldn’t sync.`
    : "Its projects will be removed from this device. All your changes were synced.";
}

/** Tells a user that their membership has ended, and stays open until they decide about their unsynced changes. */
export function RemovedWorkspaceDialog(): ReactElement | null {
  const engine = useSyncEngine();
  const workspace = useSyncState((state) => state.removedWorkspaces.at(0));
  const [isCopying, startCopying] = useTransition();
  if (!engine || !workspace) return null;

  const hasCopies = workspace.localCopies.length > 0;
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
        if (!hasCopies) discardWorkspace();
      }}
    >
      {hasCopies ? (
        <>
          <Button
            label="Copy to my workspace"
            loading={isCopying}
            onPress={() => startCopying(copyProjects)}
          />
          <Button
            label="Discard my changes"
            variant="destructiveText"
            disabled={isCopying}
            onPress={discardWorkspace}
          />
        </>
      ) : (
        <Button label="OK" onPress={discardWorkspace} />
      )}
    </Dialog>
  );
}
