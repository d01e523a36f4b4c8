import { ListIcon } from "phosphor-react-native/src/icons/List";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { SideDrawer } from "@/components/SideDrawer";
import { DrawerContent } from "@/features/navigation/components/DrawerContent";

/** The left header button of every screen that the drawer lists. */
export function DrawerButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={ListIcon}
        label="Open menu"
        onPress={() => setIsOpen(true)}
      />
      <SideDrawer visible={isOpen} onClose={closeDrawer}>
        <DrawerContent onNavigate={closeDrawer} />
      </SideDrawer>
    </>
  );
}
