import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import { formatMoney } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { useThemeColors } from "@/lib/theme";
import { useCurrency } from "@/records/useCurrency";
import { SheetDrawing } from "./SheetDrawing";

const DRAWING_SCALE = 0.58;

interface SheetOptionRowProps {
  sheet: SheetDraft;
  unit: LengthUnit;
  /** Replaces the plus with a badge and disables the row. */
  isAdded: boolean;
  onSelect: (sheet: SheetDraft) => void;
}

export function SheetOptionRow({
  sheet,
  unit,
  isAdded,
  onSelect,
}: SheetOptionRowProps): ReactElement {
  const { accent } = useThemeColors();
  const currency = useCurrency();
  const size = formatSize(sheet.lengthMm, sheet.widthMm, unit);

  return (
    <ListRow
      title={formatMaterial(sheet, unit)}
      subtitle={
        sheet.pricePerSheet === null
          ? size
          : `${size} · ${formatMoney(sheet.pricePerSheet, currency)}`
      }
      leading={<SheetDrawing sheet={sheet} scale={DRAWING_SCALE} />}
      trailing={
        isAdded ? (
          <Badge label="Added" tone="success" icon={CheckIcon} />
        ) : (
          <PlusCircleIcon size={24} color={accent[11]} />
        )
      }
      onPress={isAdded ? undefined : () => onSelect(sheet)}
    />
  );
}
