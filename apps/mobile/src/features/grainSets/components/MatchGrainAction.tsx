import { LinkSimpleHorizontalIcon } from "phosphor-react-native/src/icons/LinkSimpleHorizontal";
import type { ReactElement } from "react";
import { SelectionAction } from "@/features/groups/components/selection/SelectionAction";
import type { SelectionActionProps } from "@/features/groups/types";
import { GrainSetForm } from "./GrainSetForm";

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
