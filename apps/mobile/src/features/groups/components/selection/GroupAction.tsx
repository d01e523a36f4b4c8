import { DresserIcon } from "phosphor-react-native/src/icons/Dresser";
import type { ReactElement } from "react";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { changeParts } from "../../actions/groupActions";
import type { SelectionActionProps } from "../../types";
import { GroupSelectSheet } from "../GroupSelectSheet";
import { SelectionAction } from "./SelectionAction";

export function GroupAction(props: SelectionActionProps): ReactElement {
  const store = useRecordStore();

  return (
    <SelectionAction
      label="Group"
      icon={DresserIcon}
      disabled={props.parts.length === 0}
      renderSheet={(onClose) => (
        <GroupSelectSheet
          parts={props.inputs.parts}
          value={null}
          onChange={(groupName) =>
            runUserAction(() =>
              changeParts(store, props, "Group", () => ({ groupName })),
            )
          }
          onClose={onClose}
        />
      )}
    />
  );
}
