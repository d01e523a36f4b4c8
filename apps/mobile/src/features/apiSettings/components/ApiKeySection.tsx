import {
  type ApiKey,
  apiKeyRequestSchema,
} from "@sheetwright/core/api/apiSettings";
import { createApiKey } from "@sheetwright/core/client/apiSettingsRequests";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { ApiKeyRow } from "@/features/apiSettings/components/ApiKeyRow";
import { SecretBanner } from "@/features/apiSettings/components/SecretBanner";
import { useApiSettingsMutation } from "@/features/apiSettings/hooks/useApiSettings";
import { useNewSecrets } from "../hooks/useNewSecrets";

interface ApiKeySectionProps {
  workspaceId: string;
  apiKeys: ApiKey[];
  canUseApi: boolean;
}

export function ApiKeySection({
  workspaceId,
  apiKeys,
  canUseApi,
}: ApiKeySectionProps): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  const { secrets, showSecret, hideSecret } = useNewSecrets();
  const creation = useApiSettingsMutation((apiClient, label: string) =>
    createApiKey(apiClient, workspaceId, label),
  );

  async function submitLabel(label: string): Promise<void> {
    const createdKey = await creation.mutateAsync(label);
    showSecret({ ...createdKey, name: label });
  }

  return (
    <>
      {secrets.map(({ id, name, secret }) => (
        <SecretBanner
          key={id}
          title="Copy your new key now"
          message={`You will not see the key for “${name}” again.`}
          secret={secret}
        />
      ))}
      <ListSection
        title="Keys"
        action={{
          label: "New key",
          icon: PlusIcon,
          disabled: !canUseApi,
          onPress: () => setIsCreating(true),
        }}
      >
        {apiKeys.length === 0 && (
          <ListRow
            icon={KeyIcon}
            title="No keys yet"
            subtitle="Create one for each program that sends jobs, such as your web shop."
          />
        )}
        {apiKeys.map((apiKey) => (
          <ApiKeyRow key={apiKey.id} apiKey={apiKey} onRevoked={hideSecret} />
        ))}
      </ListSection>
      <TextPromptSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        title="New key"
        label="Name"
        placeholder="Web shop"
        hint="Name it after the program that will use it."
        submitLabel="Create key"
        schema={apiKeyRequestSchema.shape.label}
        onSubmit={submitLabel}
      />
    </>
  );
}
