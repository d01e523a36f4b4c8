import { isPriceMissing } from "@sheetwright/core/quotes/pricing";
import { clsx } from "clsx";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { FullScreenDialog } from "@/components/FullScreenDialog";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getResultRoute } from "@/lib/projectRoutes";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";
import { type QuoteEditorInput, useQuoteEditor } from "../hooks/useQuoteEditor";
import { QuoteForm } from "./QuoteForm";
import { QuoteMenu } from "./QuoteMenu";
import { QuotePreview } from "./QuotePreview";
import { QuoteTotalBar } from "./QuoteTotalBar";

export function QuoteView({
  runNumber,
  ...input
}: QuoteEditorInput & { runNumber: number }): ReactElement {
  const editor = useQuoteEditor(input);
  const hasSidePreview = useWindowSizeClass() === "expanded";
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { project, runId } = editor.source;

  async function openPreview(): Promise<void> {
    Keyboard.dismiss();
    if (await editor.saveChanges()) setIsPreviewOpen(true);
  }

  return (
    <Screen className="flex-row">
      <View className={clsx("flex-1", hasSidePreview && "max-w-[460px]")}>
        <ScreenHeader
          title="Quote"
          subtitle={`${project.name} · run ${runNumber}`}
          left={<BackButton fallbackHref={getResultRoute(project.id, runId)} />}
          right={<QuoteMenu editor={editor} />}
        />
        <QuoteForm editor={editor} />
        <QuoteTotalBar editor={editor}>
          {hasSidePreview ? (
            <Button
              label="Save quote"
              variant="secondary"
              disabled={editor.isSaved}
              onPress={editor.saveChanges}
            />
          ) : (
            <Button
              label="Preview PDF"
              icon={FileTextIcon}
              disabled={editor.quote.lines.some(isPriceMissing)}
              onPress={openPreview}
            />
          )}
        </QuoteTotalBar>
      </View>
      {hasSidePreview && (
        <QuotePreview editor={editor} className="border-gray-5 border-l" />
      )}
      {isPreviewOpen && !hasSidePreview && (
        <FullScreenDialog
          title="Preview"
          subtitle="What your customer sees"
          onClose={() => setIsPreviewOpen(false)}
        >
          <QuotePreview editor={editor} className="mt-2" />
        </FullScreenDialog>
      )}
    </Screen>
  );
}
