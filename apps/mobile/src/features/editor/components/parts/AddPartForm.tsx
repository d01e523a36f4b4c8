import { describePart } from "@sheetwright/core/editor/describePart";
import {
  EMPTY_PART_TEXTS,
  getNewPartFormValues,
  hasPartText,
  type PartDraft,
} from "@sheetwright/core/editor/partForm";
import { getDefaultMaterial } from "@sheetwright/core/editor/projectMaterials";
import { getNextPartCodeIndex } from "@sheetwright/core/projects/partCode";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Badge } from "@/components/Badge";
import { KeypadSheet } from "@/components/KeypadSheet";
import { usePastedRows } from "@/features/import/hooks/usePastedRows";
import { playHaptic } from "@/lib/haptics";
import { useRecordStore } from "@/records/recordStoreContext";
import { addPart } from "../../actions/partActions";
import { usePartForm } from "../../hooks/usePartForm";
import { usePartFormInputs } from "../../hooks/usePartFormInputs";
import { PartFields } from "./PartFields";

const BADGE_ANIMATION = FadeIn.duration(150);

interface AddPartFormProps {
  inputs: ProjectInputs;
  onClose: () => void;
}

/** Adds one part after another: each Add keeps the options and returns to the length. */
export function AddPartForm({
  inputs: latestInputs,
  onClose,
}: AddPartFormProps): ReactElement {
  const inputs = usePartFormInputs(latestInputs);
  const { project, parts } = inputs;
  const store = useRecordStore();
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const tintIndex = useMemo(() => getNextPartCodeIndex(parts), [parts]);
  const partForm = usePartForm({
    unit: project.unit,
    defaultValues: getNewPartFormValues(getDefaultMaterial(inputs)),
    // Not awaited: the keypad ignores Add while `onSubmit` is pending.
    onSubmit: (draft) => void savePart(draft),
  });
  const hasText = useWatch({
    control: partForm.form.control,
    compute: hasPartText,
  });
  usePastedRows(project.id, partForm.form.control, onClose);

  async function savePart(draft: PartDraft): Promise<void> {
    // Clearing before the write keeps the digits that a fast typist enters during it.
    const enteredValues = partForm.form.getValues();
    partForm.updateValues(EMPTY_PART_TEXTS);
    partForm.keypad.focusField("lengthMm");
    setConfirmation(null);

    if (await addPart(store, project.id, draft)) {
      const message = `Added ${describePart(draft, project.unit)}`;
      setConfirmation(message);
      playHaptic("lightImpact");
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      partForm.updateValues(enteredValues);
    }
  }

  return (
    <KeypadSheet
      title="Add part"
      accessory={
        confirmation !== null && (
          <Animated.View entering={BADGE_ANIMATION}>
            <Badge label={confirmation} tone="success" icon={CheckIcon} />
          </Animated.View>
        )
      }
      closeLabel="Done"
      keypad={partForm.keypad}
      submitLabel="Add"
      submitIcon={PlusIcon}
      hasUnsavedChanges={hasText}
      onClose={onClose}
    >
      <PartFields partForm={partForm} inputs={inputs} tintIndex={tintIndex} />
    </KeypadSheet>
  );
}
