import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { DiscardChangesDialog } from "@/components/DiscardChangesDialog";
import { RecyclingList } from "@/components/RecyclingList";
import { useWindowLayout } from "@/lib/windowLayout";
import type { LoadedPartList } from "../actions/loadPartList";
import { useImportDraft } from "../hooks/useImportDraft";
import type { PartListLoader } from "../hooks/usePartListLoader";
import type { PreviewSheet } from "../previewSheet";
import { ColumnHeader } from "./ColumnHeader";
import { ConfirmBar } from "./ConfirmBar";
import { ImportNotices } from "./ImportNotices";
import { PreviewRow } from "./PreviewRow";
import { PreviewSheetHost } from "./PreviewSheetHost";
import { SourceCard } from "./SourceCard";

interface ImportPreviewProps {
  partList: LoadedPartList;
  loader: PartListLoader;
  inputs: ProjectInputs | undefined;
  projectUnit: LengthUnit;
}

export function ImportPreview({
  partList,
  loader,
  inputs,
  projectUnit,
}: ImportPreviewProps): ReactElement {
  const draft = useImportDraft(partList, inputs?.sheets, projectUnit);
  const { isPhoneLandscape, isShort } = useWindowLayout();
  const [openSheet, setOpenSheet] = useState<PreviewSheet | null>(null);
  const [pendingRestart, setPendingRestart] = useState<{
    restart: () => void;
  } | null>(null);
  const [isFilterOn, setIsFilterOn] = useState(false);
  const skippedRows = useMemo(
    () => draft.rows.filter((row) => row.issue),
    [draft.rows],
  );
  const showsSkippedOnly = isFilterOn && skippedRows.length > 0;
  const sheetUnit = inputs?.project.unit ?? draft.unit;

  function confirmRestart(restart: () => void): void {
    if (draft.hasUserInput) setPendingRestart({ restart });
    else restart();
  }

  const notices = <ImportNotices draft={draft} onOpenSheet={setOpenSheet} />;
  // In a short window, a notice below the card would be out of view.
  const settings = (
    <>
      {isShort && notices}
      <SourceCard
        draft={draft}
        sheetUnit={sheetUnit}
        existingParts={inputs?.parts ?? []}
        onOpenSheet={setOpenSheet}
      />
      {!isShort && notices}
    </>
  );

  return (
    <>
      <View className="flex-1 flex-row justify-center">
        {isPhoneLandscape && (
          <ScrollView
            className="flex-1"
            contentContainerClassName="gap-3 py-3 pl-4 pr-2"
          >
            {settings}
          </ScrollView>
        )}
        <View className="max-w-[640px] flex-1">
          <RecyclingList
            // The key returns the list to its top when the filter changes.
            key={String(showsSkippedOnly)}
            data={showsSkippedOnly ? skippedRows : draft.rows}
            keyExtractor={(row) => String(row.rowNumber)}
            getItemType={(row) => (row.issue ? "skipped" : "ready")}
            renderItem={({ item }) => (
              <PreviewRow
                row={item}
                unit={draft.unit}
                onPress={() => setOpenSheet({ type: "row", row: item })}
              />
            )}
            ListHeaderComponent={
              <View className="border-gray-5 gap-3 border-b px-4 pt-3 pb-2">
                {!isPhoneLandscape && settings}
                <ColumnHeader draft={draft} onOpenSheet={setOpenSheet} />
              </View>
            }
            ListFooterComponent={<View className="h-5" />}
          />
        </View>
      </View>
      <ConfirmBar
        draft={draft}
        projectId={inputs?.project.id}
        showsSkippedOnly={showsSkippedOnly}
        onToggleSkipped={() => setIsFilterOn(!showsSkippedOnly)}
      />
      {openSheet && (
        <PreviewSheetHost
          sheet={openSheet}
          draft={draft}
          loader={loader}
          projectSheets={inputs?.sheets ?? []}
          sheetUnit={sheetUnit}
          confirmRestart={confirmRestart}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {pendingRestart && (
        <DiscardChangesDialog
          visible
          onClose={() => setPendingRestart(null)}
          onDiscard={() => {
            setPendingRestart(null);
            pendingRestart.restart();
          }}
        />
      )}
    </>
  );
}
