import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { ProBadge } from "@/features/plans/components/ProBadge";

export function ApiSettingsRow(): ReactElement {
  return (
    <ListRow
      title="API keys and webhooks"
      trailing={<ProBadge feature="api" />}
      chevron
      onPress={() => router.push("/api-settings")}
    />
  );
}
