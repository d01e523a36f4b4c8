import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { Part } from "@sheetwright/core/records/part";

/** What every action of the selection bar receives. */
export interface SelectionActionProps {
  inputs: ProjectInputs;
  /** In the order in which they were selected. Empty disables the action. */
  parts: Part[];
}

export type PartGrouping = "material" | "group";
