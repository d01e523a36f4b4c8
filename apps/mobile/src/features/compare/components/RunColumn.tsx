import type { ComparedFigure } from "@sheetwright/core/compare/compareFigures";
import type { Run } from "@sheetwright/core/records/run";
import { isEditedRun } from "@sheetwright/core/recuts/linkedRuns";
import { CUT_TYPE_NAMES } from "@sheetwright/core/runs/cutTypeNames";
import { formatDay } from "@sheetwright/core/text/formatDate";
import {
  formatCount,
  formatInteger,
} from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Touchable } from "@/components/Touchable";
import { RunStatusBadge } from "@/features/runs/components/RunStatusBadge";
import { useReplacement } from "@/features/runs/hooks/useReplacement";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";
import { useCurrentTime } from "@/lib/useCurrentTime";
import type { TableLayout } from "../hooks/useTableLayout";
import { CellText } from "./CellText";
import { FigureCell } from "./FigureCell";
import { RunPreview } from "./RunPreview";

function describeFigure({
  label,
  value,
  isBest,
  difference,
}: ComparedFigure): string {
  const note = isBest ? "best" : difference;
  return note ? `${label} ${value} (${note})` : `${label} ${value}`;
}

function describeColumn(
  run: Run,
  figures: ComparedFigure[],
  isProvisional: boolean,
): string {
  return [
    `Run ${run.number}`,
    isEditedRun(run) && "edited",
    isProvisional && "not synced",
    run.unplacedCount > 0 &&
      `${formatCount(run.unplacedCount, "part")} left out`,
    ...figures.map(describeFigure),
    CUT_TYPE_NAMES[run.cutType],
  ]
    .filter(Boolean)
    .join(", ");
}

interface RunColumnProps {
  projectId: string;
  run: Run;
  figures: ComparedFigure[];
  sheetIndex: number;
  table: TableLayout;
  isSelected: boolean;
  onSelect: () => void;
}

export function RunColumn({
  projectId,
  run,
  figures,
  sheetIndex,
  table,
  isSelected,
  onSelect,
}: RunColumnProps): ReactElement {
  const now = useCurrentTime();
  const isProvisional = useIsRunProvisional(run.id);
  const isReplaced = useReplacement(projectId, run.id) !== undefined;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeColumn(run, figures, isProvisional)}
      onPress={onSelect}
      className={clsx(
        "web:-outline-offset-2 rounded-xl",
        isSelected ? "bg-accent-1" : "bg-transparent",
      )}
      style={{ width: table.columnWidth }}
    >
      <View
        className="items-center justify-center gap-0.5"
        style={{ height: table.headingHeight }}
      >
        <CellText weight="semibold">{`Run ${run.number}`}</CellText>
        <View className="min-h-5 justify-center">
          {isEditedRun(run) ? (
            <Badge tone="info" icon={PencilSimpleIcon} label="Edited" />
          ) : (
            <CellText variant="caption" className="text-gray-10">
              {formatDay(run.createdAt, now)}
            </CellText>
          )}
        </View>
      </View>
      <View className="items-center" style={{ height: table.layoutHeight }}>
        <RunPreview
          run={run}
          sheetIndex={sheetIndex}
          height={table.thumbnailHeight}
        />
        <View className="absolute inset-x-0 bottom-8 gap-1">
          {isProvisional && (
            <Badge label="Not synced" className="self-center" />
          )}
          {run.unplacedCount > 0 && (
            <Badge
              tone="warning"
              label={`${formatInteger(run.unplacedCount)} left out`}
              className="self-center"
            />
          )}
        </View>
      </View>
      {figures.map((figure) => (
        <FigureCell
          key={figure.label}
          figure={figure}
          height={table.figureHeight}
        />
      ))}
      <View
        className="border-gray-4 items-center justify-center gap-1 border-t"
        style={{ height: table.statusHeight }}
      >
        <CellText variant="caption" className="text-gray-11">
          {CUT_TYPE_NAMES[run.cutType]}
        </CellText>
        <View className="max-w-full">
          {isReplaced ? (
            <Badge label="Replaced" />
          ) : (
            <RunStatusBadge projectId={projectId} runId={run.id} />
          )}
        </View>
      </View>
      {isSelected && (
        <View className="border-accent-9 pointer-events-none absolute inset-0 rounded-xl border-2" />
      )}
    </Touchable>
  );
}
