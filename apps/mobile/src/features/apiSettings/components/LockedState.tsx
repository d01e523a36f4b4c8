import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useRequireFeature } from "@/features/plans/hooks/useFeature";

export function LockedState(): ReactElement {
  const requireFeature = useRequireFeature();

  return (
    <EmptyState
      icon={LockSimpleIcon}
      title="Connect your own software"
      message="With Pro + API, your web shop or estimator sends parts and gets layouts, drawings and cut lists back."
    >
      <Button label="See Pro + API" onPress={() => requireFeature("api")} />
    </EmptyState>
  );
}
