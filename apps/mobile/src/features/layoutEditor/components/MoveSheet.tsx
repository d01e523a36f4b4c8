import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactElement, useState } from "react";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { getEditorNotice } from "../editorNotice";
import type { LayoutEditor } from "../hooks/useLayoutEditor";
import type { EditorSource } from "../hooks/useSaveLayout";
import { DestinationSheet } from "./DestinationSheet";
import { GroupListSheet } from "./GroupListSheet";
import { GroupRow } from "./GroupRow";
import { PositionRow } from "./PositionRow";

/** Moves a group without dragging, on its sheet or to another one. */
export function MoveSheet({
  editor,
  source,
  onClose,
}: {
  editor: LayoutEditor;
  source: EditorSource;
  onClose: () => void;
}): ReactElement {
  const { draft, mode, dispatch } = editor;
  const group = draft.selectedGroup;
  const isSwapping = mode.kind === "swapping";
  const [page, setPage] = useState<"position" | "groups" | "destinations">(
    "position",
  );

  function selectGroup(nextGroup: PlacementGroup): void {
    dispatch({ type: isSwapping ? "swap" : "select", group: nextGroup });
    setPage("position");
  }

  if (!group || isSwapping || page === "groups")
    return (
      <GroupListSheet
        editor={editor}
        onSelect={selectGroup}
        onClose={onClose}
      />
    );
  if (page === "destinations")
    return (
      <DestinationSheet
        editor={editor}
        source={source}
        group={group}
        onClose={onClose}
      />
    );

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Move part"
      accessory={<Badge label={`Sheet ${draft.sheetIndex + 1}`} />}
    >
      {editor.hasChanges && (
        <Banner
          {...getEditorNotice(editor, source.keptSheetIndices !== undefined)}
        />
      )}
      <ListSection footer="Each step stops at the trim or at the edge of another part.">
        <GroupRow
          group={group}
          unit={editor.unit}
          onPress={() => setPage("groups")}
        />
        <PositionRow editor={editor} group={group} axis="x" />
        <PositionRow editor={editor} group={group} axis="y" />
      </ListSection>
      <ListSection className="mt-2">
        <ListRow
          icon={StackIcon}
          title="Move to another sheet"
          chevron
          onPress={() => setPage("destinations")}
        />
      </ListSection>
    </BottomSheet>
  );
}
