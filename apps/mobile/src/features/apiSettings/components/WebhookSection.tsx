import {
  WEBHOOK_EVENTS,
  type Webhook,
  type WebhookRequest,
} from "@sheetwright/core/api/apiSettings";
import { createWebhook } from "@sheetwright/core/client/apiSettingsRequests";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { WebhooksLogoIcon } from "phosphor-react-native/src/icons/WebhooksLogo";
import { type ReactElement, useState } from "react";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { EditWebhookSheet } from "@/features/apiSettings/components/EditWebhookSheet";
import { SecretBanner } from "@/features/apiSettings/components/SecretBanner";
import { WebhookRow } from "@/features/apiSettings/components/WebhookRow";
import { WebhookSheet } from "@/features/apiSettings/components/WebhookSheet";
import { formatWebhookUrl } from "@/features/apiSettings/describeWebhook";
import { useApiSettingsMutation } from "@/features/apiSettings/hooks/useApiSettings";
import { useNewSecrets } from "../hooks/useNewSecrets";

const NEW_WEBHOOK_VALUES: WebhookRequest = {
  url: "",
  events: [...WEBHOOK_EVENTS],
};

interface WebhookSectionProps {
  workspaceId: string;
  webhooks: Webhook[];
  canUseApi: boolean;
}

export function WebhookSection({
  workspaceId,
  webhooks,
  canUseApi,
}: WebhookSectionProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const [editedWebhook, setEditedWebhook] = useState<Webhook | null>(null);
  const { secrets, showSecret, hideSecret } = useNewSecrets();
  const creation = useApiSettingsMutation(
    (apiClient, request: WebhookRequest) =>
      createWebhook(apiClient, workspaceId, request),
  );

  async function addWebhook(request: WebhookRequest): Promise<void> {
    const createdSecret = await creation.mutateAsync(request);
    showSecret({ ...createdSecret, name: formatWebhookUrl(request.url) });
  }

  return (
    <>
      {secrets.map(({ id, name, secret }) => (
        <SecretBanner
          key={id}
          title="Copy the signing secret now"
          message={`You will not see the secret for ${name} again.`}
          secret={secret}
        />
      ))}
      <ListSection
        title="Webhooks"
        action={{
          label: "Add URL",
          icon: PlusIcon,
          disabled: !canUseApi,
          onPress: () => setIsAdding(true),
        }}
      >
        {webhooks.length === 0 && (
          <ListRow
            icon={WebhooksLogoIcon}
            title="No webhooks yet"
            subtitle="Add a URL, and your software is told as soon as a layout is ready."
          />
        )}
        {webhooks.map((webhook) => (
          <WebhookRow
            key={webhook.id}
            webhook={webhook}
            canUseApi={canUseApi}
            onPress={() => setEditedWebhook(webhook)}
          />
        ))}
      </ListSection>
      {isAdding && (
        <WebhookSheet
          title="New webhook"
          submitLabel="Add webhook"
          initialValues={NEW_WEBHOOK_VALUES}
          onSubmit={addWebhook}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedWebhook && (
        <EditWebhookSheet
          webhook={editedWebhook}
          onRemoved={hideSecret}
          onClose={() => setEditedWebhook(null)}
        />
      )}
    </>
  );
}
