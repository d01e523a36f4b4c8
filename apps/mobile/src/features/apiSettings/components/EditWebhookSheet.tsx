import type {
  Webhook,
  WebhookRequest,
} from "@sheetwright/core/api/apiSettings";
import {
  deleteWebhook,
  updateWebhook,
} from "@sheetwright/core/client/apiSettingsRequests";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { showToast } from "@/components/showToast";
import { WebhookSheet } from "@/features/apiSettings/components/WebhookSheet";
import { useApiSettingsMutation } from "@/features/apiSettings/hooks/useApiSettings";
import { runUserAction } from "@/lib/runUserAction";

interface EditWebhookSheetProps {
  webhook: Webhook;
  onRemoved: (webhookId: string) => void;
  onClose: () => void;
}

export function EditWebhookSheet({
  webhook: { id, url, events },
  onRemoved,
  onClose,
}: EditWebhookSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useApiSettingsMutation((apiClient, request: WebhookRequest) =>
    updateWebhook(apiClient, id, request),
  );
  const removal = useApiSettingsMutation((apiClient) =>
    deleteWebhook(apiClient, id),
  );

  async function confirmRemoval(): Promise<void> {
    if (!(await runUserAction(removal.mutateAsync))) return;
    onRemoved(id);
    onClose();
    showToast("Webhook removed");
  }

  return (
    <>
      <WebhookSheet
        title="Webhook"
        submitLabel="Save"
        initialValues={{ url, events }}
        onSubmit={update.mutateAsync}
        onClose={onClose}
      >
        <ListSection>
          <ListRow
            destructive
            icon={TrashIcon}
            title="Remove webhook"
            onPress={() => setIsConfirming(true)}
          />
        </ListSection>
      </WebhookSheet>
      <ConfirmDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove this webhook?"
        message="Nothing more is sent to its address. Adding it again gives it a new signing secret."
        confirmLabel="Remove"
        destructive
        loading={removal.isPending}
        onConfirm={confirmRemoval}
      />
    </>
  );
}
