import type { Run } from "@sheetwright/core/records/run";
import {
  findLayoutIndex,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { range } from "es-toolkit/math/range";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { useRunContent } from "@/records/useRunContent";
import { CellText } from "./CellText";

const THUMBNAIL_WIDTH = 72;
const MAX_DOT_COUNT = 7;

interface RunPreviewProps {
  run: Run;
  sheetIndex: number;
}

function SheetIndicator({
  run: { sheetsUsed },
  sheetIndex,
}: RunPreviewProps): ReactElement | null {
  if (sheetsUsed > MAX_DOT_COUNT) {
    return sheetIndex < sheetsUsed ? (
      <CellText
        variant="micro"
        className="text-gray-10"
      >{`${formatInteger(sheetIndex + 1)} of ${formatInteger(sheetsUsed)}`}</CellText>
    ) : null;
  }

  return (
    <View className="flex-row gap-[3px]">
      {range(sheetsUsed).map((dotIndex) => (
        <View
          key={dotIndex}
          className={clsx(
            "h-1.5 w-1.5 rounded-full",
            dotIndex === sheetIndex ? "bg-gray-11" : "bg-gray-6",
          )}
        />
      ))}
    </View>
  );
}

/** One physical sheet of `run`. A dashed frame replaces a sheet that the run lacks or that is not on this device. */
export function RunPreview({
  run,
  sheetIndex,
  height,
}: RunPreviewProps & { height: number }): ReactElement {
  const { data: content } = useRunContent(run.id);
  const layouts = useMemo(
    () => (content ? resolveLayouts(content) : []),
    [content],
  );
  const size = { width: THUMBNAIL_WIDTH, height };
  const layoutIndex = findLayoutIndex(layouts, sheetIndex);

  return (
    <>
      {layoutIndex >= 0 ? (
        <SheetThumbnail layout={layouts[layoutIndex]} {...size} />
      ) : (
        <View
          className="border-gray-6 rounded border border-dashed"
          style={size}
        />
      )}
      <View className="flex-1 justify-center">
        <SheetIndicator run={run} sheetIndex={sheetIndex} />
      </View>
    </>
  );
}
