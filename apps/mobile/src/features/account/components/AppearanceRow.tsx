import type { ReactElement } from "react";
import { SelectRow } from "@/components/SelectRow";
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

  return (
    <SelectRow
      title="Appearance"
      options={APPEARANCE_OPTIONS}
      value={data ?? "system"}
      onChange={(value) => runUserAction(() => writeValue(value))}
    />
  );
}
