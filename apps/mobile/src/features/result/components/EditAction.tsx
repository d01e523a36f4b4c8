import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactElement, useState } from "react";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconAction } from "@/components/IconAction";
import type { RunResult } from "@/features/runs/runResult";
import { getLayoutEditorRoute } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { openLayoutEditor } from "../actions/openLayoutEditor";

interface EditActionProps {
  result: RunResult;
  sheetIndex: number;
}

export function EditAction({
  result,
  sheetIndex,
}: EditActionProps): ReactElement {
  const { project, run } = result;
  const store = useRecordStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function editRun(): Promise<void> {
    return openLayoutEditor(store, result, sheetIndex, () =>
      setIsConfirming(true),
    );
  }

  function editCopy(): void {
    setIsConfirming(false);
    router.navigate(
      getLayoutEditorRoute(project.id, run.id, sheetIndex, "copy"),
    );
  }

  return (
    <>
      <IconAction
        label="Edit"
        icon={PencilSimpleIcon}
        disabled={run.sheetsUsed === 0}
        onPress={() => runUserAction(editRun)}
      />
      {isConfirming && (
        <ConfirmDialog
          visible
          onClose={() => setIsConfirming(false)}
          title="Every sheet is started"
          message={`You can edit a copy, which starts with no cuts marked. Run ${run.number} keeps its marks and labels.`}
          confirmLabel="Edit a copy"
          onConfirm={editCopy}
        />
      )}
    </>
  );
}
