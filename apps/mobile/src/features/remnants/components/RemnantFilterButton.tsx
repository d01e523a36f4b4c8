import type { RemnantStatus } from "@sheetwright/core/remnants/remnantStatus";
import { FunnelSimpleIcon } from "phosphor-react-native/src/icons/FunnelSimple";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { SelectSheet } from "@/components/SelectSheet";
import type { SelectOption } from "@/components/types";

export type RemnantFilter = RemnantStatus | "inStock";

const FILTER_OPTIONS: SelectOption<RemnantFilter>[] = [
  {
    value: "inStock",
    label: "In stock",
    description: "Available and reserved",
  },
  { value: "available", label: "Available" },
  { value: "reserved", label: "Reserved" },
  { value: "used", label: "Used" },
];

interface RemnantFilterButtonProps {
  value: RemnantFilter;
  onChange: (filter: RemnantFilter) => void;
}

export function RemnantFilterButton({
  value,
  onChange,
}: RemnantFilterButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={FunnelSimpleIcon}
        label="Filter remnants"
        onPress={() => setIsOpen(true)}
        className={value === "inStock" ? undefined : "bg-accent-3"}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Show"
        options={FILTER_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
