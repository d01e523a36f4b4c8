import { router, usePathname } from "expo-router";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { DrawerLink } from "@/features/navigation/components/DrawerLink";
import { Wordmark } from "@/features/navigation/components/Wordmark";
import { useDrawerEntries } from "@/features/navigation/hooks/useDrawerEntries";
import { useThemeColors } from "@/lib/theme";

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
  const { success } = useThemeColors();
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
      <View className="border-gray-5 mx-1 min-h-12 flex-row items-center gap-3 border-t px-2">
        <CheckCircleIcon size={22} color={success} />
        <Text variant="footnote" className="text-gray-10 flex-1">
          Saved on this device
        </Text>
      </View>
    </ScrollView>
  );
}
