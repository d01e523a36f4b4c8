import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import type { ComponentProps, ReactElement } from "react";
import { Button } from "@/components/Button";

/** Renders nothing in a recut: a spoiled replacement is recut from the parent run again. */
export function RecutButton({
  run,
  ...buttonProps
}: ComponentProps<typeof Button> & { run: CuttingRun }): ReactElement | null {
  if (run.recut) return null;
  return (
    <Button variant="secondary" icon={ArrowsClockwiseIcon} {...buttonProps} />
  );
}
