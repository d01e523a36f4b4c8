import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { type ReactElement, useState } from "react";
import { ResultIconAction } from "@/features/result/components/ResultIconAction";
import type { RunResult } from "@/features/result/runResult";
import { ExportSheet } from "./ExportSheet";

export function ExportAction({ result }: { result: RunResult }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ResultIconAction
        label="Export"
        icon={DownloadSimpleIcon}
        disabled={result.run.sheetsUsed === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExportSheet result={result} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
