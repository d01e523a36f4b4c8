import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { OpenDrawerContext } from "@/components/drawerContext";
import { SideDrawer } from "@/components/SideDrawer";
import { EditorPane } from "@/features/editor/components/EditorPane";
import { EditorStateProvider } from "@/features/editor/components/EditorStateProvider";
import { PaneWidthContext } from "@/lib/paneDimensions";
import { useWindowLayout } from "@/lib/windowLayout";
import {
  getEditorPaneProjectId,
  isCalculatingRoute,
  isFullWindowRoute,
  isTopLevelRoute,
  type WorkspaceRoute,
} from "../workspacePanes";
import { DrawerContent } from "./DrawerContent";
import { EdgeSwipeArea } from "./EdgeSwipeArea";
import { SIDEBAR_WIDTH, Sidebar } from "./Sidebar";

const TABLET_EDITOR_WIDTH = 360;
const DESKTOP_EDITOR_WIDTH = 400;

interface WorkspaceFrameProps {
  route: WorkspaceRoute;
  /** The stack's screens. */
  children: ReactNode;
}

/**
 * Surrounds the stack with the drawer or the sidebar and, in a large window, the project's editor.
 * Outside the stack, the editor stays mounted while Calculating and Result replace each other.
 */
export function WorkspaceFrame({
  route,
  children,
}: WorkspaceFrameProps): ReactElement {
  const { width } = useWindowDimensions();
  const { isLarge, hasSidebar } = useWindowLayout();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const openDrawer = (): void => setIsDrawerOpen(true);
  const closeDrawer = (): void => setIsDrawerOpen(false);

  const hasDrawer = !hasSidebar && isTopLevelRoute(route);
  const isSidebarVisible = hasSidebar && !isFullWindowRoute(route);
  const projectId = isLarge ? getEditorPaneProjectId(route) : undefined;
  const editorWidth = hasSidebar ? DESKTOP_EDITOR_WIDTH : TABLET_EDITOR_WIDTH;
  const stackWidth =
    width -
    (isSidebarVisible ? SIDEBAR_WIDTH : 0) -
    (projectId ? editorWidth : 0);

  return (
    <View className="flex-1 flex-row">
      {isSidebarVisible && <Sidebar />}
      <EditorStateProvider
        isProjectOpen={!isTopLevelRoute(route)}
        focusedProjectId={getEditorPaneProjectId(route)}
      >
        {projectId ? (
          <EditorPane
            key={projectId}
            projectId={projectId}
            width={editorWidth}
            isCalculating={isCalculatingRoute(route)}
          />
        ) : null}
        <View className="flex-1 overflow-hidden">
          <PaneWidthContext value={stackWidth}>
            <OpenDrawerContext value={hasSidebar ? null : openDrawer}>
              {children}
            </OpenDrawerContext>
          </PaneWidthContext>
        </View>
      </EditorStateProvider>
      {hasDrawer && <EdgeSwipeArea onSwipe={openDrawer} />}
      <SideDrawer visible={isDrawerOpen && !hasSidebar} onClose={closeDrawer}>
        <DrawerContent onNavigate={closeDrawer} />
      </SideDrawer>
    </View>
  );
}
