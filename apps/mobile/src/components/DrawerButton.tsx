import { Stack } from "expo-router";
import { ListIcon } from "phosphor-react-native/src/icons/List";
import { type ReactElement, use } from "react";
import { OpenDrawerContext } from "./drawerContext";
import { IconButton } from "./IconButton";

/** The edge swipe opens the drawer, so iOS must not also read it as Back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function DrawerButton(): ReactElement | null {
  const openDrawer = use(OpenDrawerContext);
  if (!openDrawer) return null;

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <IconButton icon={ListIcon} label="Open menu" onPress={openDrawer} />
    </>
  );
}
