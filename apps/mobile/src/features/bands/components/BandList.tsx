import { getBandUnit } from "@sheetwright/core/bands/formatBand";
import type { Band } from "@sheetwright/core/records/band";
import { formatLength } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { formatBandPrice } from "@sheetwright/core/units/money";
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { FLOATING_ACTION_CLEARANCE } from "@/components/FloatingActionButton";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Text } from "@/components/Text";
import { useRecordStore } from "@/records/recordStoreContext";
import { useCurrency } from "@/records/useCurrency";
import { addBand, deleteBand, updateBand } from "../actions/bandActions";
import { BandDrawing } from "./BandDrawing";
import { BandForm } from "./BandForm";

function describeBand(
  { thicknessMm, overhangMm }: Band,
  unit: LengthUnit,
): string {
  const bandUnit = getBandUnit(thicknessMm, unit);
  const thickness = `${formatLength(thicknessMm, bandUnit)} thick`;
  return overhangMm === 0
    ? thickness
    : `${thickness} · ${formatLength(overhangMm, bandUnit)} overhang`;
}

export function BandList({
  bands,
  unit,
}: {
  bands: Band[];
  unit: LengthUnit;
}): ReactElement {
  const store = useRecordStore();
  const currency = useCurrency();
  const [editedBand, setEditedBand] = useState<Band | null>(null);

  return (
    <ScreenScrollView contentClassName="pt-0">
      <View style={{ paddingBottom: FLOATING_ACTION_CLEARANCE }}>
        <ListSection>
          {bands.map((band) => (
            <ListRow
              key={band.id}
              title={band.name}
              subtitle={describeBand(band, unit)}
              leading={
                <BandDrawing thicknessMm={band.thicknessMm} scale={0.85} />
              }
              trailing={
                <Text variant="footnote" tabular className="text-gray-11">
                  {band.pricePerM === null
                    ? "No price"
                    : `${formatBandPrice(band.pricePerM, currency)}/m`}
                </Text>
              }
              className="py-3"
              onPress={() => setEditedBand(band)}
            />
          ))}
        </ListSection>
      </View>
      {editedBand && (
        <BandForm
          draft={editedBand}
          preferredUnit={unit}
          onSave={(draft) => updateBand(store, editedBand, draft)}
          recordActions={{
            onDuplicate: (draft) => addBand(store, draft),
            onDelete: () => deleteBand(store, editedBand),
          }}
          onClose={() => setEditedBand(null)}
        />
      )}
    </ScreenScrollView>
  );
}
