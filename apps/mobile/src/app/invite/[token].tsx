import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { InvitationScreen } from "@/features/team/components/InvitationScreen";

export default function InvitationRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <InvitationScreen token={token} />;
}
