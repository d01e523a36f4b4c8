import type { SyncFailure } from "@sheetwright/core/records/operation";
import {
  discardFailure,
  saveFailureAsCopy,
} from "@sheetwright/core/sync/failures";
import { listPendingChanges } from "@sheetwright/core/sync/pendingChanges";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { type ReactElement, useState, useTransition } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { InlineError } from "@/components/InlineError";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";

export function FailureCard({
  failure,
}: {
  failure: SyncFailure;
}): ReactElement {
  const store = useRecordStore();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const summary = listPendingChanges([failure])
    .map(({ title }) => title)
    .join(" · ");

  async function saveCopy(): Promise<void> {
    const isSaved = await runUserAction(() =>
      saveFailureAsCopy(store, failure),
    );
    if (isSaved) showToast("Saved as a new project");
  }

  return (
    <Card>
      <View className="gap-2 px-4 py-3">
        <View className="gap-0.5">
          <Text weight="semibold">
            {failure.localCopy?.project.name ?? "Workspace"}
          </Text>
          <Text variant="footnote" className="text-gray-10">
            {summary}
          </Text>
        </View>
        <View className="-mx-1">
          <InlineError message={failure.message} />
        </View>
      </View>
      <View className="border-gray-4 flex-row flex-wrap justify-end gap-2 border-t px-4 py-3">
        <Button
          label="Discard"
          variant="secondary"
          size="compact"
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {failure.localCopy && (
          <Button
            label="Save as a copy"
            icon={CopyIcon}
            variant="soft"
            size="compact"
            loading={isSaving}
            onPress={() => startSaving(saveCopy)}
          />
        )}
      </View>
      <ConfirmDialog
        visible={isConfirmingDiscard}
        destructive
        title="Discard these changes?"
        message={`${summary}. This can’t be undone.`}
        confirmLabel="Discard changes"
        onConfirm={() => runUserAction(() => discardFailure(store, failure))}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}
