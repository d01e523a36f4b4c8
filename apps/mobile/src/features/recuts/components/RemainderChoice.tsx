import { formatPartTitle } from "@sheetwright/core/editor/describePart";
import type { Remainder } from "@sheetwright/core/recuts/planRemainder";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { groupBy } from "@sheetwright/solver/collections";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { BottomActionBar } from "@/components/BottomActionBar";
import { Button } from "@/components/Button";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";

export type CalculationScope = "remainder" | "project";

interface RemainderChoiceProps {
  remainder: Remainder;
  onSelect: (scope: CalculationScope) => void;
}

function describeUnmatchedInstances({ unmatchedInstances }: Remainder): string {
  return [...groupBy(unmatchedInstances, ({ part }) => formatPartTitle(part))]
    .map(([title, { length }]) => `${length} × ${title}`)
    .join(", ");
}

/** Asks whether a calculation keeps the sheets that are already started. */
export function RemainderChoice({
  remainder,
  onSelect,
}: RemainderChoiceProps): ReactElement {
  const {
    parentRun,
    missingInstanceCount: missingCount,
    keptSheets,
    keptInstanceCount,
    unmatchedInstances,
  } = remainder;
  const firstSheet = keptSheets.at(0);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-[640px] grow justify-center gap-5 self-center px-4 py-5"
      >
        <View className="items-center gap-1">
          {firstSheet && (
            <SheetThumbnail
              layout={firstSheet.layout}
              width={200}
              height={102}
            />
          )}
          <Text role="heading" variant="title" className="pt-3 text-center">
            Cutting has started
          </Text>
          <Text className="text-gray-11 text-center">{`You can keep what run ${parentRun.number} has begun.`}</Text>
        </View>
        <ListSection
          footer={
            missingCount > 0
              ? "Either choice counts as one calculation."
              : undefined
          }
        >
          <ListRow
            icon={CheckCircleIcon}
            title={`Keep ${formatCount(keptSheets.length, "started sheet")}`}
            subtitle={`${formatCount(keptInstanceCount, "part")}, with marks and labels`}
          />
          {unmatchedInstances.length > 0 && (
            <ListRow
              icon={WarningIcon}
              title={`${formatCount(unmatchedInstances.length, "part")} changed or removed`}
              subtitle={describeUnmatchedInstances(remainder)}
              numberOfLines={3}
            />
          )}
          <ListRow
            icon={LightningIcon}
            title={
              missingCount > 0
                ? `Plan ${formatCount(missingCount, "part")}`
                : "Nothing is missing"
            }
            subtitle={
              missingCount > 0
                ? "New, changed or not on a started sheet"
                : "The started sheets hold every part"
            }
          />
        </ListSection>
      </ScrollView>
      <BottomActionBar>
        {missingCount > 0 && (
          <Button
            label="Recalculate the rest"
            onPress={() => onSelect("remainder")}
          />
        )}
        <Button
          label="Recalculate everything"
          variant="secondary"
          onPress={() => onSelect("project")}
        />
      </BottomActionBar>
    </>
  );
}
