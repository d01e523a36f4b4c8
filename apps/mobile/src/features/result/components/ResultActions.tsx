import { isQuotable } from "@sheetwright/core/quotes/quoteSource";
import { clsx } from "clsx";
import { router } from "expo-router";
import { ColumnsIcon } from "phosphor-react-native/src/icons/Columns";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { IconAction } from "@/components/IconAction";
import { ExportActions } from "@/features/export/components/ExportActions";
import { QuoteAction } from "@/features/quotes/components/QuoteAction";
import type { RunResult } from "@/features/runs/runResult";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { getCompareRoute, getWorkshopRoute } from "@/lib/projectRoutes";
import { useWindowLayout } from "@/lib/windowLayout";
import { EditAction } from "./EditAction";

/** In a narrower window, Workshop shares the row only without its icon. */
const WORKSHOP_ICON_MIN_WIDTH = 390;
/** In a narrower window, Share would push Workshop to a second row. */
const SHARE_MIN_WIDTH = 360;

interface ResultActionsProps {
  result: RunResult;
  /** The visible sheet, on which the layout editor opens. */
  sheetIndex: number;
}

/** The row of actions under the totals. In a narrow panel, Workshop wraps to a row of its own. */
export function ResultActions({
  result,
  sheetIndex,
}: ResultActionsProps): ReactElement {
  const { project, run } = result;
  const { isLarge, isShort, hasFigureColumn } = useWindowLayout();
  const { width, fontScale } = usePaneDimensions();
  const unscaledWidth = width / fontScale;
  // Export opens the same sheet as Share.
  const isCondensed =
    !isLarge && (hasFigureColumn || unscaledWidth < SHARE_MIN_WIDTH);

  return (
    <View
      className={clsx(
        "border-gray-4 flex-row flex-wrap items-center justify-between gap-y-1 border-t",
        isShort ? "pt-2" : "pt-3",
        isLarge && !hasFigureColumn && "gap-x-2.5",
      )}
    >
      <EditAction result={result} sheetIndex={sheetIndex} />
      {isQuotable(result.content) && <QuoteAction result={result} />}
      <ExportActions result={result} hasShareButton={!isCondensed} />
      <View className="mr-1">
        <IconAction
          label="Compare"
          icon={ColumnsIcon}
          onPress={() => router.navigate(getCompareRoute(project.id, run.id))}
        />
      </View>
      <Button
        label="Workshop"
        icon={
          !isCondensed && unscaledWidth >= WORKSHOP_ICON_MIN_WIDTH
            ? PlayIcon
            : undefined
        }
        iconWeight="fill"
        disabled={run.sheetsUsed === 0}
        onPress={() => router.navigate(getWorkshopRoute(project.id, run.id))}
        className="grow gap-1.5 px-2"
      />
    </View>
  );
}
