import { canRotateGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowsOutCardinalIcon } from "phosphor-react-native/src/icons/ArrowsOutCardinal";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { ArrowUUpRightIcon } from "phosphor-react-native/src/icons/ArrowUUpRight";
import { MagnetIcon } from "phosphor-react-native/src/icons/Magnet";
import { SwapIcon } from "phosphor-react-native/src/icons/Swap";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { DeferredMount } from "@/components/DeferredMount";
import { SHADOWS } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { useEditorContext } from "../layoutEditorContext";
import { ToolbarButton } from "./ToolbarButton";

interface EditorToolbarProps {
  isSnapEnabled: boolean;
  onToggleSnap: () => void;
  onMove: () => void;
}

export function EditorToolbar({
  isSnapEnabled,
  onToggleSnap,
  onMove,
}: EditorToolbarProps): ReactElement {
  const editor = useEditorContext();
  const { sheet, mode, undoStack, redoStack, dispatch } = editor;
  const group = editor.draft.selectedGroup;
  // A lifted part and its notice render before the buttons that it enables.
  const deferredGroup = useDeferredValue(group);
  const isSwapping = mode.kind === "swapping";

  function navigateHistory(type: "undo" | "redo"): void {
    playHaptic("lightImpact");
    dispatch({ type });
  }

  return (
    <View
      role="toolbar"
      aria-label="Layout tools"
      className="border-gray-5 bg-card min-h-[54px] w-full max-w-[360px] flex-row self-center rounded-full border px-2"
      style={SHADOWS.floating}
    >
      <DeferredMount>
        <ToolbarButton
          label="Undo"
          icon={ArrowUUpLeftIcon}
          disabled={undoStack.length === 0}
          onPress={() => navigateHistory("undo")}
        />
        <ToolbarButton
          label="Redo"
          icon={ArrowUUpRightIcon}
          disabled={redoStack.length === 0}
          onPress={() => navigateHistory("redo")}
        />
        <ToolbarButton
          label="Rotate"
          icon={ArrowClockwiseIcon}
          disabled={
            !deferredGroup || !canRotateGroup(deferredGroup, sheet.stock)
          }
          onPress={() => group && dispatch({ type: "rotate", group })}
        />
        <ToolbarButton
          label="Swap"
          icon={SwapIcon}
          isActive={isSwapping}
          disabled={!deferredGroup && !isSwapping}
          onPress={() =>
            dispatch(group ? { type: "swap", group } : { type: "deselect" })
          }
        />
        <ToolbarButton
          label="Move"
          icon={ArrowsOutCardinalIcon}
          disabled={sheet.groups.length === 0}
          onPress={onMove}
        />
        <ToolbarButton
          label="Snap"
          icon={MagnetIcon}
          isActive={isSnapEnabled}
          onPress={() => {
            playHaptic("selection");
            onToggleSnap();
          }}
        />
      </DeferredMount>
    </View>
  );
}
