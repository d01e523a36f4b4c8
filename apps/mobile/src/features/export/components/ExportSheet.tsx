import { renderDocument } from "@sheetwright/core/documents/printDocument";
import { buildCuttingReport } from "@sheetwright/core/exports/report/cuttingReport";
import { listReportVolumes } from "@sheetwright/core/exports/report/reportVolumes";
import { countPartLabels } from "@sheetwright/core/labels/listLabels";
import { getKeptContent } from "@sheetwright/core/recuts/continuedRun";
import { computeRunFigures } from "@sheetwright/core/runs/runFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { PrinterIcon } from "phosphor-react-native/src/icons/Printer";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { type ReactElement, useMemo, useState } from "react";
import { ActivityIndicator } from "react-native";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { useHasFeature } from "@/features/plans/hooks/useFeature";
import type { RunResult } from "@/features/runs/runResult";
import { LinkSection } from "@/features/share/components/LinkSection";
import { getLabelsRoute } from "@/lib/labelRoutes";
import { useThemeColors } from "@/lib/theme";
import { usePaperSize } from "@/records/usePaperSize";
import { useExportSource } from "../hooks/useExportSource";
import { type ExportTaskRunner, useExportTask } from "../hooks/useExportTask";
import { type ExportOption, listExportOptions } from "../listExportOptions";
import { BatchRow } from "./BatchRow";
import { ExportErrorBanner } from "./ExportErrorBanner";
import { WatermarkBanner } from "./WatermarkBanner";

const PRINT_TASK_NAME = "Print report";

export type ExportSection = "files" | "link";

function describeProgress({ progress }: ExportTaskRunner): string {
  return progress === null
    ? "Preparing…"
    : `Preparing… ${Math.floor(progress * 100)}%`;
}

function ExportRow({
  option,
  runner,
}: {
  option: ExportOption;
  runner: ExportTaskRunner;
}): ReactElement {
  const { gray } = useThemeColors();
  const isRunning = runner.runningTaskName === option.name;

  return (
    <ListRow
      icon={option.icon}
      title={option.name}
      subtitle={isRunning ? describeProgress(runner) : option.description}
      trailing={
        isRunning ? (
          <ActivityIndicator color={gray[10]} />
        ) : (
          <DownloadSimpleIcon size={20} color={gray[10]} />
        )
      }
      onPress={() => runner.startTask(option)}
    />
  );
}

export function ExportSheet({
  result,
  firstSection,
  onClose,
}: {
  result: RunResult;
  firstSection: ExportSection;
  onClose: () => void;
}): ReactElement {
  const { project, run } = result;
  const paperSize = usePaperSize();
  const source = useExportSource(result, !useHasFeature("cleanExports"));
  const figures = useMemo(
    () => computeRunFigures(getKeptContent(source)),
    [source],
  );
  const labelCount = useMemo(() => countPartLabels(source, null), [source]);
  const volumes = useMemo(() => listReportVolumes(source), [source]);
  const [selectedVolumeIndex, setSelectedVolumeIndex] = useState(0);
  const runner = useExportTask();
  const openSignIn = useOpenSignIn();
  // A continuation that syncs while this is open can remove the selected volume.
  const volume = volumes[selectedVolumeIndex] ?? volumes[0];

  function printReport(): void {
    runner.startTask({
      name: PRINT_TASK_NAME,
      method: "printDocument",
      build: () =>
        renderDocument(
          buildCuttingReport(source, paperSize, volume.volumeIndex),
        ),
    });
  }

  function openLabels(): void {
    onClose();
    router.navigate(getLabelsRoute(project.id, run.id));
  }

  const linkSection = (
    <LinkSection
      result={result}
      onSignIn={() => openSignIn({ reason: "share" })}
    />
  );
  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Export and share"
      contentClassName="gap-4 pt-2"
    >
      {firstSection === "link" && linkSection}
      <ExportErrorBanner runner={runner} />
      {figures.unplacedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(figures.unplacedCount, "part")} not placed`}
          message="Every export says which parts are missing."
        />
      )}
      {source.continuation && (
        <Banner
          title="Started sheets only"
          message="The other sheets were planned again in a later run."
        />
      )}
      {source.hasWatermark && <WatermarkBanner />}
      {volumes.length > 1 && (
        <ListSection
          footer={`This cutting report is too long for one PDF, so it comes in ${volumes.length} volumes. Choose each in turn.`}
        >
          <BatchRow
            title="Report sheets"
            batches={volumes}
            itemCount={run.sheetsUsed}
            batchIndex={volume.volumeIndex}
            onChange={setSelectedVolumeIndex}
          />
        </ListSection>
      )}
      <ListSection
        title="Files"
        action={{
          label:
            runner.runningTaskName === PRINT_TASK_NAME
              ? describeProgress(runner)
              : PRINT_TASK_NAME,
          icon: PrinterIcon,
          onPress: printReport,
        }}
      >
        {listExportOptions(source, figures, paperSize, volume).map((option) => (
          <ExportRow key={option.name} option={option} runner={runner} />
        ))}
        <ListRow
          icon={QrCodeIcon}
          title="Part labels"
          subtitle={`PDF · ${formatCount(labelCount, "label")} with QR codes`}
          chevron
          onPress={openLabels}
        />
      </ListSection>
      {firstSection === "files" && linkSection}
    </BottomSheet>
  );
}
