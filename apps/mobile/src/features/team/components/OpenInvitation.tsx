import type { InvitationPreview } from "@sheetwright/core/api/teams";
import { acceptInvitation } from "@sheetwright/core/client/teamRequests";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { useAccount } from "@/features/auth/hooks/useSession";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";

interface OpenInvitationProps {
  token: string;
  invitation: InvitationPreview;
}

export function OpenInvitation({
  token,
  invitation,
}: OpenInvitationProps): ReactElement {
  const { workspaceName, inviterName, role } = invitation;
  const sessionStore = useSessionStore();
  const account = useAccount();
  const openSignIn = useOpenSignIn();
  const join = useMutation({
    mutationFn: async () => {
      const accepted = await acceptInvitation(sessionStore.apiClient, token);
      await sessionStore.saveAccount(accepted.account);
      await sessionStore.selectWorkspace(accepted.workspaceId);
      router.dismissTo("/");
      showToast(`You joined ${workspaceName}`);
    },
  });

  return (
    <EmptyState
      illustration={<Avatar name={workspaceName} size={72} shape="square" />}
      title={`Join ${workspaceName}`}
      message={`${inviterName} invited you as ${role === "admin" ? "an admin" : "a member"}. Everyone in this workspace sees its projects, prices included.`}
    >
      {account ? (
        <>
          <Button
            label="Join workspace"
            loading={join.isPending}
            onPress={() => runUserAction(join.mutateAsync)}
          />
          <Text variant="caption" className="text-gray-10 text-center">
            Signed in as {addEmailBreaks(account.user.email)}
          </Text>
        </>
      ) : (
        <Button
          label="Sign in to join"
          onPress={() => openSignIn({ reason: "invitation" })}
        />
      )}
    </EmptyState>
  );
}
