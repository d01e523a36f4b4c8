import { API_REFERENCE_PATH } from "@sheetwright/core/api/apiSettings";
import { PLAN_NAMES } from "@sheetwright/core/plans/products";
import { openBrowserAsync } from "expo-web-browser";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDependencies } from "@/dependencies";
import { ApiSettingsContent } from "@/features/apiSettings/components/ApiSettingsContent";
import { LockedState } from "@/features/apiSettings/components/LockedState";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { runUserAction } from "@/lib/runUserAction";

export function ApiSettingsScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const referenceUrl = `${useDependencies().serverUrl}${API_REFERENCE_PATH}`;

  return (
    <Screen>
      <ScreenHeader
        title="API"
        subtitle={PLAN_NAMES.pro_api}
        left={<BackButton fallbackHref="/account" />}
        right={
          <IconButton
            icon={BookOpenIcon}
            label="API reference"
            onPress={() => runUserAction(() => openBrowserAsync(referenceUrl))}
          />
        }
      />
      {workspace ? (
        <ApiSettingsContent workspace={workspace} />
      ) : (
        <LockedState />
      )}
    </Screen>
  );
}
