import { formatGroupName } from "@sheetwright/core/layoutEditing/describeProblem";
import { ArrowsOutCardinalIcon } from "phosphor-react-native/src/icons/ArrowsOutCardinal";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import type { ReactElement } from "react";
import { ActionSheet, type SheetAction } from "@/components/ActionSheet";
import { ProBadge } from "@/features/plans/components/ProBadge";
import type { LayoutEditor } from "../hooks/useLayoutEditor";

function listMoveActions({
  feedback: { problems, freeBounds },
  dispatch,
}: LayoutEditor): SheetAction[] {
  if (!freeBounds) return [];
  const [{ group }] = problems;
  return [
    {
      label: `Move ${formatGroupName(group)}`,
      description: "To the nearest place that your saw can cut",
      icon: ArrowsOutCardinalIcon,
      onPress: () => dispatch({ type: "move", group, position: freeBounds }),
    },
  ];
}

interface SawingOptionsSheetProps {
  editor: LayoutEditor;
  onSaveAsNested: () => void;
  onClose: () => void;
}

/** The options for a layout that has no collisions but that its cut type cannot saw. */
export function SawingOptionsSheet({
  editor,
  onSaveAsNested,
  onClose,
}: SawingOptionsSheetProps): ReactElement {
  return (
    <ActionSheet
      visible
      onClose={onClose}
      title="This layout can’t be sawn"
      actions={[
        ...listMoveActions(editor),
        {
          label: "Undo the last change",
          icon: ArrowUUpLeftIcon,
          onPress: () => editor.dispatch({ type: "undo" }),
        },
        {
          label: "Save as nested",
          description: "Keeps it as it is, for a CNC router or laser",
          icon: LayoutIcon,
          trailing: <ProBadge feature="nested" />,
          onPress: onSaveAsNested,
        },
      ]}
    />
  );
}
