import { removeGroups } from "@sheetwright/core/layoutEditing/draftSheet";
import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import { findNextStop } from "@sheetwright/core/layoutEditing/snapping";
import type { Point } from "@sheetwright/core/shapes/outline";
import { formatLength } from "@sheetwright/core/units/formatLength";
import type { Axis } from "@sheetwright/solver/geometry/box";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { playHaptic } from "@/lib/haptics";
import type { LayoutEditor } from "../hooks/useLayoutEditor";

const AXIS_NAMES: Record<Axis, string> = {
  x: "Along the sheet",
  y: "Across the sheet",
};
const STEPS = [
  { direction: -1, icon: MinusIcon, label: "Move back" },
  { direction: 1, icon: PlusIcon, label: "Move further" },
] as const;

interface PositionRowProps {
  editor: LayoutEditor;
  group: PlacementGroup;
  axis: Axis;
}

/** Steps `group` through the coordinates that a drag snaps to. */
export function PositionRow({
  editor: { sheet, unit, dispatch },
  group,
  axis,
}: PositionRowProps): ReactElement {
  const obstacles = removeGroups(sheet, [group]).groups.map(
    ({ bounds }) => bounds,
  );

  function moveToStop(position: Point): void {
    playHaptic("selection");
    AccessibilityInfo.announceForAccessibility(
      formatLength(position[axis], unit),
    );
    dispatch({ type: "move", group, position });
  }

  return (
    <ListRow
      title={AXIS_NAMES[axis]}
      subtitle={`${formatLength(group.bounds[axis], unit)} from the edge`}
      className="py-1.5 pr-2.5"
      trailing={STEPS.map(({ direction, icon, label }) => {
        const stop = findNextStop(group.bounds, axis, direction, {
          stock: sheet.stock,
          obstacles,
        });
        return (
          <IconButton
            key={direction}
            icon={icon}
            iconSize={16}
            weight="bold"
            label={`${label} ${AXIS_NAMES[axis].toLowerCase()}`}
            disabled={!stop}
            onPress={() => stop && moveToStop(stop)}
            className="bg-gray-3"
          />
        );
      })}
    />
  );
}
