import type { EntityType } from "@sheetwright/core/records/entities";
import type { PendingChange } from "@sheetwright/core/sync/pendingChanges";
import { formatDay } from "@sheetwright/core/text/formatDate";
import { isSameDay } from "date-fns/isSameDay";
import { CheckSquareIcon } from "phosphor-react-native/src/icons/CheckSquare";
import { ExcludeSquareIcon } from "phosphor-react-native/src/icons/ExcludeSquare";
import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { IconComponent } from "@/components/types";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useProjectName } from "../hooks/useProjectName";

const ENTITY_ICONS: Partial<Record<EntityType, IconComponent>> = {
  project: FolderSimpleIcon,
  material: StackIcon,
  stockSheet: StackIcon,
  run: LightningIcon,
  runProgress: CheckSquareIcon,
  cutMark: CheckSquareIcon,
  remnant: ExcludeSquareIcon,
};

function formatChangeTime(timestamp: string, now: Date): string {
  return isSameDay(timestamp, now)
    ? new Date(timestamp).toLocaleTimeString(undefined, {
        hour: "numeric",
        minute: "2-digit",
      })
    : formatDay(timestamp, now);
}

export function PendingChangeRow({
  change,
}: {
  change: PendingChange;
}): ReactElement {
  const { title, address, isCharged, changedAt } = change;
  const now = useCurrentTime();
  const details = [
    useProjectName(address),
    isCharged && "counts when you reconnect",
  ];

  return (
    <ListRow
      icon={ENTITY_ICONS[address.entityType] ?? PencilSimpleIcon}
      title={title}
      subtitle={details.filter(Boolean).join(" · ")}
      className="border-gray-4 border-b"
      trailing={
        changedAt && (
          <Text variant="footnote" tabular className="text-gray-10">
            {formatChangeTime(changedAt, now)}
          </Text>
        )
      }
    />
  );
}
