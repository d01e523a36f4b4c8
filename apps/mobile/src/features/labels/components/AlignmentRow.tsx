import { renderPages } from "@sheetwright/core/documents/printDocument";
import {
  buildLabelTestPage,
  TEST_FRAME_INSET_MM,
} from "@sheetwright/core/labels/labelDocument";
import { MAX_LABEL_OFFSET_MM } from "@sheetwright/core/labels/labelSettings";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { PrinterIcon } from "phosphor-react-native/src/icons/Printer";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";
import { ExportErrorBanner } from "@/features/export/components/ExportErrorBanner";
import { useExportTask } from "@/features/export/hooks/useExportTask";
import { playHaptic } from "@/lib/haptics";
import type { EditableLabelFormat } from "../hooks/useLabelFormat";

const STEP_MM = 0.5;

const AXES = [
  {
    key: "x",
    title: "Left and right",
    directions: [
      { name: "left", sign: -1, icon: ArrowLeftIcon },
      { name: "right", sign: 1, icon: ArrowRightIcon },
    ],
  },
  {
    key: "y",
    title: "Up and down",
    directions: [
      { name: "up", sign: -1, icon: ArrowUpIcon },
      { name: "down", sign: 1, icon: ArrowDownIcon },
    ],
  },
] as const;

interface AlignmentProps {
  format: EditableLabelFormat;
}

function OffsetRow({
  format: { offsetMm, setOffsetMm },
  axis: { key, title, directions },
}: AlignmentProps & { axis: (typeof AXES)[number] }): ReactElement {
  const valueMm = offsetMm[key];
  const direction = directions.find(({ sign }) => sign === Math.sign(valueMm));

  function adjustOffset(sign: number): void {
    playHaptic("selection");
    setOffsetMm({ ...offsetMm, [key]: valueMm + sign * STEP_MM });
  }

  return (
    <ListRow
      title={title}
      subtitle={
        direction ? `${Math.abs(valueMm)} mm ${direction.name}` : "Not moved"
      }
      trailing={directions.map(({ name, sign, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          label={`Move ${name}`}
          disabled={sign * valueMm >= MAX_LABEL_OFFSET_MM}
          onPress={() => adjustOffset(sign)}
          className="bg-gray-4"
        />
      ))}
    />
  );
}

export function AlignmentRow({ format }: AlignmentProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const runner = useExportTask();
  const isMoved = format.offsetMm.x !== 0 || format.offsetMm.y !== 0;

  function printTestPage(): void {
    runner.startTask({
      name: "Test page",
      method: "printDocument",
      build: () => renderPages(buildLabelTestPage(format)),
    });
  }

  return (
    <>
      <ListRow
        title="Alignment"
        value={isMoved ? "Adjusted" : "Standard"}
        chevron
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Alignment"
        contentClassName="gap-4"
      >
        <Text variant="footnote" className="text-gray-11">
          {`Print the test page at 100% and hold it over your labels. Move the print until each frame is ${TEST_FRAME_INSET_MM}\u00a0mm inside its label.`}
        </Text>
        <ListSection footer={`Saved on this device for ${format.stock.name}.`}>
          {AXES.map((axis) => (
            <OffsetRow key={axis.key} format={format} axis={axis} />
          ))}
        </ListSection>
        <ExportErrorBanner runner={runner} />
        <Button
          label="Print test page"
          variant="secondary"
          icon={PrinterIcon}
          loading={runner.runningTaskName !== null}
          onPress={printTestPage}
        />
      </BottomSheet>
    </>
  );
}
