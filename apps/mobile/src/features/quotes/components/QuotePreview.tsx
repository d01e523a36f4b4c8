import { isPriceMissing } from "@sheetwright/core/quotes/pricing";
import { clsx } from "clsx";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { BottomActionBar } from "@/components/BottomActionBar";
import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { ExportErrorBanner } from "@/features/export/components/ExportErrorBanner";
import { ExportProgressBar } from "@/features/export/components/ExportProgressBar";
import { WatermarkBanner } from "@/features/export/components/WatermarkBanner";
import { useExportTask } from "@/features/export/hooks/useExportTask";
import { useThemeColors } from "@/lib/theme";
import { HtmlView } from "@/platform/htmlView/HtmlView";
import { useDocumentHtml } from "../hooks/useDocumentHtml";
import { useQuoteDocument } from "../hooks/useQuoteDocument";
import type { QuoteEditor } from "../hooks/useQuoteEditor";

/** Shows the HTML from which the PDF is made, because Android's WebView cannot show a PDF. */
export function QuotePreview({
  editor,
  className,
}: {
  editor: QuoteEditor;
  className: string;
}): ReactElement {
  const { gray } = useThemeColors();
  const document = useQuoteDocument(editor);
  const { html, isError, retry } = useDocumentHtml(document.build);
  const runner = useExportTask();
  const isCreatingPdf = runner.runningTaskName !== null;

  async function sharePdf(): Promise<void> {
    if (await editor.saveChanges())
      runner.startTask({
        name: "Quote",
        method: "sharePdf",
        build: document.build,
      });
  }

  function renderPages(): ReactElement {
    if (isError)
      return (
        <ErrorState
          title="Couldn’t show the preview"
          message="Nothing in your quote is lost."
          onRetry={retry}
        />
      );
    if (html === undefined)
      return (
        <ActivityIndicator
          aria-label="Preparing the preview"
          color={gray[10]}
        />
      );
    return <HtmlView html={html} label="Quote PDF" />;
  }

  return (
    <View className={clsx("flex-1", className)}>
      <View className="bg-gray-3 flex-1 justify-center">{renderPages()}</View>
      <BottomActionBar>
        <ExportErrorBanner runner={runner} />
        {document.hasWatermark && !runner.failedTask && <WatermarkBanner />}
        <ExportProgressBar runner={runner} />
        <Button
          label={isCreatingPdf ? "Creating PDF…" : "Share PDF"}
          icon={ExportIcon}
          loading={isCreatingPdf}
          disabled={editor.quote.lines.some(isPriceMissing)}
          onPress={sharePdf}
        />
      </BottomActionBar>
    </View>
  );
}
