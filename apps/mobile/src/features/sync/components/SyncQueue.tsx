import type { PendingChange } from "@sheetwright/core/sync/pendingChanges";
import { useMutation } from "@tanstack/react-query";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import type { ReactElement } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { describeError } from "@/lib/describeError";
import { useSyncEngine } from "@/records/useSyncEngine";
import { useSyncState } from "../hooks/useSyncState";
import type { SyncStatus } from "../hooks/useSyncStatus";
import { PendingChangeRow } from "./PendingChangeRow";

const MAX_LIST_HEIGHT_RATIO = 0.3;

interface SyncQueueProps {
  status: SyncStatus;
  changes: PendingChange[];
}

export function SyncQueue({ status, changes }: SyncQueueProps): ReactElement {
  const { height } = useWindowDimensions();
  const engine = useSyncEngine();
  const error = useSyncState((state) => state.error);
  const sync = useMutation({ mutationFn: async () => engine?.syncNow() });
  const notes = [
    "All saved on this device.",
    status === "offline" && "Sharing and invites need a connection.",
    status === "failed" && describeError(error),
  ];

  return (
    <Card>
      <FlatList
        data={changes}
        renderItem={({ item }) => <PendingChangeRow change={item} />}
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO, flexGrow: 0 }}
      />
      <View className="bg-background flex-row items-center gap-3 px-4 py-2.5">
        <Text variant="caption" className="text-gray-11 flex-1">
          {notes.filter(Boolean).join(" ")}
        </Text>
        <Button
          label="Try now"
          icon={ArrowsClockwiseIcon}
          variant="secondary"
          size="compact"
          loading={sync.isPending}
          onPress={sync.mutate}
        />
      </View>
    </Card>
  );
}
