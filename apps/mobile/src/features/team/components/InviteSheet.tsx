import { zodResolver } from "@hookform/resolvers/zod";
import {
  INVITATION_LIFETIME_DAYS,
  inviteRequestSchema,
} from "@sheetwright/core/api/teams";
import { inviteMember } from "@sheetwright/core/client/teamRequests";
import type { ReactElement } from "react";
import {
  FormProvider,
  useController,
  useForm,
  useWatch,
} from "react-hook-form";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { EmailField } from "@/components/EmailField";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { showToast } from "@/components/showToast";
import { useCloseGuard } from "@/components/useCloseGuard";
import { useTeamMutation } from "@/features/team/hooks/useTeam";
import { ROLE_OPTIONS } from "@/features/team/roles";
import { describeError } from "@/lib/describeError";

interface InviteSheetProps {
  workspaceId: string;
  onClose: () => void;
}

export function InviteSheet({
  workspaceId,
  onClose,
}: InviteSheetProps): ReactElement {
  const invite = useTeamMutation(inviteMember);
  const form = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: { workspaceId, email: "", role: "member" as const },
  });
  const { field: roleField } = useController({
    control: form.control,
    name: "role",
  });
  const email = useWatch({ control: form.control, name: "email" });
  const { requestClose, discardDialog } = useCloseGuard(email !== "", onClose);

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await invite.mutateAsync(request);
      onClose();
      showToast("Invitation sent");
    } catch (error) {
      form.setError("email", { message: describeError(error) });
    }
  });

  return (
    <FormProvider {...form}>
      <BottomSheet
        visible
        onClose={requestClose}
        title="Invite by e-mail"
        action={{ label: "Cancel", onPress: onClose }}
        contentClassName="gap-3"
        footer={
          <Button
            label="Send invitation"
            loading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <EmailField autoComplete="off" onSubmit={submitForm} />
        <ListSection
          footer={`They get a link that works once, for ${INVITATION_LIFETIME_DAYS} days.`}
        >
          {ROLE_OPTIONS.map(({ value, label, description }) => (
            <ListRow
              key={value}
              title={label}
              subtitle={description}
              selected={value === roleField.value}
              onPress={() => roleField.onChange(value)}
            />
          ))}
        </ListSection>
      </BottomSheet>
      {discardDialog}
    </FormProvider>
  );
}
