import { listSelectableBands } from "@sheetwright/core/bands/bandEdits";
import type { BandDraft } from "@sheetwright/core/bands/bandForm";
import { formatBandThickness } from "@sheetwright/core/bands/formatBand";
import type { Band } from "@sheetwright/core/records/band";
import { PROJECT_BAND_ID } from "@sheetwright/core/records/part";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { playHaptic } from "@/lib/haptics";
import { useRecordStore } from "@/records/recordStoreContext";
import { addBand } from "../actions/bandActions";
import { BandDrawing } from "./BandDrawing";
import { BandForm } from "./BandForm";

interface BandSelectSheetProps {
  title: string;
  /** The workspace's bands. A deleted one is listed only when it is `value`. */
  bands: readonly Band[];
  unit: LengthUnit;
  /** Null is no band; undefined selects nothing. */
  value: string | null | undefined;
  /** The values that a new band starts with. */
  newBandDraft?: Partial<BandDraft>;
  onChange: (bandId: string | null) => void;
  onClose: () => void;
}

/** Chooses a library band, the project's plain band or none, or adds a band to the library. */
export function BandSelectSheet({
  title,
  bands,
  unit,
  value,
  newBandDraft,
  onChange,
  onClose,
}: BandSelectSheetProps): ReactElement {
  const store = useRecordStore();
  const [isAdding, setIsAdding] = useState(false);

  function selectBand(bandId: string | null): void {
    playHaptic("selection");
    onClose();
    onChange(bandId);
  }

  async function addAndSelectBand(draft: BandDraft): Promise<boolean> {
    const bandId = store.createId();
    const isSaved = await addBand(store, draft, bandId);
    if (isSaved) selectBand(bandId);
    return isSaved;
  }

  return (
    <>
      <BottomSheet
        visible
        title={title}
        action={{ label: "Cancel", onPress: onClose }}
        contentClassName="gap-5"
        onClose={onClose}
      >
        <ListSection>
          <ListRow
            title="No band"
            selected={value === null}
            onPress={() => selectBand(null)}
          />
          <ListRow
            title="Plain band"
            subtitle="Changes no size. Priced in the project’s settings."
            selected={value === PROJECT_BAND_ID}
            onPress={() => selectBand(PROJECT_BAND_ID)}
          />
        </ListSection>
        <ListSection
          title="Your bands"
          footer="A band’s thickness comes off the size that you cut."
        >
          {listSelectableBands(bands, value).map((band) => (
            <ListRow
              key={band.id}
              title={band.name}
              value={formatBandThickness(band.thicknessMm, unit)}
              subtitle={
                isLiveRecord(band) ? undefined : "Deleted from Materials"
              }
              leading={
                <BandDrawing thicknessMm={band.thicknessMm} scale={0.7} />
              }
              selected={value === band.id}
              onPress={() => selectBand(band.id)}
            />
          ))}
          <ListRow
            title="New band"
            icon={PlusIcon}
            onPress={() => setIsAdding(true)}
          />
        </ListSection>
      </BottomSheet>
      {isAdding && (
        <BandForm
          draft={newBandDraft}
          preferredUnit={unit}
          onSave={addAndSelectBand}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
