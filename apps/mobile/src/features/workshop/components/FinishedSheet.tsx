import type { Run } from "@sheetwright/core/records/run";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { isSheetFinished } from "@sheetwright/core/workshop/cutProgress";
import { isActiveSheet } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { sumBy } from "@sheetwright/solver/collections";
import { router } from "expo-router";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { FlagCheckeredIcon } from "phosphor-react-native/src/icons/FlagCheckered";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Button } from "@/components/Button";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { Text } from "@/components/Text";
import { RecutButton } from "@/features/recuts/components/RecutButton";
import { RecutList } from "@/features/recuts/components/RecutList";
import { openRecutWorkshop } from "@/features/recuts/recutNavigation";
import { OffcutList } from "@/features/remnants/components/OffcutList";
import { useChildRuns } from "@/features/runs/hooks/useChildRuns";
import { getLabelsRoute } from "@/lib/labelRoutes";
import { useThemeColors } from "@/lib/theme";
import { useNextRun } from "../hooks/useNextRun";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";
import type { WorkshopProps } from "./types";

const TICK_FADE_MS = 240;

function describeFinishedRun(
  run: CuttingRun,
  nextRun: Run | undefined,
): { title: string; message: string } {
  if (run.recut)
    return {
      title: "Recut finished",
      message: "The new part takes the spoiled part’s label.",
    };
  if (nextRun)
    return {
      title: "Sheets finished",
      message:
        nextRun.kind === "recut"
          ? "A spoiled part still needs its recut."
          : `The job continues in run ${nextRun.number}.`,
    };

  const sheets = run.sheets.filter(isActiveSheet);
  const partCount = sumBy(sheets, ({ instances }) => instances.length);
  return {
    title: "Job finished",
    message: `${formatCount(partCount, "part")} cut from ${formatCount(sheets.length, "sheet")}`,
  };
}

/** The end of a sheet, or of the whole job, with the sheet's offcuts. */
export function FinishedSheet({
  workshop: { run, sheet, doneCuts },
  unit,
  onRecut,
}: WorkshopProps & { onRecut: () => void }): ReactElement {
  const { card } = useThemeColors();
  const { size } = useWorkshopLayout();
  const { recuts } = useChildRuns(run.projectId, run.runId);
  const nextRun = useNextRun(run);
  const openSheetCount = run.sheets.filter(
    (other) => !isSheetFinished(other, doneCuts),
  ).length;
  const Icon = openSheetCount === 0 && !nextRun ? FlagCheckeredIcon : CheckIcon;
  const { title, message } =
    openSheetCount === 0
      ? describeFinishedRun(run, nextRun)
      : {
          title: `Sheet ${sheet.sheetIndex + 1} finished`,
          message: `${formatCount(sheet.instances.length, "part")} cut · ${formatCount(openSheetCount, "sheet")} to go`,
        };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="w-full max-w-[640px] grow justify-center gap-5 self-center px-4 py-5"
    >
      <View className="items-center gap-1">
        {size !== "small" && (
          <Animated.View entering={FadeIn.duration(TICK_FADE_MS)}>
            <View className="mb-3 items-center justify-center">
              <SheetThumbnail layout={sheet.layout} width={200} height={102} />
              <View className="border-background bg-success absolute h-16 w-16 items-center justify-center rounded-full border-4">
                <Icon size={28} weight="bold" color={card} />
              </View>
            </View>
          </Animated.View>
        )}
        <Text
          role="heading"
          aria-live="polite"
          variant="display"
          className="text-center"
        >
          {title}
        </Text>
        <Text className="text-gray-11 text-center">{message}</Text>
      </View>
      <RecutList
        title="Recuts"
        projectId={run.projectId}
        recuts={recuts}
        unit={unit}
        onOpen={(recutId) =>
          openRecutWorkshop(run.projectId, recutId, "workshop")
        }
      />
      <OffcutList run={run} sheetIndex={sheet.sheetIndex} unit={unit} />
      <Button
        label="Labels for this sheet"
        variant="secondary"
        icon={QrCodeIcon}
        onPress={() =>
          router.navigate(
            getLabelsRoute(run.projectId, run.runId, sheet.sheetIndex),
          )
        }
        className="min-h-14"
      />
      <RecutButton
        run={run}
        label="Recut a spoiled part"
        onPress={onRecut}
        className="min-h-14"
      />
    </ScrollView>
  );
}
