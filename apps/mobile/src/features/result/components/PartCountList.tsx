import {
  describePart,
  describePartOptions,
} from "@sheetwright/core/editor/describePart";
import type { PartCount } from "@sheetwright/core/runs/partCounts";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";

function PartCountRow({
  part,
  count,
  unit,
}: PartCount & { unit: LengthUnit }): ReactElement {
  const options = describePartOptions(part);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`Part ${part.code}, ${describePart(part, unit)}, quantity ${count}, ${options}`}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
    >
      <PartGlyph part={part} />
      <View className="flex-1">
        <Text weight="medium">
          <Text weight="bold">{`${part.code}  `}</Text>
          {part.name}
        </Text>
        <Text variant="caption" className="text-gray-10">
          <Text weight="medium" className="text-gray-12">
            {formatSize(part.lengthMm, part.widthMm, unit)}
          </Text>
          {` · ${options}`}
        </Text>
      </View>
      <View className="bg-gray-2 min-h-6 min-w-9 items-center justify-center rounded-md px-1">
        <Text
          variant="footnote"
          weight="semibold"
          tabular
        >{`×${formatInteger(count)}`}</Text>
      </View>
    </View>
  );
}

/** A virtualized list that takes the height of its rows, up to the room that it has. */
export function PartCountList({
  partCounts,
  unit,
}: {
  partCounts: PartCount[];
  unit: LengthUnit;
}): ReactElement {
  return (
    <Card className="shrink">
      <FlatList
        role="list"
        data={partCounts}
        keyExtractor={({ part }) => part.id}
        renderItem={({ item }) => <PartCountRow {...item} unit={unit} />}
        ItemSeparatorComponent={Divider}
        initialNumToRender={16}
        alwaysBounceVertical={false}
      />
    </Card>
  );
}
