import { hasErrorCode } from "@sheetwright/core/client/apiError";
import { previewInvitation } from "@sheetwright/core/client/teamRequests";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useApiClient } from "@/features/auth/sessionStoreContext";
import { OpenInvitation } from "@/features/team/components/OpenInvitation";
import { describeError } from "@/lib/describeError";

function InvitationContent({ token }: { token: string }): ReactElement {
  const apiClient = useApiClient();
  const {
    data: invitation,
    error,
    isPaused,
    refetch,
  } = useQuery({
    queryKey: ["invitation", token],
    queryFn: () => previewInvitation(apiClient, token),
  });

  if (hasErrorCode(error, "invitation_unavailable", "invalid_request")) {
    return (
      <EmptyState
        icon={LinkBreakIcon}
        tone="neutral"
        title="Invitation no longer available"
        message="It has expired, was cancelled or was already used. Ask your team for a new one."
      >
        <Button
          label="Open Sheetwright"
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    );
  }
  if (invitation)
    return <OpenInvitation token={token} invitation={invitation} />;
  if (isPaused) {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        tone="neutral"
        title="You’re offline"
        message="The invitation opens as soon as you’re connected."
      />
    );
  }
  if (error)
    return (
      <ErrorState
        title="Couldn’t open the invitation"
        message={describeError(error)}
        onRetry={refetch}
      />
    );
  return <SkeletonRows rowCount={1} />;
}

export function InvitationScreen({ token }: { token: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Invitation" left={<BackButton variant="close" />} />
      <InvitationContent token={token} />
    </Screen>
  );
}
