import type { Invitation } from "@sheetwright/core/api/teams";
import {
  cancelInvitation,
  resendInvitation,
} from "@sheetwright/core/client/teamRequests";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/showToast";
import { PersonRow } from "@/features/team/components/PersonRow";
import { useTeamMutation } from "@/features/team/hooks/useTeam";
import { runUserAction } from "@/lib/runUserAction";
import { useThemeColors } from "@/lib/theme";
import { useCurrentTime } from "@/lib/useCurrentTime";

function describeInvitation(
  { sentAt, expiresAt }: Invitation,
  now: Date,
): string {
  if (new Date(expiresAt) <= now) return "Expired";

  const dayCount = differenceInCalendarDays(now, sentAt);
  if (dayCount <= 0) return "Sent today";
  return dayCount === 1 ? "Sent yesterday" : `Sent ${dayCount} days ago`;
}

function InvitationActions({
  invitation,
}: {
  invitation: Invitation;
}): ReactElement {
  const { id, email } = invitation;
  const { gray } = useThemeColors();
  const [isConfirming, setIsConfirming] = useState(false);
  const resend = useTeamMutation((apiClient) =>
    resendInvitation(apiClient, id),
  );
  const cancellation = useTeamMutation((apiClient) =>
    cancelInvitation(apiClient, id),
  );

  async function handleResend(): Promise<void> {
    if (await runUserAction(resend.mutateAsync))
      showToast("Invitation sent again");
  }

  async function confirmCancellation(): Promise<void> {
    if (await runUserAction(cancellation.mutateAsync)) setIsConfirming(false);
  }

  return (
    <View className="-my-1 -mr-3 -ml-2 flex-row items-center">
      <Button
        label="Resend"
        aria-label={`Resend to ${email}`}
        variant="text"
        size="compact"
        className="pr-0"
        disabled={resend.isPending}
        onPress={handleResend}
      />
      <IconButton
        icon={XIcon}
        iconSize={18}
        color={gray[10]}
        label={`Cancel invitation of ${email}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Cancel this invitation?"
        message={`The link sent to ${addEmailBreaks(email)} stops working.`}
        confirmLabel="Cancel invitation"
        cancelLabel="Keep it"
        destructive
        loading={cancellation.isPending}
        onConfirm={confirmCancellation}
      />
    </View>
  );
}

interface InvitationRowProps {
  invitation: Invitation;
  canManage: boolean;
}

export function InvitationRow({
  invitation,
  canManage,
}: InvitationRowProps): ReactElement {
  const { gray } = useThemeColors();
  const status = describeInvitation(invitation, useCurrentTime());

  return (
    <PersonRow
      title={addEmailBreaks(invitation.email)}
      subtitle={invitation.role === "admin" ? `${status} · admin` : status}
      avatar={
        <View className="border-gray-8 h-9 w-9 items-center justify-center rounded-full border border-dashed">
          <EnvelopeSimpleIcon size={18} color={gray[10]} />
        </View>
      }
      controls={canManage && <InvitationActions invitation={invitation} />}
    />
  );
}
