import { formatGroupName } from "@sheetwright/core/layoutEditing/describeProblem";
import {
  type Destination,
  listDestinations,
  planTransfer,
} from "@sheetwright/core/layoutEditing/destinations";
import { convertSheetToLayout } from "@sheetwright/core/layoutEditing/draftSheet";
import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import { deductRecutSheets } from "@sheetwright/core/recuts/remainingStock";
import { formatSheetName } from "@sheetwright/core/runs/formatFigures";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { ListRow } from "@/components/ListRow";
import { useRunGroup } from "@/features/recuts/hooks/useRunGroup";
import type { LoadedRun } from "@/features/runs/components/RunLoader";
import type { LayoutEditor } from "../hooks/useLayoutEditor";

interface DestinationSheetProps {
  editor: LayoutEditor;
  group: PlacementGroup;
  onClose: () => void;
}

function DestinationRow({
  editor: { job, unit, dispatch },
  group,
  destination,
  onClose,
}: DestinationSheetProps & { destination: Destination }): ReactElement {
  const layout = convertSheetToLayout(
    destination.sheet,
    destination.sheetIndex,
  );
  const { w, h } = layout.stock.bounds;
  const target = planTransfer(group, destination, job);

  return (
    <ListRow
      leading={<SheetThumbnail layout={layout} width={72} height={38} />}
      title={destination.isNew ? "New sheet" : formatSheetName(layout)}
      subtitle={formatSize(w, h, unit)}
      trailing={
        target.hasFreePosition ? (
          <Badge tone="success" icon={CheckIcon} label="Fits" />
        ) : (
          <Badge label="No room" />
        )
      }
      onPress={() => {
        onClose();
        dispatch({ type: "transfer", group, target });
      }}
    />
  );
}

export function DestinationSheet({
  source: { project, run, content },
  ...props
}: DestinationSheetProps & { source: LoadedRun }): ReactElement {
  const {
    editor: { job, draft },
    group,
    onClose,
  } = props;
  const { data: runGroup } = useRunGroup(project.id, run.id);
  const sheets = runGroup
    ? deductRecutSheets(content.snapshot.sheets, runGroup)
    : job.sheets;
  const destinations = listDestinations({ ...job, sheets }, draft.sheets, {
    sheetIndex: draft.sheetIndex,
    group,
  });

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={`Move ${formatGroupName(group)} to`}
      action={{ label: "Cancel", onPress: onClose }}
      scrollable={false}
    >
      {destinations.length === 0 ? (
        <Banner
          title="No other sheet can take it"
          message="This run has no more stock of the material. Add sheets to the project and calculate again."
        />
      ) : (
        <Card className="shrink">
          <FlatList
            data={destinations}
            renderItem={({ item }) => (
              <DestinationRow {...props} destination={item} />
            )}
            ItemSeparatorComponent={Divider}
            windowSize={3}
            alwaysBounceVertical={false}
          />
        </Card>
      )}
    </BottomSheet>
  );
}
