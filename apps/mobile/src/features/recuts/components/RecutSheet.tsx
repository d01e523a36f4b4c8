import { planRecut } from "@sheetwright/core/recuts/planRecut";
import { isSourceReady } from "@sheetwright/core/recuts/recutSources";
import { saveRecut } from "@sheetwright/core/recuts/saveRecut";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { type ReactElement, useMemo, useState } from "react";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListSection } from "@/components/ListSection";
import { showToast } from "@/components/showToast";
import { describeError } from "@/lib/describeError";
import { playHaptic } from "@/lib/haptics";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRunGroup } from "../hooks/useRunGroup";
import { openRecutWorkshop, type RecutOrigin } from "../recutNavigation";
import { InstanceRow } from "./InstanceRow";
import { RecutOptionList } from "./RecutOptionList";

interface RecutSheetProps {
  run: CuttingRun;
  instance: PartInstance;
  unit: LengthUnit;
  origin: RecutOrigin;
  onClose: () => void;
}

/** Shows where there is room for a replacement of `instance`, and adds the recut. */
export function RecutSheet({
  run: { projectId, runId },
  instance,
  unit,
  origin,
  onClose,
}: RecutSheetProps): ReactElement {
  const store = useRecordStore();
  const { data: group, error, retry } = useRunGroup(projectId, runId);
  const options = useMemo(
    () => group && planRecut(group, instance),
    [group, instance],
  );
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const option = options?.at(selectedIndex);
  const canStart = !option || isSourceReady(option.source);
  const hasEarlierRecut = group?.linkedRuns.some(
    ({ recut, content }) =>
      recut?.runId === runId &&
      recut.instance === instance.instance &&
      content.snapshot.parts[0].id === instance.part.id,
  );

  async function addRecut(): Promise<void> {
    if (!group || !option) return;
    const recutId = await saveRecut(store, group.run, option);
    const openRecut = (): void => openRecutWorkshop(projectId, recutId, origin);
    playHaptic("success");
    onClose();
    if (canStart) openRecut();
    else
      showToast("Recut added for later", {
        action: { label: "Open", onPress: openRecut },
      });
  }

  async function handlePress(): Promise<void> {
    setIsSaving(true);
    if (!(await runUserAction(addRecut))) setIsSaving(false);
  }

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Recut"
      action={{ label: "Cancel", onPress: onClose }}
      footer={
        <Button
          label={canStart ? "Start recut" : "Add recut"}
          disabled={!option}
          loading={isSaving}
          onPress={handlePress}
          className="min-h-14"
        />
      }
    >
      <ListSection
        footer={
          hasEarlierRecut
            ? "This part already has a recut. Add another only if that one is spoiled too."
            : undefined
        }
      >
        <InstanceRow
          instance={instance}
          unit={unit}
          trailing={<Badge tone="warning" label="Spoiled" />}
        />
      </ListSection>
      {error && (
        <Banner
          tone="error"
          title="Couldn’t look for room"
          message={describeError(error)}
          action={{ label: "Try again", onPress: retry }}
        />
      )}
      {options && (
        <RecutOptionList
          parentRunId={runId}
          options={options}
          selectedIndex={selectedIndex}
          unit={unit}
          onSelect={setSelectedIndex}
        />
      )}
    </BottomSheet>
  );
}
