import type {
  MaterialMatch,
  MaterialTarget,
} from "@sheetwright/core/import/matchMaterials";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { ImportDraft } from "../hooks/useImportDraft";
import { MaterialTargetSheet } from "./MaterialTargetSheet";

interface MaterialMatchesSheetProps {
  draft: ImportDraft;
  projectSheets: readonly StockSheet[];
  unit: LengthUnit;
  onClose: () => void;
}

function describeTarget(
  { type, material }: MaterialTarget,
  unit: LengthUnit,
): string {
  return type === "projectMaterial"
    ? `Cut from ${formatMaterial(material, unit)}`
    : `New sheet: ${formatMaterial(material, unit)}, ${formatSize(material.lengthMm, material.widthMm, unit)}`;
}

/** Lists the imported materials with their sheets. A single material goes straight to its choices. */
export function MaterialMatchesSheet({
  draft,
  projectSheets,
  unit,
  onClose,
}: MaterialMatchesSheetProps): ReactElement {
  const { materials } = draft.plan;
  const isSingleMaterial = materials.length === 1;
  const [selectedMatch, setSelectedMatch] = useState(
    isSingleMaterial ? materials[0] : null,
  );

  function renderMatch({
    item,
    index,
  }: {
    item: MaterialMatch;
    index: number;
  }): ReactElement {
    return (
      <ListRow
        title={formatMaterial(item.source, unit)}
        value={formatCount(item.instanceCount, "part")}
        chevron
        className={clsx("border-gray-4", index > 0 && "border-t")}
        onPress={() => setSelectedMatch(item)}
      >
        <Text
          variant="caption"
          weight="medium"
          className={item.target ? "text-success" : "text-warning"}
        >
          {item.target ? describeTarget(item.target, unit) : "Needs a sheet"}
        </Text>
      </ListRow>
    );
  }

  return (
    <>
      <BottomSheet
        visible={!isSingleMaterial}
        title="Match materials"
        scrollable={false}
        onClose={onClose}
      >
        <Card className="shrink">
          <FlatList
            data={materials}
            keyExtractor={(match) => match.materialKey}
            renderItem={renderMatch}
            alwaysBounceVertical={false}
          />
        </Card>
      </BottomSheet>
      {selectedMatch && (
        <MaterialTargetSheet
          match={selectedMatch}
          projectSheets={projectSheets}
          unit={unit}
          onSelect={(target) =>
            draft.setMaterialTarget(selectedMatch.materialKey, target)
          }
          onClose={isSingleMaterial ? onClose : () => setSelectedMatch(null)}
        />
      )}
    </>
  );
}
