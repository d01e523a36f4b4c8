import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { CaretUpDownIcon } from "phosphor-react-native/src/icons/CaretUpDown";
import { type ReactElement, useState } from "react";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { WorkspaceSheet } from "@/features/team/components/WorkspaceSheet";
import { runUserAction } from "@/lib/runUserAction";
import { useThemeColors } from "@/lib/theme";

/** The drawer's card. It switches a user's workspace and offers a guest Sign-in. */
export function WorkspaceCard({
  onNavigate,
}: {
  onNavigate?: () => void;
}): ReactElement {
  const { gray } = useThemeColors();
  const sessionStore = useSessionStore();
  const workspace = useCurrentWorkspace();
  const openSignIn = useOpenSignIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSignIn(): void {
    onNavigate?.();
    openSignIn();
  }

  function selectWorkspace(workspaceId: string): void {
    setIsSheetOpen(false);
    onNavigate?.();
    router.dismissTo("/");
    void runUserAction(() => sessionStore.selectWorkspace(workspaceId));
  }

  return (
    <Card className="mt-1 mb-3">
      {workspace ? (
        <ListRow
          title={workspace.name}
          numberOfLines={1}
          subtitle={`Workspace · ${formatCount(workspace.memberCount, "member")}`}
          leading={<Avatar name={workspace.name} size={40} shape="square" />}
          trailing={<CaretUpDownIcon size={18} color={gray[10]} />}
          className="p-3"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <ListRow
          title="Guest"
          subtitle="No account"
          leading={<Avatar name="Guest" size={40} />}
          trailing={
            <Button
              label="Sign in"
              variant="soft"
              size="compact"
              onPress={handleSignIn}
            />
          }
          className="p-3"
        />
      )}
      {isSheetOpen && (
        <WorkspaceSheet
          onSelect={selectWorkspace}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
