import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import { type ReactElement, useState } from "react";
import { IconAction } from "@/components/IconAction";
import type { RunResult } from "@/features/runs/runResult";
import { type ExportSection, ExportSheet } from "./ExportSheet";

interface ExportActionsProps {
  result: RunResult;
  hasShareButton: boolean;
}

/** Export and Share open the same sheet, each with its own section at the top. */
export function ExportActions({
  result,
  hasShareButton,
}: ExportActionsProps): ReactElement {
  const [openSection, setOpenSection] = useState<ExportSection | null>(null);
  const isEmpty = result.run.sheetsUsed === 0;

  return (
    <>
      <IconAction
        label="Export"
        icon={DownloadSimpleIcon}
        disabled={isEmpty}
        onPress={() => setOpenSection("files")}
      />
      {hasShareButton && (
        <IconAction
          label="Share"
          icon={ShareNetworkIcon}
          disabled={isEmpty}
          onPress={() => setOpenSection("link")}
        />
      )}
      {openSection && (
        <ExportSheet
          result={result}
          firstSection={openSection}
          onClose={() => setOpenSection(null)}
        />
      )}
    </>
  );
}
