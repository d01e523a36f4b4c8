import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BottomActionBar } from "@/components/BottomActionBar";
import { IconAction } from "@/components/IconAction";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { deleteParts } from "../../actions/groupActions";
import type { PartSelection } from "../../hooks/usePartSelection";
import type { SelectionActionProps } from "../../types";
import { BandingAction } from "./BandingAction";
import { GrainAction } from "./GrainAction";
import { GroupAction } from "./GroupAction";
import { MatchGrainAction } from "./MatchGrainAction";
import { MaterialAction } from "./MaterialAction";

interface SelectionBarProps {
  inputs: ProjectInputs;
  selection: PartSelection;
}

/** Replaces the Calculate bar while parts are selected. Each action is a component that takes `SelectionActionProps`. */
export function SelectionBar({
  inputs,
  selection,
}: SelectionBarProps): ReactElement {
  const store = useRecordStore();
  const { parts } = selection;
  const actionProps: SelectionActionProps = { inputs, parts };

  async function deleteSelection(): Promise<void> {
    await deleteParts(store, inputs.project.id, parts);
    selection.endSelection();
  }

  return (
    <BottomActionBar>
      <View
        role="toolbar"
        aria-label="Selected parts"
        className="-mx-3 flex-row flex-wrap justify-around"
      >
        <MaterialAction {...actionProps} />
        <BandingAction {...actionProps} />
        <GrainAction {...actionProps} />
        <MatchGrainAction {...actionProps} />
        <GroupAction {...actionProps} />
        <IconAction
          label="Delete"
          icon={TrashIcon}
          disabled={parts.length === 0}
          onPress={() => runUserAction(deleteSelection)}
        />
      </View>
    </BottomActionBar>
  );
}
