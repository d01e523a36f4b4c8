import { ListIcon } from "phosphor-react-native/src/icons/List";
import { type ReactElement, use } from "react";
import { OpenDrawerContext } from "./drawerContext";
import { IconButton } from "./IconButton";

export function DrawerButton(): ReactElement | null {
  const openDrawer = use(OpenDrawerContext);
  if (!openDrawer) return null;

  return <IconButton icon={ListIcon} label="Open menu" onPress={openDrawer} />;
}
