import { compareFigures } from "@sheetwright/core/compare/compareFigures";
import type { Metrics } from "@sheetwright/core/compare/metrics";
import type { Ranking } from "@sheetwright/core/compare/rankRuns";
import type { Run } from "@sheetwright/core/records/run";
import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";
import { Card } from "@/components/Card";
import { useTableLayout } from "../hooks/useTableLayout";
import { RowLabels } from "./RowLabels";
import { RunColumn } from "./RunColumn";

/** In screen widths. Each rendered column loads its run's layouts. */
const WINDOW_SIZE = 5;

interface RunTableProps {
  projectId: string;
  /** In column order. */
  runs: Run[];
  metrics: Metrics;
  ranking: Ranking;
  /** The index of the column that is in view at first. */
  initialIndex: number;
  selectedRun: Run;
  onSelect: (run: Run) => void;
}

export function RunTable({
  projectId,
  runs,
  metrics,
  ranking,
  initialIndex,
  selectedRun,
  onSelect,
}: RunTableProps): ReactElement {
  const figuresByColumn = runs.map((run) =>
    compareFigures(run, metrics, ranking),
  );
  const table = useTableLayout(
    runs.length,
    figuresByColumn.flat().map(({ value }) => value),
  );
  const [sheetIndex, setSheetIndex] = useState(0);
  const sheetCount = Math.max(...runs.map((run) => run.sheetsUsed));
  const { columnWidth, visibleColumnCount } = table;

  return (
    <Card className="flex-row py-1.5 pr-1">
      <RowLabels
        table={table}
        figureLabels={Object.values(metrics).map(({ label }) => label)}
        sheetIndex={sheetIndex}
        sheetCount={sheetCount}
        onNextSheet={() => setSheetIndex((sheetIndex + 1) % sheetCount)}
      />
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Runs"
        data={runs}
        keyExtractor={(run) => run.id}
        getItemLayout={(_, index) => ({
          index,
          length: columnWidth,
          offset: index * columnWidth,
        })}
        initialScrollIndex={Math.max(0, initialIndex + 1 - visibleColumnCount)}
        initialNumToRender={visibleColumnCount + 1}
        windowSize={WINDOW_SIZE}
        alwaysBounceHorizontal={false}
        renderItem={({ item: run, index }) => (
          <RunColumn
            projectId={projectId}
            run={run}
            figures={figuresByColumn[index]}
            sheetIndex={sheetIndex}
            table={table}
            isSelected={run.id === selectedRun.id}
            onSelect={() => onSelect(run)}
          />
        )}
      />
    </Card>
  );
}
