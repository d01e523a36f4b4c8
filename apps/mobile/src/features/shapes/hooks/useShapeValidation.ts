import type { PartGeometry } from "@sheetwright/core/shapes/shape";
import {
  type ShapeIssue,
  validateShape,
} from "@sheetwright/core/shapes/validateShape";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useEffect, useState } from "react";

/** A size is often impossible after its first digit, so a new issue is not shown at once. */
const ISSUE_DELAY_MS = 900;

interface ShapeValidation {
  issue: ShapeIssue | null;
  /** False until `issue` has been unchanged for ISSUE_DELAY_MS. */
  isIssueSettled: boolean;
  lastValidGeometry: PartGeometry | null;
}

/** Validates a memoized `geometry`, which is null while the form is incomplete. */
export function useShapeValidation(
  geometry: PartGeometry | null,
  unit: LengthUnit,
): ShapeValidation {
  const issue = geometry && validateShape(geometry, unit);
  const [settledMessage, setSettledMessage] = useState(issue?.message);
  const [lastValidGeometry, setLastValidGeometry] =
    useState<PartGeometry | null>(null);
  if (geometry && !issue && geometry !== lastValidGeometry)
    setLastValidGeometry(geometry);

  const message = issue?.message;
  useEffect(() => {
    const timer = setTimeout(() => setSettledMessage(message), ISSUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return {
    issue,
    isIssueSettled: message === settledMessage,
    lastValidGeometry,
  };
}
