import { countInstances } from "@sheetwright/core/projects/countInstances";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { BottomActionBar } from "@/components/BottomActionBar";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useRequireProjectCapacity } from "@/features/plans/hooks/useRequireProjectCapacity";
import { useRecordStore } from "@/records/recordStoreContext";
import { importAsProject, importIntoProject } from "../actions/confirmImport";
import type { ImportDraft } from "../hooks/useImportDraft";

interface ConfirmBarProps {
  draft: ImportDraft;
  /** Undefined when the import starts a project. */
  projectId: string | undefined;
  showsSkippedOnly: boolean;
  onToggleSkipped: () => void;
}

/** Ends the preview: it saves the import, or asks before corrections are discarded. */
export function ConfirmBar({
  draft,
  projectId,
  showsSkippedOnly,
  onToggleSkipped,
}: ConfirmBarProps): ReactElement {
  const currentStore = useRecordStore();
  const requireProjectCapacity = useRequireProjectCapacity();
  const { discardDialog, isSaving, submitChanges } = useDiscardGuard(
    draft.hasUserInput,
  );
  const { plan, rows, notices } = draft;
  const skippedCount = rows.length - plan.parts.length;
  const partCountText =
    plan.parts.length === 0
      ? "parts"
      : formatCount(countInstances(plan.parts), "part");

  function confirmImport(store: RecordStore): Promise<void> {
    return submitChanges(() =>
      projectId
        ? importIntoProject(store, projectId, plan)
        : importAsProject(store, plan, draft.fileName, draft.unit),
    );
  }

  const status = (
    <Touchable
      disabled={skippedCount === 0}
      accessibilityHint="Switches between all rows and the skipped ones"
      className="min-h-11 justify-center"
      onPress={onToggleSkipped}
    >
      <Text variant="footnote" weight="semibold">
        {formatCount(plan.parts.length, "row")} ready
      </Text>
      {skippedCount === 0 ? (
        <Text variant="caption" className="text-gray-10">
          None skipped
        </Text>
      ) : (
        <Text variant="caption" className="text-error underline">
          {showsSkippedOnly
            ? "Show all rows"
            : `${formatCount(skippedCount, "row")} will be skipped`}
        </Text>
      )}
    </Touchable>
  );

  return (
    <>
      <BottomActionBar status={status}>
        <Button
          label={`${plan.replacesParts ? "Replace with" : "Add"} ${partCountText}`}
          className="px-3"
          disabled={notices.some((notice) => notice.isBlocking)}
          loading={isSaving}
          onPress={() =>
            projectId
              ? confirmImport(currentStore)
              : requireProjectCapacity(confirmImport)
          }
        />
      </BottomActionBar>
      {discardDialog}
    </>
  );
}
