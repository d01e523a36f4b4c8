import { type ReactElement, useState } from "react";
import { ListRow } from "@/components/ListRow";
import { SelectSheet } from "@/components/SelectSheet";
import type { SelectOption } from "@/components/types";
import { useAppearance } from "@/features/account/hooks/useAppearance";
import { runUserAction } from "@/lib/runUserAction";
import type { Appearance } from "@/lib/theme";

const APPEARANCE_OPTIONS: SelectOption<Appearance>[] = [
  {
    value: "system",
    label: "System",
    description: "Follows this device’s setting",
  },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceRow(): ReactElement {
  const { data, writeValue } = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const appearance = data ?? "system";

  return (
    <>
      <ListRow
        title="Appearance"
        value={
          APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label
        }
        chevron
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => runUserAction(() => writeValue(value))}
      />
    </>
  );
}
