import { SET_DIRECTION_NAMES } from "@sheetwright/core/grainSets/describeSet";
import {
  convertDraftToSet,
  createSetDraft,
  findDraftError,
  listCopyCounts,
} from "@sheetwright/core/grainSets/setDraft";
import { countInstances } from "@sheetwright/core/projects/countInstances";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { Part } from "@sheetwright/core/records/part";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { SET_DIRECTIONS } from "@sheetwright/solver/model/job";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { FormSheet } from "@/components/FormSheet";
import { InlineError } from "@/components/InlineError";
import { ListSection } from "@/components/ListSection";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SelectRow } from "@/components/SelectRow";
import type { SelectOption } from "@/components/types";
import { useProjectRemnants } from "@/features/remnants/hooks/useProjectRemnants";
import { closeAfterWrite } from "@/lib/closeAfterWrite";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { removeGrainSet, saveGrainSet } from "../actions/grainSetActions";
import { SetOrderList } from "./SetOrderList";
import { SetPreview } from "./SetPreview";

const DIRECTION_OPTIONS = SET_DIRECTIONS.map((value) => ({
  value,
  label: SET_DIRECTION_NAMES[value],
}));

interface GrainSetFormProps {
  inputs: ProjectInputs;
  /** Members of the set to edit, or the parts of a new set in order. Never empty. */
  parts: Part[];
  onClose: () => void;
}

function listCopyOptions(parts: readonly Part[]): SelectOption<number>[] {
  const instanceCount = countInstances(parts);
  return listCopyCounts(parts).map((value) => ({
    value,
    label: `${formatCount(value, "set")} of ${instanceCount / value}`,
  }));
}

export function GrainSetForm({
  inputs,
  parts,
  onClose,
}: GrainSetFormProps): ReactElement {
  const store = useRecordStore();
  const { project } = inputs;
  const { data: remnants } = useProjectRemnants(project.id);
  const [openedDraft] = useState(() => createSetDraft(inputs.parts, parts));
  const [draft, setDraft] = useState(openedDraft);
  const set = convertDraftToSet(draft);
  const error = findDraftError(draft, inputs, remnants);
  const copyOptions = listCopyOptions(draft.parts);

  return (
    <FormSheet
      title={draft.id ? "Edit set" : "Match grain"}
      hasUnsavedChanges={draft !== openedDraft}
      isSubmitDisabled={error !== null}
      onSubmit={() =>
        set &&
        closeAfterWrite(
          runUserAction(() => saveGrainSet(store, project.id, set)),
          onClose,
        )
      }
      onClose={onClose}
    >
      {set && <SetPreview set={set} />}
      <SegmentedControl
        options={DIRECTION_OPTIONS}
        value={draft.direction}
        onChange={(direction) => setDraft({ ...draft, direction })}
      />
      {error && <InlineError message={error} />}
      {set && copyOptions.length > 1 && (
        <ListSection>
          <SelectRow
            title="Cut as"
            options={copyOptions}
            value={set.copyCount}
            onChange={(copyCount) => setDraft({ ...draft, copyCount })}
          />
        </ListSection>
      )}
      <SetOrderList draft={draft} unit={project.unit} onChange={setDraft} />
      {draft.id && (
        <Button
          label="Remove set"
          icon={LinkBreakIcon}
          variant="destructiveText"
          onPress={() =>
            closeAfterWrite(
              runUserAction(() =>
                removeGrainSet(store, project.id, draft.parts),
              ),
              onClose,
            )
          }
        />
      )}
    </FormSheet>
  );
}
