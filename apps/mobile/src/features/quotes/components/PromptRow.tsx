import { type ComponentProps, type ReactElement, useState } from "react";
import { ListRow } from "@/components/ListRow";
import { TextPromptSheet } from "@/components/TextPromptSheet";

type PromptRowProps<Value> = Omit<
  ComponentProps<typeof TextPromptSheet<Value>>,
  "visible" | "onClose"
> & {
  /** The setting as the row shows it. */
  valueText: string;
};

/** A list row that shows a setting and edits it in a sheet with one field. */
export function PromptRow<Value>({
  valueText,
  ...promptProps
}: PromptRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={promptProps.title}
        value={valueText}
        chevron
        onPress={() => setIsSheetOpen(true)}
      />
      <TextPromptSheet
        {...promptProps}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
