import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import type { Role } from "@sheetwright/core/api/fields";
import type { Member } from "@sheetwright/core/api/teams";
import {
  changeMemberRole,
  removeMember,
} from "@sheetwright/core/client/teamRequests";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { SelectSheet } from "@/components/SelectSheet";
import { useTeamMutation } from "@/features/team/hooks/useTeam";
import { ROLE_LABELS, ROLE_OPTIONS } from "@/features/team/roles";
import { runUserAction } from "@/lib/runUserAction";

interface RoleMenuProps {
  member: Member;
  workspace: WorkspaceSummary;
  canRemove: boolean;
}

export function RoleMenu({
  member,
  workspace,
  canRemove,
}: RoleMenuProps): ReactElement {
  const [openOverlay, setOpenOverlay] = useState<"roles" | "removal" | null>(
    null,
  );
  const memberKey = { workspaceId: workspace.id, userId: member.userId };
  const roleChange = useTeamMutation((apiClient, role: Role) =>
    changeMemberRole(apiClient, memberKey, role),
  );
  const removal = useTeamMutation((apiClient) =>
    removeMember(apiClient, memberKey),
  );
  const closeOverlay = (): void => setOpenOverlay(null);

  async function confirmRemoval(): Promise<void> {
    if (await runUserAction(removal.mutateAsync)) closeOverlay();
  }

  return (
    <>
      <Button
        label={ROLE_LABELS[member.role]}
        aria-label={`Role of ${member.displayName}, ${ROLE_LABELS[member.role]}`}
        variant="secondary"
        size="compact"
        icon={CaretDownIcon}
        iconPosition="end"
        radiusClassName="rounded-lg"
        className="gap-1 pr-2 pl-2.5"
        loading={roleChange.isPending}
        onPress={() => setOpenOverlay("roles")}
      />
      <SelectSheet
        visible={openOverlay === "roles"}
        onClose={closeOverlay}
        title={member.displayName}
        options={ROLE_OPTIONS}
        value={member.role}
        onChange={(role) => runUserAction(() => roleChange.mutateAsync(role))}
        footer={
          canRemove && (
            <ListSection>
              <ListRow
                title="Remove from workspace"
                icon={UserMinusIcon}
                destructive
                onPress={() => setOpenOverlay("removal")}
              />
            </ListSection>
          )
        }
      />
      <ConfirmDialog
        visible={openOverlay === "removal"}
        onClose={closeOverlay}
        title={`Remove ${member.displayName}?`}
        message={`They lose access to ${workspace.name}. The projects they made stay with the team.`}
        confirmLabel="Remove"
        destructive
        loading={removal.isPending}
        onConfirm={confirmRemoval}
      />
    </>
  );
}
