import { type ReactElement, useState } from "react";
import {
  type CalculationScope,
  RemainderChoice,
} from "@/features/recuts/components/RemainderChoice";
import { useRemainder } from "@/features/recuts/hooks/useRemainder";
import type { ProjectDetails } from "@/records/useProjectDetails";
import { CalculationBody } from "./CalculationBody";

interface ScopedCalculationProps {
  details: ProjectDetails;
  /** The run that is being recalculated; by default the latest one. */
  runId: string | undefined;
}

/** Calculates `details`. When cutting has started, it first asks whether to keep those sheets. */
export function ScopedCalculation({
  details,
  runId,
}: ScopedCalculationProps): ReactElement | null {
  const remainder = useRemainder(details, runId);
  const [scope, setScope] = useState<CalculationScope | null>(null);
  if (remainder === undefined) return null;
  if (remainder && !scope)
    return <RemainderChoice remainder={remainder} onSelect={setScope} />;
  return (
    <CalculationBody
      details={details}
      remainder={scope === "remainder" ? remainder : null}
    />
  );
}
