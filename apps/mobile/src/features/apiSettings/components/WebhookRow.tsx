import {
  isSuccessStatus,
  type Webhook,
} from "@sheetwright/core/api/apiSettings";
import { sendTestDelivery } from "@sheetwright/core/client/apiSettingsRequests";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { showToast } from "@/components/showToast";
import {
  describeDelivery,
  formatWebhookUrl,
} from "@/features/apiSettings/describeWebhook";
import { useApiSettingsMutation } from "@/features/apiSettings/hooks/useApiSettings";
import { runUserAction } from "@/lib/runUserAction";

function DeliveryBadge({ webhook }: { webhook: Webhook }): ReactElement {
  if (!webhook.lastAttemptAt) return <Badge label="Nothing sent yet" />;

  const isDelivered = isSuccessStatus(webhook.lastStatus);
  return (
    <Badge
      label={describeDelivery(webhook.lastStatus)}
      tone={isDelivered ? "success" : "error"}
      icon={isDelivered ? CheckIcon : WarningCircleIcon}
    />
  );
}

function showTestResult(status: number | null): void {
  if (isSuccessStatus(status)) {
    showToast("Test delivered");
    return;
  }
  const reason =
    status === null
      ? "Check that the address is public and your server is running."
      : `Your server answered ${status}.`;
  showToast(`Test failed. ${reason}`, { variant: "error" });
}

interface WebhookRowProps {
  webhook: Webhook;
  canUseApi: boolean;
  onPress: () => void;
}

export function WebhookRow({
  webhook,
  canUseApi,
  onPress,
}: WebhookRowProps): ReactElement {
  const address = formatWebhookUrl(webhook.url);
  const delivery = useApiSettingsMutation((apiClient) =>
    sendTestDelivery(apiClient, webhook.id),
  );

  async function sendTest(): Promise<void> {
    const { lastStatus } = await delivery.mutateAsync();
    showTestResult(lastStatus);
  }

  return (
    <View className="flex-row items-center pr-4">
      <ListRow
        title={address}
        subtitle={
          webhook.isDisabled ? "Off until a test is delivered" : undefined
        }
        numberOfLines={2}
        className="flex-1 pr-3"
        onPress={onPress}
      >
        <DeliveryBadge webhook={webhook} />
      </ListRow>
      <Button
        label="Send test"
        aria-label={`Send test to ${address}`}
        variant="secondary"
        size="compact"
        className="max-w-[45%]"
        disabled={!canUseApi}
        loading={delivery.isPending}
        onPress={() => runUserAction(sendTest)}
      />
    </View>
  );
}
