import type { ApiKey } from "@sheetwright/core/api/apiSettings";
import { revokeApiKey } from "@sheetwright/core/client/apiSettingsRequests";
import { formatDayInSentence } from "@sheetwright/core/text/formatDate";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ListRow } from "@/components/ListRow";
import { showToast } from "@/components/showToast";
import { useApiSettingsMutation } from "@/features/apiSettings/hooks/useApiSettings";
import { runUserAction } from "@/lib/runUserAction";
import { useCurrentTime } from "@/lib/useCurrentTime";

function describeKey(
  { suffix, createdAt, lastUsedAt }: ApiKey,
  now: Date,
): string {
  return lastUsedAt
    ? `Ends in ${suffix} · last used ${formatDayInSentence(lastUsedAt, now)}`
    : `Ends in ${suffix} · created ${formatDayInSentence(createdAt, now)}`;
}

interface ApiKeyRowProps {
  apiKey: ApiKey;
  onRevoked: (apiKeyId: string) => void;
}

export function ApiKeyRow({ apiKey, onRevoked }: ApiKeyRowProps): ReactElement {
  const now = useCurrentTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useApiSettingsMutation((apiClient) =>
    revokeApiKey(apiClient, apiKey.id),
  );

  async function confirmRevocation(): Promise<void> {
    if (!(await runUserAction(revocation.mutateAsync))) return;
    setIsConfirming(false);
    onRevoked(apiKey.id);
    showToast("Key revoked");
  }

  return (
    <>
      <ListRow
        icon={KeyIcon}
        title={apiKey.label}
        subtitle={describeKey(apiKey, now)}
        trailing={
          <Button
            label="Revoke"
            aria-label={`Revoke ${apiKey.label}`}
            variant="destructiveText"
            size="compact"
            className="-my-1 -mr-2"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Revoke this key?"
        message={`Software that uses “${apiKey.label}” stops working at once. This can’t be undone.`}
        confirmLabel="Revoke key"
        destructive
        loading={revocation.isPending}
        onConfirm={confirmRevocation}
      />
    </>
  );
}
