import { listBandIds } from "@sheetwright/core/bands/bandEdits";
import { describeBandIds } from "@sheetwright/core/bands/formatBand";
import type { Band } from "@sheetwright/core/records/band";
import type { BandEdges } from "@sheetwright/core/records/part";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { SquareHalfBottomIcon } from "phosphor-react-native/src/icons/SquareHalfBottom";
import type { ReactElement } from "react";
import { useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Chip } from "@/components/Chip";
import { EdgeBandList } from "./EdgeBandList";

interface BandChipProps {
  value: BandEdges;
  bands: readonly Band[];
  unit: LengthUnit;
  onChange: (bandEdges: BandEdges) => void;
}

/** Names a part's band and opens the band of each edge. It appears once there is a band to choose or change. */
export function BandChip({
  value,
  bands,
  unit,
  onChange,
}: BandChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const bandIds = listBandIds([value]);

  return (
    <>
      {(bandIds.length > 0 || bands.some(isLiveRecord)) && (
        <Chip
          label={
            bandIds.length > 1
              ? formatCount(bandIds.length, "band")
              : describeBandIds(bandIds, bands, unit)
          }
          icon={SquareHalfBottomIcon}
          onPress={() => setIsOpen(true)}
        />
      )}
      <BottomSheet
        visible={isOpen}
        title="Edge banding"
        onClose={() => setIsOpen(false)}
      >
        <EdgeBandList
          edgesByPart={[value]}
          bands={bands}
          unit={unit}
          onChange={([bandEdges]) => onChange(bandEdges)}
        />
      </BottomSheet>
    </>
  );
}
