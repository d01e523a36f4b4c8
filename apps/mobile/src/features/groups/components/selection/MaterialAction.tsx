import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { SelectSheet } from "@/components/SelectSheet";
import { getMaterialSelectProps } from "@/features/materials/materialSelectProps";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { changeParts } from "../../actions/groupActions";
import type { SelectionActionProps } from "../../types";
import { SelectionAction } from "./SelectionAction";

export function MaterialAction(props: SelectionActionProps): ReactElement {
  const store = useRecordStore();
  const { project, sheets } = props.inputs;
  const selectProps = getMaterialSelectProps(sheets, project.unit, (material) =>
    runUserAction(() => changeParts(store, props, "Material", () => material)),
  );

  return (
    <SelectionAction
      label="Material"
      icon={StackIcon}
      disabled={props.parts.length === 0 || sheets.length === 0}
      renderSheet={(onClose) => (
        <SelectSheet
          visible
          title="Cut these parts from"
          value={null}
          onClose={onClose}
          {...selectProps}
        />
      )}
    />
  );
}
