import {
  buildLabelDocument,
  countLabelPages,
} from "@sheetwright/core/labels/labelDocument";
import {
  describeLabelStock,
  LABEL_STOCK_IDS,
  LABEL_STOCKS,
} from "@sheetwright/core/labels/labelStocks";
import {
  countLabels,
  LABEL_BATCH_SIZE,
  listLabelBatches,
  listLabels,
} from "@sheetwright/core/labels/listLabels";
import { hasFeature } from "@sheetwright/core/plans/features";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { ListSection } from "@/components/ListSection";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SelectRow } from "@/components/SelectRow";
import { Text } from "@/components/Text";
import { useDependencies } from "@/dependencies";
import { BatchRow } from "@/features/export/components/BatchRow";
import { WatermarkBanner } from "@/features/export/components/WatermarkBanner";
import { useExportSource } from "@/features/export/hooks/useExportSource";
import { useHasFeature } from "@/features/plans/hooks/useFeature";
import type { LoadedRun } from "@/features/runs/components/RunLoader";
import { getResultRoute } from "@/lib/projectRoutes";
import { useLabelFormat } from "../hooks/useLabelFormat";
import { AlignmentRow } from "./AlignmentRow";
import { LabelActions } from "./LabelActions";
import { LabelGrid } from "./LabelGrid";
import { SheetFilter } from "./SheetFilter";
import { StartLabelRow } from "./StartLabelRow";

const STOCK_OPTIONS = LABEL_STOCK_IDS.map((id) => ({
  value: id,
  label: LABEL_STOCKS[id].name,
  description: describeLabelStock(LABEL_STOCKS[id]),
}));

export function LabelsScreen({
  initialSheetIndex,
  ...loadedRun
}: LoadedRun): ReactElement {
  const { project, run } = loadedRun;
  const { serverUrl } = useDependencies();
  // An operator on Free prints clean labels for a run that was made on Pro.
  const isClean =
    useHasFeature("cleanExports") || hasFeature(run.plan, "cleanExports");
  const source = useExportSource(loadedRun, !isClean);
  const format = useLabelFormat();
  const [{ sheetIndex, batchIndex }, setSelection] = useState({
    sheetIndex: initialSheetIndex,
    batchIndex: 0,
  });
  const labelCount = useMemo(
    () => countLabels(source, sheetIndex),
    [source, sheetIndex],
  );
  const labels = useMemo(
    () => listLabels(source, serverUrl, sheetIndex, batchIndex),
    [source, serverUrl, sheetIndex, batchIndex],
  );
  const isRoll = format.stock.paperSize === null;
  const medium = isRoll
    ? "a roll"
    : formatCount(countLabelPages(labels.length, format), "page");

  const header = (
    <View className="gap-4 pt-1">
      <ListSection>
        <SelectRow
          title="Label type"
          options={STOCK_OPTIONS}
          value={format.stockId}
          onChange={format.selectStock}
        />
        {!isRoll && <StartLabelRow format={format} />}
        <AlignmentRow format={format} />
        {labelCount > LABEL_BATCH_SIZE && (
          <BatchRow
            title="Batch"
            batches={listLabelBatches(labelCount)}
            itemCount={labelCount}
            batchIndex={batchIndex}
            onChange={(index) =>
              setSelection({ sheetIndex, batchIndex: index })
            }
          />
        )}
      </ListSection>
      {source.hasWatermark && <WatermarkBanner />}
      <Text
        role="heading"
        variant="overline"
        className="text-gray-10 px-1 pt-1"
      >
        {`${formatCount(labels.length, "label")} on ${medium}`}
      </Text>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Part labels"
        subtitle={project.name}
        left={<BackButton fallbackHref={getResultRoute(project.id, run.id)} />}
      >
        {run.sheetsUsed > 1 && (
          <SheetFilter
            sheetCount={run.sheetsUsed}
            keptSheetIndices={source.continuation?.keptSheetIndices}
            sheetIndex={sheetIndex}
            onChange={(index) =>
              setSelection({ sheetIndex: index, batchIndex: 0 })
            }
          />
        )}
      </ScreenHeader>
      <LabelGrid
        labels={labels}
        source={source}
        stock={format.stock}
        header={header}
      />
      <LabelActions
        buildDocument={() => buildLabelDocument(source, labels, format)}
      />
    </Screen>
  );
}
