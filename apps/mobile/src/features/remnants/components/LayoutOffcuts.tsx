import { listKeepableOffcuts } from "@sheetwright/core/remnants/keptOffcuts";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { isActiveSheet } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { KeepOffcutsButton } from "./KeepOffcutsButton";
import { OffcutList } from "./OffcutList";

interface LayoutOffcutsProps {
  run: CuttingRun;
  layout: ResolvedLayout;
  unit: LengthUnit;
  /** Offers only this offcut of the layout. */
  offcutIndex?: number;
}

function SingleOffcut({
  run,
  sheetIndex,
  offcutIndex,
}: {
  run: CuttingRun;
  sheetIndex: number;
  offcutIndex: number;
}): ReactElement | null {
  const offcut = listKeepableOffcuts(run, sheetIndex).find(
    (other) => other.offcutIndex === offcutIndex,
  );
  if (!offcut) return null;
  if (offcut.isUsed)
    return (
      <Banner
        title="Already used"
        message="A recut or another job has taken this offcut."
      />
    );
  return offcut.isKept ? (
    <Banner
      tone="success"
      title={`Kept as ${getShortCode(offcut.remnantId)}`}
      message="Write the code on the piece to find it again."
    />
  ) : (
    <KeepOffcutsButton run={run} offcuts={[offcut]} label="Keep offcut" />
  );
}

/** Keeps offcuts from Result, where one layout represents all of its identical sheets. */
export function LayoutOffcuts({
  run,
  layout: { firstSheetIndex, count },
  unit,
  offcutIndex,
}: LayoutOffcutsProps): ReactElement {
  const [copyIndex, setCopyIndex] = useState(0);
  const sheetIndex = firstSheetIndex + copyIndex;

  return (
    <View className="gap-2">
      {count > 1 && (
        <View className="bg-gray-3 flex-row items-center justify-between rounded-full">
          <IconButton
            icon={CaretLeftIcon}
            iconSize={16}
            weight="bold"
            label="Previous sheet"
            disabled={copyIndex === 0}
            onPress={() => setCopyIndex(copyIndex - 1)}
          />
          <Text weight="semibold">{`From sheet ${sheetIndex + 1}`}</Text>
          <IconButton
            icon={CaretRightIcon}
            iconSize={16}
            weight="bold"
            label="Next sheet"
            disabled={copyIndex === count - 1}
            onPress={() => setCopyIndex(copyIndex + 1)}
          />
        </View>
      )}
      {!isActiveSheet(run.sheets[sheetIndex]) && (
        <Banner
          title="This sheet won’t be cut"
          message="A later run has planned its parts again."
        />
      )}
      {offcutIndex === undefined ? (
        <OffcutList run={run} sheetIndex={sheetIndex} unit={unit} />
      ) : (
        <SingleOffcut
          run={run}
          sheetIndex={sheetIndex}
          offcutIndex={offcutIndex}
        />
      )}
    </View>
  );
}
