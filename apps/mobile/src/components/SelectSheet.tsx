import type { ReactElement, ReactNode } from "react";
import { playHaptic } from "@/lib/haptics";
import { BottomSheet } from "./BottomSheet";
import { ListRow } from "./ListRow";
import { ListSection } from "./ListSection";
import type { SelectOption } from "./types";

interface SelectSheetProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  /** Called after `onClose` with the chosen option's value. */
  onChange: (value: Value) => void;
  footer?: ReactNode;
}

export function SelectSheet<Value extends string | number>({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    playHaptic("selection");
    onClose();
    onChange(nextValue);
  }

  return (
    <BottomSheet
      onClose={onClose}
      action={{ label: "Cancel", onPress: onClose }}
      {...sheetProps}
    >
      <ListSection>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
