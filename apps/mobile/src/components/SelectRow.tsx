import { type ReactElement, useState } from "react";
import { ListRow } from "./ListRow";
import { SelectSheet } from "./SelectSheet";
import type { SelectOption } from "./types";

interface SelectRowProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that shows a setting and opens its options in a sheet. */
export function SelectRow<Value extends string | number>(
  props: SelectRowProps<Value>,
): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={props.title}
        value={props.options.find(({ value }) => value === props.value)?.label}
        chevron
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        {...props}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
