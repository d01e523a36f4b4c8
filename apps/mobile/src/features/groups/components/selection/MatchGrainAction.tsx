import { LinkSimpleHorizontalIcon } from "phosphor-react-native/src/icons/LinkSimpleHorizontal";
import type { ReactElement } from "react";
import { GrainSetForm } from "@/features/grainSets/components/GrainSetForm";
import type { SelectionActionProps } from "../../types";
import { SelectionAction } from "./SelectionAction";

export function MatchGrainAction(props: SelectionActionProps): ReactElement {
  return (
    <SelectionAction
      label="Match grain"
      icon={LinkSimpleHorizontalIcon}
      disabled={props.parts.length === 0}
      renderSheet={(onClose) => <GrainSetForm {...props} onClose={onClose} />}
    />
  );
}
