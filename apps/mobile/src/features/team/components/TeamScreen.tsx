import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ColumnScreen } from "@/components/ColumnScreen";
import { DrawerButton } from "@/components/DrawerButton";
import { EmptyState } from "@/components/EmptyState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { InviteSheet } from "@/features/team/components/InviteSheet";
import { TeamSections } from "@/features/team/components/TeamSections";
import { WorkspaceHeader } from "@/features/team/components/WorkspaceHeader";
import { useIsOnline } from "@/lib/useIsOnline";

export function TeamScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const isOnline = useIsOnline();
  const openSignIn = useOpenSignIn();
  const [isInviting, setIsInviting] = useState(false);
  const canManage = workspace?.role === "admin" && isOnline;

  return (
    <ColumnScreen>
      <ScreenHeader title="Team" left={<DrawerButton />} />
      {workspace ? (
        <ScreenScrollView contentClassName="pb-24">
          <WorkspaceHeader workspace={workspace} canManage={canManage} />
          <OfflineBanner message="Managing the team needs a connection." />
          <TeamSections workspace={workspace} canManage={canManage} />
        </ScreenScrollView>
      ) : (
        <EmptyState
          icon={UsersIcon}
          title="Work as a team"
          message="Sign in to share your projects with the office and the people at the saw."
        >
          <Button
            label="Sign in"
            onPress={() => openSignIn({ reason: "team" })}
          />
        </EmptyState>
      )}
      {canManage && (
        <FloatingActionButton
          label="Invite by e-mail"
          onPress={() => setIsInviting(true)}
        />
      )}
      {workspace && isInviting && (
        <InviteSheet
          workspaceId={workspace.id}
          onClose={() => setIsInviting(false)}
        />
      )}
    </ColumnScreen>
  );
}
