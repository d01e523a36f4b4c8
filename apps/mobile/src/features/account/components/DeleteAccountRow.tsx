import { type Account, needsSuccessor } from "@sheetwright/core/api/account";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import { useMutation } from "@tanstack/react-query";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { InlineError } from "@/components/InlineError";
import { ListRow } from "@/components/ListRow";
import { showToast } from "@/components/showToast";
import { deleteUser } from "@/features/account/actions/endSession";
import { SuccessorField } from "@/features/account/components/SuccessorField";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { describeError } from "@/lib/describeError";
import { runUserAction } from "@/lib/runUserAction";

interface DeleteAccountProps {
  account: Account;
  syncEngine: SyncEngine;
}

function describeDeletion({ user, workspaces }: Account): string {
  const deletedNames = workspaces
    .filter(({ memberCount }) => memberCount === 1)
    .map(({ name }) => name);
  const projectsText =
    deletedNames.length > 0
      ? ` and every project in ${deletedNames.join(" and ")}`
      : "";
  const teamText =
    deletedNames.length < workspaces.length
      ? " Shared projects stay with your team."
      : "";
  return `This permanently deletes ${addEmailBreaks(user.email)}${projectsText}.${teamText}`;
}

function DeleteAccountDialog({
  account,
  syncEngine,
  onClose,
}: DeleteAccountProps & { onClose: () => void }): ReactElement {
  const sessionStore = useSessionStore();
  const [successorIds, setSuccessorIds] = useState<Record<string, string>>({});
  const deletion = useMutation({
    mutationFn: () => {
      const successors = Object.entries(successorIds).map(
        ([workspaceId, userId]) => ({ workspaceId, userId }),
      );
      return deleteUser(sessionStore, syncEngine, { successors });
    },
    onSuccess: () => showToast("Your account was deleted"),
  });
  const soleAdminWorkspaces = account.workspaces.filter(needsSuccessor);

  return (
    <Dialog
      visible
      onClose={onClose}
      title="Delete your account?"
      message={describeDeletion(account)}
    >
      {soleAdminWorkspaces.map((workspace) => (
        <SuccessorField
          key={workspace.id}
          workspace={workspace}
          successorId={successorIds[workspace.id] ?? null}
          onChange={(userId) =>
            setSuccessorIds({ ...successorIds, [workspace.id]: userId })
          }
        />
      ))}
      <Banner
        tone="warning"
        title="Store billing continues"
        message="If you subscribe, also cancel in the App Store or Google Play."
        className="mb-2"
      />
      {deletion.error && (
        <InlineError message={describeError(deletion.error)} />
      )}
      <Button
        label="Delete account"
        variant="destructive"
        disabled={soleAdminWorkspaces.some(({ id }) => !successorIds[id])}
        loading={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

export function DeleteAccountRow(props: DeleteAccountProps): ReactElement {
  const sessionStore = useSessionStore();
  const [isConfirming, setIsConfirming] = useState(false);
  // The dialog names the workspaces that are deleted, so it needs current member counts.
  const refresh = useMutation({
    mutationFn: () => sessionStore.refreshAccount(),
    onSuccess: () => setIsConfirming(true),
  });

  return (
    <>
      <ListRow
        title="Delete account"
        icon={TrashIcon}
        destructive
        disabled={refresh.isPending}
        onPress={() => runUserAction(refresh.mutateAsync)}
      />
      {isConfirming && (
        <DeleteAccountDialog
          {...props}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
