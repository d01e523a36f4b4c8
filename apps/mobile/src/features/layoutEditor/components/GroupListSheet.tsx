import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { Badge } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import type { LayoutEditor } from "../hooks/useLayoutEditor";
import { GroupRow } from "./GroupRow";

interface GroupListSheetProps {
  editor: LayoutEditor;
  onSelect: (group: PlacementGroup) => void;
  onClose: () => void;
}

/** Selects a group without a gesture: with a screen reader, or when it is too small to touch. */
export function GroupListSheet({
  editor: { sheet, draft, mode, unit },
  onSelect,
  onClose,
}: GroupListSheetProps): ReactElement {
  const groups = [...sheet.groups].sort(
    (first, second) =>
      first.bounds.x - second.bounds.x || first.bounds.y - second.bounds.y,
  );

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={mode.kind === "swapping" ? "Swap with" : "Choose a part"}
      accessory={<Badge label={`Sheet ${draft.sheetIndex + 1}`} />}
      action={{ label: "Cancel", onPress: onClose }}
      scrollable={false}
    >
      <Card className="shrink">
        <FlatList
          data={groups}
          renderItem={({ item }) => (
            <GroupRow group={item} unit={unit} onPress={() => onSelect(item)} />
          )}
          ItemSeparatorComponent={Divider}
          alwaysBounceVertical={false}
        />
      </Card>
    </BottomSheet>
  );
}
