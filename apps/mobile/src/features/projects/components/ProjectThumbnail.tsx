import { getRunCollection } from "@sheetwright/core/records/collections";
import { findLatestRun } from "@sheetwright/core/runs/findLatestRun";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { DotGrid } from "@/components/DotGrid";
import { LayoutThumbnail } from "@/components/LayoutThumbnail";
import { useProjectGrid } from "@/features/projects/hooks/useProjectGrid";
import { useRecords } from "@/records/useRecords";
import { useRunContent } from "@/records/useRunContent";

/** Sheet 1 of the project's latest run, or a dashed outline when it has no run. */
export function ProjectThumbnail({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const { thumbnailSize: size, hasCards } = useProjectGrid();
  const { data: runs } = useRecords(getRunCollection(projectId));
  const { data: content } = useRunContent(runs && findLatestRun(runs)?.id);

  const placeholder = (
    <View
      className={clsx(
        "overflow-hidden rounded",
        runs?.length === 0 ? "border-gray-7 border border-dashed" : "bg-gray-3",
      )}
      style={size}
    >
      {hasCards && <DotGrid {...size} />}
    </View>
  );
  if (!content) return placeholder;

  // A run that cannot be drawn must not unmount the list.
  return (
    <ErrorBoundary fallback={placeholder} resetKeys={[content]}>
      <LayoutThumbnail content={content} {...size} />
    </ErrorBoundary>
  );
}
