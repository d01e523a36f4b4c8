import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { type ComponentProps, type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { SpoiledPartSheet } from "./SpoiledPartSheet";

interface RecutButtonProps
  extends Omit<ComponentProps<typeof Button>, "onPress"> {
  run: CuttingRun;
  unit: LengthUnit;
}

/** Renders nothing in a recut: a spoiled replacement is recut from the parent run again. */
export function RecutButton({
  run,
  unit,
  ...buttonProps
}: RecutButtonProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (run.recut) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon={ArrowsClockwiseIcon}
        {...buttonProps}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SpoiledPartSheet
          run={run}
          unit={unit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
