import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { DrawerLink } from "@/features/navigation/components/DrawerLink";
import { Wordmark } from "@/features/navigation/components/Wordmark";
import { useDrawerEntries } from "@/features/navigation/hooks/useDrawerEntries";
import { DrawerSyncLine } from "@/features/sync/components/DrawerSyncLine";

/** Keeps Projects at the bottom of the stack and at most one other section above it. */
function navigateToSection(path: string, currentPath: string): void {
  if (path === currentPath) return;
  if (currentPath === "/") router.push(path);
  else router.dismissTo(path);
}

export function DrawerContent({
  onNavigate,
}: {
  onNavigate: () => void;
}): ReactElement {
  const currentPath = usePathname();
  const entries = useDrawerEntries();

  return (
    <ScrollView
      contentContainerClassName="grow px-3 pt-1"
      alwaysBounceVertical={false}
    >
      <View className="px-2 py-3">
        <Wordmark logoSize={28} />
      </View>
      <Card className="mt-1 mb-3">
        <ListRow
          title="Guest"
          subtitle="No account"
          leading={<Avatar name="Guest" />}
          className="p-3"
        />
      </Card>
      <View role="navigation" className="grow pb-3">
        {entries.map(({ path, ...entry }) => (
          <DrawerLink
            key={path}
            {...entry}
            isActive={path === currentPath}
            onPress={() => {
              onNavigate();
              navigateToSection(path, currentPath);
            }}
          />
        ))}
      </View>
      <DrawerSyncLine />
    </ScrollView>
  );
}
