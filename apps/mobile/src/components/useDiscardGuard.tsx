import { useNavigation } from "expo-router";
import {
  type NavigationAction,
  usePreventRemove,
} from "expo-router/react-navigation";
import { type ReactElement, type RefObject, useRef, useState } from "react";
import { runUserAction } from "@/lib/runUserAction";
import { useUnloadGuard } from "@/platform/useUnloadGuard";
import { DiscardChangesDialog } from "./DiscardChangesDialog";

interface DiscardGuard {
  /** Prevents the navigation while it is rendered. */
  discardDialog: ReactElement | null;
  isSaving: boolean;
  /** Runs `action`, which saves and leaves the screen, without the dialog. It can be repeated only after a failure. */
  submitChanges: (action: () => Promise<unknown>) => Promise<void>;
}

/** Mounting it renders the whole stack again, so a screen opens without it. */
function RemovalDialog({
  isSubmitted,
}: {
  isSubmitted: RefObject<boolean>;
}): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(true, ({ data }) => {
    if (isSubmitted.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return (
    pendingAction && (
      <DiscardChangesDialog
        visible
        onClose={() => setPendingAction(null)}
        onDiscard={() => navigation.dispatch(pendingAction)}
      />
    )
  );
}

/** Asks before any navigation, Android's back action and a reload included, removes a screen that `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  // A ref, because a second tap can arrive before the button renders as disabled.
  const isSubmitted = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  useUnloadGuard(() => hasChanges);

  async function submitChanges(action: () => Promise<unknown>): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    setIsSaving(true);
    isSubmitted.current = await runUserAction(action);
    setIsSaving(false);
  }

  const discardDialog = hasChanges ? (
    <RemovalDialog isSubmitted={isSubmitted} />
  ) : null;
  return { discardDialog, isSaving, submitChanges };
}
