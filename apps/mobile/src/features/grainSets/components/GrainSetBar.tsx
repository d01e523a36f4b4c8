import { formatSetName } from "@sheetwright/core/grainSets/describeSet";
import type { Part } from "@sheetwright/core/records/part";
import { listGrainSets } from "@sheetwright/solver/model/grainSet";
import { LinkSimpleHorizontalIcon } from "phosphor-react-native/src/icons/LinkSimpleHorizontal";
import { type ReactElement, useMemo } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/Chip";

interface GrainSetBarProps {
  parts: readonly Part[];
  onEditSet: (members: Part[]) => void;
}

/** One chip per grain-matched set, above the part list. A project without sets shows nothing. */
export function GrainSetBar({
  parts,
  onEditSet,
}: GrainSetBarProps): ReactElement | null {
  const sets = useMemo(() => listGrainSets(parts), [parts]);
  if (sets.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mt-1 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 pt-1 pb-2.5"
    >
      {sets.map((set) => (
        <Chip
          key={set.id}
          label={`${formatSetName(set)} · ${set.members.length} parts`}
          icon={LinkSimpleHorizontalIcon}
          onPress={() => onEditSet(set.members)}
        />
      ))}
    </ScrollView>
  );
}
