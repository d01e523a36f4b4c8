import { BANDS, PROJECTS } from "@sheetwright/core/records/collections";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { SyncConflict } from "@sheetwright/core/records/syncConflict";
import {
  buildKeepChanges,
  describeConflict,
  getConflictCollection,
  loadRestoreChanges,
} from "@sheetwright/core/sync/conflicts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useAccount } from "@/features/auth/hooks/useSession";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useCurrency } from "@/records/useCurrency";
import { useAllRecords } from "@/records/useRecords";
import { ConflictVersionRow } from "./ConflictVersionRow";

/** Renders nothing until the conflict's record is on the device. */
export function ConflictCard({
  conflict,
}: {
  conflict: SyncConflict;
}): ReactElement | null {
  const store = useRecordStore();
  const currency = useCurrency();
  const account = useAccount();
  const { data: projects } = useAllRecords(PROJECTS);
  const { data: bands } = useAllRecords(BANDS);
  const { data: records } = useAllRecords(getConflictCollection(conflict));
  const record = records?.find(({ id }) => id === conflict.entityId);
  if (!record || !account) return null;

  const unit =
    projects?.find(({ id }) => id === conflict.projectId)?.unit ??
    account.user.defaultUnit;
  const description = describeConflict(conflict, record, {
    unit,
    currency,
    bands,
  });

  function commitChanges(
    changes: RecordChange[] | Promise<RecordChange[]>,
  ): void {
    void runUserAction(async () => store.commitChanges(await changes));
  }

  return (
    <Card
      role="group"
      aria-label={`${description.recordName}, ${description.fieldLabel}`}
    >
      <View className="gap-0.5 px-4 py-3">
        <Text weight="semibold">{description.recordName}</Text>
        <Text variant="footnote" className="text-gray-10">
          {description.fieldLabel}
        </Text>
      </View>
      <ConflictVersionRow
        isCurrent
        text={description.currentText}
        authorId={description.isChangedAgain ? undefined : conflict.keptBy}
        onSelect={() => commitChanges(buildKeepChanges(conflict))}
      />
      <ConflictVersionRow
        text={description.replacedText}
        authorId={conflict.replacedBy}
        onSelect={() =>
          commitChanges(loadRestoreChanges(store, conflict, record))
        }
      />
    </Card>
  );
}
