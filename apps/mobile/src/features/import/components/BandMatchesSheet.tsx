import { describeBandIds } from "@sheetwright/core/bands/formatBand";
import type { BandMatch } from "@sheetwright/core/import/matchBands";
import {
  isUnmatchedBand,
  suggestBandDraft,
} from "@sheetwright/core/import/matchBands";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { useState } from "react";
import { FlatList, View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";
import { BandSelectSheet } from "@/features/bands/components/BandSelectSheet";
import { useBands } from "@/features/bands/hooks/useBands";
import { SIZE_KIND_OPTIONS } from "@/features/bands/sizeKindOptions";
import type { ImportDraft } from "../hooks/useImportDraft";

interface BandMatchesSheetProps {
  draft: ImportDraft;
  unit: LengthUnit;
  onClose: () => void;
}

/** Sets whether the file lists finished or cut sizes, and the library band of each band that it names. */
export function BandMatchesSheet({
  draft,
  unit,
  onClose,
}: BandMatchesSheetProps): ReactElement {
  const { data: bands = [] } = useBands();
  const [selectedMatch, setSelectedMatch] = useState<BandMatch | null>(null);
  const sizeKind = draft.settings.sizeKind === "cut" ? "cut" : "finished";

  function renderMatch({ item }: { item: BandMatch }): ReactElement {
    return (
      <Card className="mt-2">
        <ListRow
          title={item.text || "Banded edges"}
          numberOfLines={2}
          value={formatCount(item.edgeCount, "edge")}
          chevron
          onPress={() => setSelectedMatch(item)}
        >
          <Text
            variant="caption"
            weight="medium"
            className={isUnmatchedBand(item) ? "text-warning" : "text-success"}
          >
            {isUnmatchedBand(item)
              ? "Plain band, with no thickness"
              : describeBandIds([item.bandId], bands, unit)}
          </Text>
        </ListRow>
      </Card>
    );
  }

  return (
    <>
      <BottomSheet
        visible
        title="Sizes and bands"
        scrollable={false}
        onClose={onClose}
      >
        <FlatList
          data={draft.plan.bands}
          keyExtractor={(match) => `band/${match.text}`}
          renderItem={renderMatch}
          alwaysBounceVertical={false}
          ListHeaderComponent={
            <View className="gap-5 pt-2">
              <ListSection title="The file lists each part’s">
                {SIZE_KIND_OPTIONS.map(({ value, label, description }) => (
                  <ListRow
                    key={value}
                    title={label}
                    subtitle={description}
                    selected={value === sizeKind}
                    onPress={() =>
                      draft.editSettings({ kind: "sizeKind", sizeKind: value })
                    }
                  />
                ))}
              </ListSection>
              {draft.plan.bands.length > 0 && (
                <Text
                  role="heading"
                  variant="overline"
                  className="text-gray-10 px-1"
                >
                  Bands in the file
                </Text>
              )}
            </View>
          }
        />
      </BottomSheet>
      {selectedMatch && (
        <BandSelectSheet
          title={selectedMatch.text || "Banded edges"}
          bands={bands}
          unit={unit}
          value={selectedMatch.bandId}
          newBandDraft={suggestBandDraft(selectedMatch.text)}
          onChange={(bandId) => draft.setBandTarget(selectedMatch.text, bandId)}
          onClose={() => setSelectedMatch(null)}
        />
      )}
    </>
  );
}
