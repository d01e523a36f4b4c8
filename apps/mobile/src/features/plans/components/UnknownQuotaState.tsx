import { UNKNOWN_QUOTA_MESSAGE } from "@sheetwright/core/plans/describePlan";
import { useMutation } from "@tanstack/react-query";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";
import { useSyncEngine } from "@/records/useSyncEngine";

export function UnknownQuotaState(): ReactElement {
  const sessionStore = useSessionStore();
  const engine = useSyncEngine();
  const verification = useMutation({
    mutationFn: () =>
      Promise.all([sessionStore.refreshAccount(), engine?.syncNow()]),
  });

  return (
    <EmptyState
      icon={WifiSlashIcon}
      tone="neutral"
      title={UNKNOWN_QUOTA_MESSAGE}
      message="Go online for a moment so that we can check your plan. Everything else keeps working offline."
    >
      <Button
        label="Try again"
        icon={ArrowClockwiseIcon}
        loading={verification.isPending}
        onPress={() => runUserAction(verification.mutateAsync)}
      />
    </EmptyState>
  );
}
