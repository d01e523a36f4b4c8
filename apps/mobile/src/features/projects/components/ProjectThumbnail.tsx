import { getRunCollection } from "@sheetwright/core/records/collections";
import { findLatestRun } from "@sheetwright/core/runs/findLatestRun";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useWindowDimensions, View } from "react-native";
import { LayoutThumbnail } from "@/components/LayoutThumbnail";
import { useRecords } from "@/records/useRecords";
import { useRunContent } from "@/records/useRunContent";

const REGULAR_SIZE = { width: 112, height: 58 };
const NARROW_SIZE = { width: 80, height: 42 };
/** Below this window width, divided by the font scale, the row's text needs the space. */
const MIN_REGULAR_WINDOW_WIDTH = 350;

/** Sheet 1 of the project's latest run, or a dashed outline when it has no run. */
export function ProjectThumbnail({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { data: runs } = useRecords(getRunCollection(projectId));
  const { data: content } = useRunContent(runs && findLatestRun(runs)?.id);
  const size =
    width / fontScale < MIN_REGULAR_WINDOW_WIDTH ? NARROW_SIZE : REGULAR_SIZE;

  const placeholder = (
    <View
      className={clsx(
        "rounded",
        runs?.length === 0 ? "border-gray-7 border border-dashed" : "bg-gray-3",
      )}
      style={size}
    />
  );
  if (!content) return placeholder;

  // A run that cannot be drawn must not unmount the list.
  return (
    <ErrorBoundary fallback={placeholder} resetKeys={[content]}>
      <LayoutThumbnail content={content} {...size} />
    </ErrorBoundary>
  );
}
