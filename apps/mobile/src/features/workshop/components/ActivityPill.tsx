import { findMarkedStep } from "@sheetwright/core/workshop/cutProgress";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { useAuthorName } from "@/features/sync/hooks/useAuthorName";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { STATUS_INDICATORS } from "@/features/sync/statusIndicators";
import type { Workshop } from "../hooks/useWorkshop";

const PILL_CLASS_NAME =
  "border-gray-5 min-h-[22px] self-end rounded-full border px-2.5";

/** Reports that marks are not reaching the team, or else that a teammate made the latest one. */
export function ActivityPill({
  workshop: { run, sheet, userId },
}: {
  workshop: Workshop;
}): ReactElement | null {
  const syncStatus = useSyncStatus();
  const lastMark = run.marks.at(-1);
  const authorName = useAuthorName(lastMark?.createdBy ?? null);

  if (syncStatus === "offline" || syncStatus === "failed") {
    const { icon, label } = STATUS_INDICATORS[syncStatus];
    return (
      <Badge
        icon={icon}
        label={`${label} · cuts are saved`}
        className={PILL_CLASS_NAME}
      />
    );
  }

  const address = findMarkedStep(run.sheets, lastMark);
  if (!address || lastMark?.createdBy === userId) return null;

  const sheetText =
    address.sheetIndex === sheet.sheetIndex
      ? ""
      : ` on sheet ${address.sheetIndex + 1}`;
  return (
    <Badge
      tone="info"
      icon={UsersIcon}
      label={`Cut ${address.stepIndex + 1}${sheetText} marked by ${authorName}`}
      className={PILL_CLASS_NAME}
    />
  );
}
