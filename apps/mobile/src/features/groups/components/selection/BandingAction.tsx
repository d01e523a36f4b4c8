import { formatInstanceCount } from "@sheetwright/core/editor/describePart";
import type { BandEdges } from "@sheetwright/core/records/part";
import { SquareHalfBottomIcon } from "phosphor-react-native/src/icons/SquareHalfBottom";
import type { ReactElement } from "react";
import { useState } from "react";
import { FormSheet } from "@/components/FormSheet";
import { EdgeBandList } from "@/features/bands/components/EdgeBandList";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { changeParts } from "../../actions/groupActions";
import type { SelectionActionProps } from "../../types";
import { SelectionAction } from "./SelectionAction";

/** Collects the edits of several edges, so that they are one commit with one Undo. */
function BandingSheet({
  inputs,
  parts,
  onClose,
}: SelectionActionProps & { onClose: () => void }): ReactElement {
  const store = useRecordStore();
  // `edgesByPart` is indexed like these parts, whatever a sync changes meanwhile.
  const [openedParts] = useState(parts);
  const [edgesByPart, setEdgesByPart] = useState<BandEdges[] | null>(null);

  async function saveBanding(editedEdges: BandEdges[]): Promise<void> {
    await changeParts(
      store,
      { inputs, parts: openedParts },
      "Banding",
      (index) => ({ bandEdges: editedEdges[index] }),
    );
    onClose();
  }

  return (
    <FormSheet
      title="Edge banding"
      hasUnsavedChanges={edgesByPart !== null}
      submitLabel={`Apply to ${formatInstanceCount(openedParts)}`}
      isSubmitDisabled={!edgesByPart}
      onSubmit={() =>
        edgesByPart && runUserAction(() => saveBanding(edgesByPart))
      }
      onClose={onClose}
    >
      <EdgeBandList
        edgesByPart={edgesByPart ?? openedParts.map((part) => part.bandEdges)}
        bands={inputs.bands}
        unit={inputs.project.unit}
        onChange={setEdgesByPart}
      />
    </FormSheet>
  );
}

export function BandingAction(props: SelectionActionProps): ReactElement {
  return (
    <SelectionAction
      label="Banding"
      icon={SquareHalfBottomIcon}
      disabled={props.parts.length === 0}
      renderSheet={(onClose) => <BandingSheet {...props} onClose={onClose} />}
    />
  );
}
