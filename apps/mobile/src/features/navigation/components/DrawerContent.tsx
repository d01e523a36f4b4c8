import { router, usePathname } from "expo-router";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/Card";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Wordmark } from "@/components/Wordmark";
import { useAccount } from "@/features/auth/hooks/useSession";
import { DrawerLink } from "@/features/navigation/components/DrawerLink";
import { useDrawerEntries } from "@/features/navigation/hooks/useDrawerEntries";
import { PlanSummary } from "@/features/plans/components/PlanSummary";
import { DrawerSyncLine } from "@/features/sync/components/DrawerSyncLine";
import { WorkspaceCard } from "@/features/team/components/WorkspaceCard";
import { ContinueCutting } from "@/features/workshop/components/ContinueCutting";

/** Keeps Projects, with its open project, at the bottom of the stack and at most one other section above it. */
function navigateToSection(path: string, currentPath: string): void {
  if (path === currentPath) return;
  if (path !== "/" && getSectionPath(currentPath) === "/") router.push(path);
  else router.dismissTo(path);
}

/** Returns the path of the section that `path` belongs to. */
function getSectionPath(path: string): string {
  if (path.startsWith("/projects/") || path === "/import") return "/";
  return path === "/api-settings" ? "/account" : path;
}

export function DrawerContent({
  onNavigate,
}: {
  /** Called before a link opens its destination. */
  onNavigate?: () => void;
}): ReactElement {
  const currentPath = usePathname();
  const sectionPath = getSectionPath(currentPath);
  const entries = useDrawerEntries();
  const account = useAccount();

  function openSection(path: string): void {
    onNavigate?.();
    navigateToSection(path, currentPath);
  }

  return (
    <FontScaleLimit>
      <ScrollView
        contentContainerClassName="grow px-3 pt-1"
        alwaysBounceVertical={false}
      >
        <View className="px-2 py-3">
          <Wordmark logoSize={28} />
        </View>
        <WorkspaceCard onNavigate={onNavigate} />
        <View role="navigation" className="grow pb-3">
          {entries.map(({ path, ...entry }) => (
            <DrawerLink
              key={path}
              {...entry}
              isActive={path === sectionPath}
              onPress={() => openSection(path)}
            />
          ))}
          <ContinueCutting onNavigate={onNavigate} />
        </View>
        <Card className="mb-2">
          <PlanSummary onNavigate={onNavigate} />
        </Card>
        <DrawerLink
          label="Account"
          icon={UserCircleIcon}
          detail={account?.user.displayName}
          isActive={sectionPath === "/account"}
          onPress={() => openSection("/account")}
        />
        <DrawerSyncLine />
      </ScrollView>
    </FontScaleLimit>
  );
}
