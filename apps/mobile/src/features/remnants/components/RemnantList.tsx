import type { Remnant } from "@sheetwright/core/records/remnant";
import {
  groupRemnants,
  type RemnantGroup,
  sumAreasMm2,
} from "@sheetwright/core/remnants/groupRemnants";
import {
  formatMeasure,
  getAreaMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactElement, useMemo } from "react";
import { FLOATING_ACTION_CLEARANCE } from "@/components/FloatingActionButton";
import { GroupHeader } from "@/components/GroupHeader";
import { RecyclingList } from "@/components/RecyclingList";
import { getDrawingScale } from "./RemnantDrawing";
import { RemnantRow } from "./RemnantRow";

type ListItem = RemnantGroup | { remnant: Remnant; materialIndex: number };

interface RemnantListProps {
  remnants: Remnant[];
  unit: LengthUnit;
  onSelect: (remnant: Remnant) => void;
}

function isGroup(item: ListItem): item is RemnantGroup {
  return "remnants" in item;
}

export function RemnantList({
  remnants,
  unit,
  onSelect,
}: RemnantListProps): ReactElement {
  const { items, headerIndices, scale } = useMemo(() => {
    const groups = groupRemnants(remnants);
    const items = groups.flatMap((group, materialIndex): ListItem[] => [
      group,
      ...group.remnants.map((remnant) => ({ remnant, materialIndex })),
    ]);
    return {
      items,
      headerIndices: groups.map((group) => items.indexOf(group)),
      scale: getDrawingScale(remnants),
    };
  }, [remnants]);

  return (
    <RecyclingList
      data={items}
      renderItem={({ item }) =>
        isGroup(item) ? (
          <GroupHeader
            icon={StackIcon}
            title={formatMaterial(item.remnants[0], unit)}
            detail={formatMeasure(
              getAreaMeasure(sumAreasMm2(item.remnants), unit),
            )}
          />
        ) : (
          <RemnantRow
            {...item}
            unit={unit}
            scale={scale}
            onPress={() => onSelect(item.remnant)}
          />
        )
      }
      keyExtractor={(item) =>
        isGroup(item) ? item.materialKey : item.remnant.id
      }
      getItemType={(item) => (isGroup(item) ? "group" : "remnant")}
      stickyHeaderIndices={headerIndices}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: FLOATING_ACTION_CLEARANCE }}
    />
  );
}
