import { listKeepableOffcuts } from "@sheetwright/core/remnants/keptOffcuts";
import {
  formatMeasure,
  getAreaMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import { formatSize } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getAreaMm2 } from "@sheetwright/core/units/panelArea";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";
import { useRunStatuses } from "@/features/runs/hooks/useRunStatuses";
import { KeepOffcutsButton } from "./KeepOffcutsButton";
import { getDrawingScale, RemnantDrawing } from "./RemnantDrawing";

interface OffcutListProps {
  run: CuttingRun;
  sheetIndex: number;
  unit: LengthUnit;
}

function ClaimBadge({
  projectId,
  runId,
}: Pick<CuttingRun, "projectId" | "runId">): ReactElement {
  return useRunStatuses(projectId, [runId])?.[0] === "in_workshop" ? (
    <Badge tone="warning" label="Still needed" />
  ) : (
    <Badge label="Already used" />
  );
}

function KeptCode({
  run,
  remnantId,
}: {
  run: CuttingRun;
  remnantId: string;
}): ReactElement {
  const remnant = run.remnantsById.get(remnantId);
  if (remnant?.usedByProjectId && remnant.usedByRunId)
    return (
      <ClaimBadge
        projectId={remnant.usedByProjectId}
        runId={remnant.usedByRunId}
      />
    );
  return (
    <View
      accessible
      className="bg-success-surface min-h-11 min-w-[76px] items-center justify-center rounded-xl px-2"
    >
      <Text variant="micro" weight="medium" className="text-success">
        Kept as
      </Text>
      <Text variant="headline" weight="bold" className="text-success">
        {getShortCode(remnantId)}
      </Text>
    </View>
  );
}

/** The offcuts of one physical sheet that can go into the library. */
export function OffcutList({
  run,
  sheetIndex,
  unit,
}: OffcutListProps): ReactElement | null {
  const offcuts = listKeepableOffcuts(run, sheetIndex);
  if (offcuts.length === 0) return null;

  const scale = getDrawingScale(offcuts.map(({ values }) => values));
  const unkeptOffcuts = offcuts.filter(({ isKept }) => !isKept);

  return (
    <View className="gap-3">
      <ListSection
        title="Usable offcuts"
        footer={
          offcuts.some(({ isKept, isUsed }) => isKept && !isUsed)
            ? "Write the code on the piece to find it again."
            : undefined
        }
      >
        {offcuts.map((offcut) => {
          const { lengthMm, widthMm } = offcut.values;
          const size = formatSize(lengthMm, widthMm, unit);
          return (
            <ListRow
              key={offcut.remnantId}
              leading={<RemnantDrawing piece={offcut.values} scale={scale} />}
              title={size}
              subtitle={formatMeasure(
                getAreaMeasure(getAreaMm2(offcut.values), unit),
              )}
              className="px-3 py-2"
              trailing={
                offcut.isKept ? (
                  <KeptCode run={run} remnantId={offcut.remnantId} />
                ) : (
                  <KeepOffcutsButton
                    run={run}
                    offcuts={[offcut]}
                    label="Keep"
                    aria-label={`Keep ${size}`}
                    variant="soft"
                    hitSlop={8}
                    className="min-h-11"
                  />
                )
              }
            />
          );
        })}
      </ListSection>
      {unkeptOffcuts.length > 1 && (
        <KeepOffcutsButton
          run={run}
          offcuts={unkeptOffcuts}
          label={
            unkeptOffcuts.length === 2
              ? "Keep both"
              : `Keep all ${unkeptOffcuts.length}`
          }
          variant="secondary"
          className="min-h-14"
        />
      )}
    </View>
  );
}
