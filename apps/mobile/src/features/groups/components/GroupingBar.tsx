import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import type { PartSelection } from "../hooks/usePartSelection";
import type { PartGrouping } from "../types";

const OPTIONS = [
  { value: "material", label: "By material" },
  { value: "group", label: "By group" },
] as const;

interface GroupingBarProps {
  value: PartGrouping;
  selection: PartSelection;
  onChange: (grouping: PartGrouping) => void;
}

/** Shown above the part list of a project that has groups. */
export function GroupingBar({
  value,
  selection,
  onChange,
}: GroupingBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 px-4 pb-2.5">
      {OPTIONS.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {!selection.isActive && (
        <Button
          label="Select"
          variant="text"
          size="compact"
          className="-my-1 -mr-2 ml-auto"
          onPress={() => selection.addParts([])}
        />
      )}
    </View>
  );
}
