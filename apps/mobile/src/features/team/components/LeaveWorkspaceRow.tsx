import {
  needsSuccessor,
  type WorkspaceSummary,
} from "@sheetwright/core/api/account";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { type ReactElement, useState } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ListRow } from "@/components/ListRow";
import { useLeaveWorkspace } from "@/features/team/hooks/useLeaveWorkspace";
import { runUserAction } from "@/lib/runUserAction";
import { useIsOnline } from "@/lib/useIsOnline";

export function LeaveWorkspaceRow({
  workspace,
}: {
  workspace: WorkspaceSummary;
}): ReactElement {
  const isOnline = useIsOnline();
  const leave = useLeaveWorkspace(workspace);
  const [isConfirming, setIsConfirming] = useState(false);
  const isLastAdmin = needsSuccessor(workspace);

  return (
    <>
      <ListRow
        title="Leave workspace"
        subtitle={isLastAdmin ? "Make someone else an admin first" : undefined}
        icon={SignOutIcon}
        // Aligns the title with those of the rows that have an avatar.
        className="gap-[19px] pl-[23px]"
        disabled={isLastAdmin || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Leave ${workspace.name}?`}
        message="Its projects stay with the team, including those you made. You’ll need a new invitation to come back."
        confirmLabel="Leave"
        destructive
        loading={leave.isPending}
        onConfirm={() => runUserAction(leave.mutateAsync)}
      />
    </>
  );
}
