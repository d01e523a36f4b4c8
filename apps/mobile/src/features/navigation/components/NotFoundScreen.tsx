import { router } from "expo-router";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useSession } from "@/features/auth/hooks/useSession";

export function NotFoundScreen(): ReactElement {
  const session = useSession();

  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        icon={LinkBreakIcon}
        title="Page not found"
        message="This link is incomplete or out of date."
      >
        <Button
          label={session ? "Go to Projects" : "Get started"}
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    </Screen>
  );
}
