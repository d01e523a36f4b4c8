import type { ShareLink } from "@sheetwright/core/api/share";
import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { runUserAction } from "@/lib/runUserAction";
import { useRevokeLink } from "../hooks/useShareLinks";

export function RevokeLinkDialog({
  link,
  onClose,
}: {
  link: ShareLink;
  onClose: () => void;
}): ReactElement {
  const revocation = useRevokeLink();

  function revokeLink(): Promise<void> {
    return closeAfterWrite(
      runUserAction(() => revocation.mutateAsync(link)),
      onClose,
    );
  }

  return (
    <ConfirmDialog
      visible
      title={`Revoke the link to run ${link.runNumber}?`}
      message="It stops working for everyone who has it. You can create a new one."
      confirmLabel="Revoke"
      destructive
      loading={revocation.isPending}
      onConfirm={revokeLink}
      onClose={onClose}
    />
  );
}
