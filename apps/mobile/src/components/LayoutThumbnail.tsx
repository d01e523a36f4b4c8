import { buildThumbnail } from "@sheetwright/core/diagram/buildThumbnail";
import type { RunContent } from "@sheetwright/core/records/runContent";
import {
  type ResolvedLayout,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import { type ReactElement, useMemo } from "react";
import { useThemeColors } from "@/lib/theme";
import { Drawing } from "./Drawing";

interface ThumbnailSize {
  width: number;
  height: number;
}

export function SheetThumbnail({
  layout,
  width,
  height,
}: ThumbnailSize & { layout: ResolvedLayout }): ReactElement {
  const palette = useThemeColors();
  const primitives = useMemo(
    () => buildThumbnail(layout, { x: 0, y: 0, w: width, h: height }, palette),
    [layout, width, height, palette],
  );
  return <Drawing primitives={primitives} width={width} height={height} />;
}

/** Shows the first sheet of a run. */
export function LayoutThumbnail({
  content,
  ...size
}: ThumbnailSize & { content: RunContent }): ReactElement | null {
  const layout = useMemo(
    () =>
      resolveLayouts({ ...content, layouts: content.layouts.slice(0, 1) }).at(
        0,
      ),
    [content],
  );
  return layout ? <SheetThumbnail layout={layout} {...size} /> : null;
}
