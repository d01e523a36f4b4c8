import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { Workshop } from "../hooks/useWorkshop";

export interface WorkshopProps {
  workshop: Workshop;
  unit: LengthUnit;
}

export interface StepProps extends WorkshopProps {
  stepIndex: number;
}
