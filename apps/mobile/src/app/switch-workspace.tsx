import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SwitchWorkspaceScreen } from "@/features/auth/components/SwitchWorkspaceScreen";

export default function SwitchWorkspaceRoute(): ReactElement {
  const { workspaceId } = useLocalSearchParams<{ workspaceId?: string }>();
  if (!workspaceId) return <Redirect href="/" />;
  return <SwitchWorkspaceScreen workspaceId={workspaceId} />;
}
