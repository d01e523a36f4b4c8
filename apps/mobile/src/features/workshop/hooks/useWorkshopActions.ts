import type { RecordChange } from "@sheetwright/core/records/operation";
import type { StepAddress } from "@sheetwright/core/workshop/cutProgress";
import {
  buildMarkChanges,
  buildUnmarkChanges,
} from "@sheetwright/core/workshop/workshopChanges";
import { router } from "expo-router";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { useRef } from "react";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/tapShieldStore";
import type { IconComponent } from "@/components/types";
import {
  openRecutWorkshop,
  useReturnToParent,
} from "@/features/recuts/recutNavigation";
import { playHaptic } from "@/lib/haptics";
import { getWorkshopRoute } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { closeWorkshop } from "../closeWorkshop";
import { useNextRun } from "./useNextRun";
import type { Workshop } from "./useWorkshop";

interface PrimaryAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

interface WorkshopActions {
  primaryAction: PrimaryAction;
  /** Undefined when there is nothing to undo. */
  undoCut: (() => void) | undefined;
}

export function useWorkshopActions(workshop: Workshop): WorkshopActions {
  const { run, doneFlags, stepIndex, nextSheetStep, lastOwnStep, moveCursor } =
    workshop;
  const { sheetIndex } = workshop.sheet;
  const store = useRecordStore();
  const lastPressTimeRef = useRef(Number.NEGATIVE_INFINITY);
  const returnToParent = useReturnToParent(run);
  const nextRun = useNextRun(run);

  async function saveStep(
    address: StepAddress,
    changes: RecordChange[],
  ): Promise<boolean> {
    const isSaved = await runUserAction(() => store.commitChanges(changes));
    if (isSaved) moveCursor(address);
    return isSaved;
  }

  async function markStep(address: StepAddress): Promise<void> {
    const finishesSheet = doneFlags.filter((isDone) => !isDone).length === 1;
    if (
      await saveStep(address, buildMarkChanges(run, address, store.createId))
    ) {
      playHaptic(finishesSheet ? "success" : "heavyImpact");
    }
  }

  async function unmarkStep(address: StepAddress): Promise<void> {
    if (await saveStep(address, buildUnmarkChanges(run, address, new Date())))
      playHaptic("lightImpact");
  }

  function getFinalAction(): PrimaryAction {
    if (returnToParent)
      return {
        label: "Back to job",
        icon: ArrowLeftIcon,
        onPress: returnToParent,
      };
    if (nextRun?.kind === "recut") {
      return {
        label: "Start recut",
        icon: ArrowRightIcon,
        onPress: () => openRecutWorkshop(run.projectId, nextRun.id, "workshop"),
      };
    }
    if (nextRun) {
      return {
        label: "Next run",
        icon: ArrowRightIcon,
        onPress: () =>
          router.replace(getWorkshopRoute(run.projectId, nextRun.id)),
      };
    }
    return {
      label: "Done",
      icon: CheckIcon,
      onPress: () => closeWorkshop(run),
    };
  }

  function getPrimaryAction(): PrimaryAction {
    if (stepIndex !== null) {
      const address = { sheetIndex, stepIndex };
      return doneFlags[stepIndex]
        ? {
            label: "Next",
            icon: ArrowRightIcon,
            onPress: () => moveCursor(address),
          }
        : { label: "Cut", icon: CheckIcon, onPress: () => markStep(address) };
    }
    return nextSheetStep
      ? {
          label: "Next sheet",
          icon: ArrowRightIcon,
          onPress: () => moveCursor(nextSheetStep),
        }
      : getFinalAction();
  }

  const action = getPrimaryAction();
  // A gloved tap, or a foot switch that sends Space, often registers twice.
  function handleThrottledPress(): void {
    if (performance.now() - lastPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS)
      return;
    lastPressTimeRef.current = performance.now();
    action.onPress();
  }

  const undoAddress =
    stepIndex !== null && doneFlags[stepIndex]
      ? { sheetIndex, stepIndex }
      : lastOwnStep;
  return {
    primaryAction: { ...action, onPress: handleThrottledPress },
    undoCut: undoAddress && (() => unmarkStep(undoAddress)),
  };
}
