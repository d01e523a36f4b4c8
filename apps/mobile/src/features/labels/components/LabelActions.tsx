import {
  type PrintDocument,
  renderDocument,
} from "@sheetwright/core/documents/printDocument";
import type { Resumable } from "@sheetwright/core/documents/resumable";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PrinterIcon } from "phosphor-react-native/src/icons/Printer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BottomActionBar } from "@/components/BottomActionBar";
import { Button } from "@/components/Button";
import { ExportErrorBanner } from "@/features/export/components/ExportErrorBanner";
import { ExportProgressBar } from "@/features/export/components/ExportProgressBar";
import { useExportTask } from "@/features/export/hooks/useExportTask";

const ACTIONS = [
  {
    name: "Share PDF",
    method: "sharePdf",
    variant: "secondary",
    icon: ExportIcon,
  },
  {
    name: "Print",
    method: "printDocument",
    variant: "primary",
    icon: PrinterIcon,
  },
] as const;

export function LabelActions({
  buildDocument,
}: {
  buildDocument: () => Resumable<PrintDocument>;
}): ReactElement {
  const runner = useExportTask();

  return (
    <BottomActionBar>
      <ExportErrorBanner runner={runner} />
      <ExportProgressBar runner={runner} />
      <View className="flex-row gap-2.5">
        {ACTIONS.map(({ name, method, variant, icon }) => (
          <Button
            key={name}
            label={name}
            variant={variant}
            icon={icon}
            loading={runner.runningTaskName === name}
            onPress={() =>
              runner.startTask({
                name,
                method,
                build: () => renderDocument(buildDocument()),
              })
            }
            className="flex-1 px-2"
          />
        ))}
      </View>
    </BottomActionBar>
  );
}
