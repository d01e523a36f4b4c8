import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import type { Member } from "@sheetwright/core/api/teams";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { useAccount } from "@/features/auth/hooks/useSession";
import { PersonRow } from "@/features/team/components/PersonRow";
import { RoleMenu } from "@/features/team/components/RoleMenu";
import { ROLE_LABELS } from "@/features/team/roles";

interface MemberRowProps {
  member: Member;
  workspace: WorkspaceSummary;
  canManage: boolean;
}

export function MemberRow({
  member,
  workspace,
  canManage,
}: MemberRowProps): ReactElement {
  const isCurrentUser = useAccount()?.user.id === member.userId;
  const isAdmin = member.role === "admin";
  const isLastAdmin = isAdmin && workspace.adminCount === 1;

  return (
    <PersonRow
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={addEmailBreaks(member.email)}
      avatar={<Avatar name={member.displayName} />}
      controls={
        canManage && !isLastAdmin ? (
          <RoleMenu
            member={member}
            workspace={workspace}
            canRemove={!isCurrentUser}
          />
        ) : (
          <Badge
            label={ROLE_LABELS[member.role]}
            tone={isAdmin ? "accent" : "neutral"}
          />
        )
      }
    />
  );
}
