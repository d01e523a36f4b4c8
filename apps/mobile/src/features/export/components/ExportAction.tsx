import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import { type ReactElement, useState } from "react";
import { IconAction } from "@/components/IconAction";
import type { RunResult } from "@/features/runs/runResult";
import { type ExportSection, ExportSheet } from "./ExportSheet";

const BUTTONS = {
  files: { label: "Export", icon: DownloadSimpleIcon },
  link: { label: "Share", icon: ShareNetworkIcon },
};

/** Opens the export sheet with `section` at its top. */
export function ExportAction({
  result,
  section,
}: {
  result: RunResult;
  section: ExportSection;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconAction
        {...BUTTONS[section]}
        disabled={result.run.sheetsUsed === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExportSheet
          result={result}
          firstSection={section}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
