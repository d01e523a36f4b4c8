import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { getResultRoute } from "@/lib/projectRoutes";
import { useLayoutEditor } from "../hooks/useLayoutEditor";
import { type EditorSource, useSaveLayout } from "../hooks/useSaveLayout";
import { LayoutEditorContext } from "../layoutEditorContext";
import { DraftSheetTabs } from "./DraftSheetTabs";
import { DrawingSurface } from "./DrawingSurface";
import { EditorBody } from "./EditorBody";
import { EditorDiagram } from "./EditorDiagram";
import { EditorNotice } from "./EditorNotice";
import { EditorToolbar } from "./EditorToolbar";
import { MoveSheet } from "./MoveSheet";
import { SawingOptionsSheet } from "./SawingOptionsSheet";

export function LayoutEditorScreen(source: EditorSource): ReactElement {
  const { project, run, content, initialSheetIndex } = source;
  const editor = useLayoutEditor(content, project.unit, initialSheetIndex ?? 0);
  const { draft, mode, draftProblems, hasChanges } = editor;
  const {
    isSaving,
    discardDialog,
    copyConfirmation,
    saveLayout,
    saveAsNested,
  } = useSaveLayout(source, draft.sheets, hasChanges);
  const [isSnapEnabled, setIsSnapEnabled] = useState(true);
  const [overlay, setOverlay] = useState<"move" | "sawingOptions" | null>(null);
  const hasKeptSheets = source.keptSheetIndices !== undefined;
  const canSave =
    hasChanges && draftProblems.length === 0 && mode.kind !== "dragging";

  return (
    <LayoutEditorContext value={editor}>
      <Screen>
        <ScreenHeader
          title="Edit layout"
          subtitle={`${hasKeptSheets ? "Uncut sheet" : "Sheet"} ${formatInteger(draft.sheetIndex + 1)} of ${formatInteger(draft.sheets.length)}`}
          left={
            <Touchable
              className="min-h-11 justify-center px-2"
              opacityClassName="active:opacity-60"
              disabled={isSaving}
              onPress={() =>
                router.dismissTo(getResultRoute(project.id, run.id))
              }
            >
              <Text
                weight="medium"
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              >
                Cancel
              </Text>
            </Touchable>
          }
          right={
            <Button
              label="Save"
              size="compact"
              className="mr-2 px-4"
              disabled={!canSave}
              loading={isSaving}
              onPress={saveLayout}
            />
          }
          fade={false}
        />
        <EditorBody
          isSaving={isSaving}
          tabs={<DraftSheetTabs />}
          notice={
            <EditorNotice
              hasKeptSheets={hasKeptSheets}
              onShowSawingOptions={() => setOverlay("sawingOptions")}
            />
          }
          toolbar={
            <EditorToolbar
              isSnapEnabled={isSnapEnabled}
              onToggleSnap={() => setIsSnapEnabled(!isSnapEnabled)}
              onMove={() => setOverlay("move")}
            />
          }
        >
          <DrawingSurface>
            {(size) => (
              <EditorDiagram
                size={size}
                isSnapEnabled={isSnapEnabled}
                onActivate={() => setOverlay("move")}
              />
            )}
          </DrawingSurface>
        </EditorBody>
        {overlay === "move" && (
          <MoveSheet
            editor={editor}
            source={source}
            onClose={() => setOverlay(null)}
          />
        )}
        {overlay === "sawingOptions" && (
          <SawingOptionsSheet
            editor={editor}
            onSaveAsNested={saveAsNested}
            onClose={() => setOverlay(null)}
          />
        )}
        {copyConfirmation && (
          <ConfirmDialog
            visible
            title="Cutting has started"
            message={`Someone is cutting run ${run.number}, which keeps its marks and labels. Your edit becomes a copy with no cuts marked.`}
            confirmLabel="Save a copy"
            cancelLabel="Keep editing"
            {...copyConfirmation}
          />
        )}
        {discardDialog}
      </Screen>
    </LayoutEditorContext>
  );
}
