import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { ListSection } from "@/components/ListSection";
import { SkeletonRows } from "@/components/SkeletonRows";
import { InvitationRow } from "@/features/team/components/InvitationRow";
import { LeaveWorkspaceRow } from "@/features/team/components/LeaveWorkspaceRow";
import { MemberRow } from "@/features/team/components/MemberRow";
import { useTeam } from "@/features/team/hooks/useTeam";
import { describeError } from "@/lib/describeError";

const SINGLE_MEMBER_HINT =
  "Invite the people you work with. They’ll see the same projects on their own phones, and can follow the cuts at the saw.";

interface TeamSectionsProps {
  workspace: WorkspaceSummary;
  canManage: boolean;
}

export function TeamSections({
  workspace,
  canManage,
}: TeamSectionsProps): ReactElement | null {
  const { data: team, error, isLoading, refetch } = useTeam(workspace.id);
  if (isLoading) return <SkeletonRows rowCount={workspace.memberCount} />;
  if (!team) {
    return (
      error && (
        <Banner
          tone="warning"
          title="Couldn’t load the team"
          message={describeError(error)}
          action={{ label: "Try again", onPress: refetch }}
        />
      )
    );
  }

  const { members, invitations } = team;
  return (
    <>
      <ListSection
        title={`Members · ${members.length}`}
        footer={
          members.length + invitations.length === 1
            ? SINGLE_MEMBER_HINT
            : undefined
        }
      >
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            workspace={workspace}
            canManage={canManage}
          />
        ))}
      </ListSection>
      {invitations.length > 0 && (
        <ListSection title={`Invited · ${invitations.length}`}>
          {invitations.map((invitation) => (
            <InvitationRow
              key={invitation.id}
              invitation={invitation}
              canManage={canManage}
            />
          ))}
        </ListSection>
      )}
      {members.length > 1 && (
        <ListSection>
          <LeaveWorkspaceRow workspace={workspace} />
        </ListSection>
      )}
    </>
  );
}
