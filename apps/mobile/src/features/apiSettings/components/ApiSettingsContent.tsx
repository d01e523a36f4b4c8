import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { ErrorState } from "@/components/ErrorState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SkeletonRows } from "@/components/SkeletonRows";
import { Text } from "@/components/Text";
import { ApiKeySection } from "@/features/apiSettings/components/ApiKeySection";
import { LockedState } from "@/features/apiSettings/components/LockedState";
import { WebhookSection } from "@/features/apiSettings/components/WebhookSection";
import { useApiSettings } from "@/features/apiSettings/hooks/useApiSettings";
import {
  useHasFeature,
  useRequireFeature,
} from "@/features/plans/hooks/useFeature";
import { describeError } from "@/lib/describeError";
import { useIsOnline } from "@/lib/useIsOnline";

export function ApiSettingsContent({
  workspace,
}: {
  workspace: WorkspaceSummary;
}): ReactElement {
  const hasApiPlan = useHasFeature("api");
  const requireFeature = useRequireFeature();
  const canUseApi = useIsOnline() && hasApiPlan;
  const {
    data: settings,
    error,
    isLoading,
    refetch,
  } = useApiSettings(workspace.id);

  // After a plan has lapsed, its keys and webhooks can still be removed.
  const hasEntries =
    settings && settings.apiKeys.length + settings.webhooks.length > 0;
  if (!hasApiPlan && !hasEntries && !isLoading) return <LockedState />;
  if (error && !settings) {
    return (
      <ErrorState
        title="Couldn’t load your keys"
        message={describeError(error)}
        onRetry={refetch}
      />
    );
  }

  return (
    <ScreenScrollView>
      <OfflineBanner message="Managing keys and webhooks needs a connection." />
      {isLoading && <SkeletonRows rowCount={3} />}
      {settings && !hasApiPlan && (
        <Banner
          tone="warning"
          title="Your keys are paused"
          message="They work again when you renew Pro + API."
          action={{ label: "Renew", onPress: () => requireFeature("api") }}
        />
      )}
      {settings && (
        <>
          <ApiKeySection
            workspaceId={workspace.id}
            apiKeys={settings.apiKeys}
            canUseApi={canUseApi}
          />
          <WebhookSection
            workspaceId={workspace.id}
            webhooks={settings.webhooks}
            canUseApi={canUseApi}
          />
          <Text variant="caption" className="text-gray-10 px-1">
            Only you see these. They stop working if you leave {workspace.name}.
          </Text>
        </>
      )}
    </ScreenScrollView>
  );
}
