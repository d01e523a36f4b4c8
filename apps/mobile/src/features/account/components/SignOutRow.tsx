import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { useMutation } from "@tanstack/react-query";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { ListRow } from "@/components/ListRow";
import { signOut } from "@/features/account/actions/endSession";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";

interface LossWarning {
  title: string;
  message: string;
}

/** Resolves to null when signing out deletes nothing that exists only on this device. */
async function loadLossWarning(
  syncEngine: SyncEngine,
): Promise<LossWarning | null> {
  const draftCount = await syncEngine.countQuoteDrafts();
  const changeCount = syncEngine.countUnsyncedChanges();
  if (changeCount > 0) {
    return {
      title: `${formatCount(changeCount + draftCount, "change hasn’t", "changes haven’t")} synced`,
      message:
        "That work is only on this device, and signing out deletes it. Stay signed in until it has synced.",
    };
  }
  if (draftCount === 0) return null;
  return {
    title: `${formatCount(draftCount, "quote has", "quotes have")} unsaved edits`,
    message:
      "They are only on this device, and signing out deletes them. Stay signed in to save them.",
  };
}

export function SignOutRow({
  syncEngine,
}: {
  syncEngine: SyncEngine;
}): ReactElement {
  const sessionStore = useSessionStore();
  const [warning, setWarning] = useState<LossWarning | null>(null);
  const { mutateAsync: syncAndSignOut, isPending } = useMutation({
    mutationFn: async () => {
      await syncEngine.syncNow();
      const lossWarning = await loadLossWarning(syncEngine);
      if (lossWarning) setWarning(lossWarning);
      else await signOut(sessionStore, syncEngine);
    },
  });
  const closeDialog = (): void => setWarning(null);

  function discardAndSignOut(): void {
    closeDialog();
    void runUserAction(() => signOut(sessionStore, syncEngine));
  }

  return (
    <>
      <ListRow
        title="Sign out"
        value={isPending ? "Syncing first…" : undefined}
        icon={SignOutIcon}
        disabled={isPending}
        onPress={() => runUserAction(syncAndSignOut)}
      />
      {warning && (
        <Dialog visible onClose={closeDialog} {...warning}>
          <Button label="Stay signed in" onPress={closeDialog} />
          <Button
            label="Discard and sign out"
            variant="destructiveText"
            onPress={discardAndSignOut}
          />
        </Dialog>
      )}
    </>
  );
}
