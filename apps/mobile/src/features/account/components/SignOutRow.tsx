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

export function SignOutRow({
  syncEngine,
}: {
  syncEngine: SyncEngine;
}): ReactElement {
  const sessionStore = useSessionStore();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const { mutateAsync: syncAndSignOut, isPending } = useMutation({
    mutationFn: async () => {
      await syncEngine.syncNow();
      const remainingCount = syncEngine.countUnsyncedChanges();
      if (remainingCount > 0) setUnsyncedCount(remainingCount);
      else await signOut(sessionStore, syncEngine);
    },
  });
  const closeDialog = (): void => setUnsyncedCount(0);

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
      <Dialog
        visible={unsyncedCount > 0}
        onClose={closeDialog}
        title={`${formatCount(unsyncedCount, "change hasn’t", "changes haven’t")} synced`}
        message="That work is only on this device, and signing out deletes it. Stay signed in until it has synced."
      >
        <Button label="Stay signed in" onPress={closeDialog} />
        <Button
          label="Discard and sign out"
          variant="destructiveText"
          onPress={discardAndSignOut}
        />
      </Dialog>
    </>
  );
}
