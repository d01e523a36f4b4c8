import { PROJECTS } from "@sheetwright/core/records/collections";
import { compareNames } from "@sheetwright/core/text/compareNames";
import type { ReactElement } from "react";
import { SelectField } from "@/components/SelectField";
import { useRecords } from "@/records/useRecords";

const NO_PROJECT = "";

interface ReservationFieldProps {
  isUsed: boolean;
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** Makes a remnant available or reserves it for one project. */
export function ReservationField({
  isUsed,
  projectId,
  onChange,
}: ReservationFieldProps): ReactElement {
  const { data: projects = [] } = useRecords(PROJECTS);
  const projectOptions = projects
    .map(({ id, name }) => ({ value: id, label: `Reserved for ${name}` }))
    .sort((first, second) => compareNames(first.label, second.label));

  return (
    <SelectField
      label="Status"
      options={[
        {
          value: NO_PROJECT,
          label: "Available",
          description: "Any project may use it",
        },
        ...projectOptions,
      ]}
      value={isUsed ? null : (projectId ?? NO_PROJECT)}
      placeholder={isUsed ? "Used" : "Reserved"}
      disabled={isUsed}
      onChange={(value) => onChange(value === NO_PROJECT ? null : value)}
      className="flex-1"
    />
  );
}
