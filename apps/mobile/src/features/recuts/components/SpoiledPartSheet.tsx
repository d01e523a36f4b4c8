import { listRecutCandidates } from "@sheetwright/core/recuts/recutCandidates";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";
import { Badge } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { useRecordStore } from "@/records/recordStoreContext";
import { InstanceRow } from "./InstanceRow";
import { RecutSheet } from "./RecutSheet";

interface SpoiledPartSheetProps {
  run: CuttingRun;
  unit: LengthUnit;
  onClose: () => void;
}

/** Asks at the saw which instance is spoiled, then offers its recut. */
export function SpoiledPartSheet(props: SpoiledPartSheetProps): ReactElement {
  const { run, unit, onClose } = props;
  const { userId } = useRecordStore();
  // A teammate's mark must not reorder the rows under a thumb.
  const [candidates] = useState(() => listRecutCandidates(run, userId));
  const [instance, setInstance] = useState<PartInstance | null>(null);
  if (instance)
    return <RecutSheet {...props} instance={instance} origin="workshop" />;

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Which part is spoiled?"
      action={{ label: "Cancel", onPress: onClose }}
      scrollable={false}
    >
      <Card className="shrink">
        <FlatList
          data={candidates}
          keyExtractor={({ sheetIndex, placementIndex }) =>
            `${sheetIndex}/${placementIndex}`
          }
          renderItem={({ item }) => (
            <InstanceRow
              instance={item}
              unit={unit}
              trailing={item.isCut && <Badge icon={CheckIcon} label="Cut" />}
              onPress={() => setInstance(item)}
            />
          )}
          ItemSeparatorComponent={Divider}
          initialNumToRender={16}
          alwaysBounceVertical={false}
        />
      </Card>
    </BottomSheet>
  );
}
