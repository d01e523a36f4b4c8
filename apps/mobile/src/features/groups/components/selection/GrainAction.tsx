import { ArrowsHorizontalIcon } from "phosphor-react-native/src/icons/ArrowsHorizontal";
import type { ReactElement } from "react";
import { SelectSheet } from "@/components/SelectSheet";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { changeParts } from "../../actions/groupActions";
import type { SelectionActionProps } from "../../types";
import { SelectionAction } from "./SelectionAction";

const OPTIONS = [
  {
    value: "locked",
    label: "Lock grain",
    description: "The length follows the sheet’s grain",
  },
  {
    value: "free",
    label: "Can rotate",
    description: "Either way round, for the least waste",
  },
  {
    value: "fixed",
    label: "No rotation",
    description: "Never turned, on any sheet",
  },
] as const;

const PART_VALUES = {
  locked: { grainLocked: true },
  free: { grainLocked: false, rotationAllowed: true },
  fixed: { grainLocked: false, rotationAllowed: false },
};

export function GrainAction(props: SelectionActionProps): ReactElement {
  const store = useRecordStore();

  return (
    <SelectionAction
      label="Grain"
      icon={ArrowsHorizontalIcon}
      disabled={props.parts.length === 0}
      renderSheet={(onClose) => (
        <SelectSheet
          visible
          title="Grain"
          options={OPTIONS}
          value={null}
          onChange={(value) =>
            runUserAction(() =>
              changeParts(store, props, "Grain", () => PART_VALUES[value]),
            )
          }
          onClose={onClose}
        />
      )}
    />
  );
}
