import { describeRemnantLocation } from "@sheetwright/core/remnants/describeRemnantLocation";
import { listClaimableRemnants } from "@sheetwright/core/remnants/runRemnants";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { buildStartChanges } from "@sheetwright/core/workshop/workshopChanges";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import {
  getDrawingScale,
  RemnantDrawing,
} from "@/features/remnants/components/RemnantDrawing";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { closeWorkshop } from "../closeWorkshop";

/** Asks before a draft takes remnants out of the library. */
export function StartCuttingDialog({
  run,
  unit,
}: {
  run: CuttingRun;
  unit: LengthUnit;
}): ReactElement | null {
  const store = useRecordStore();
  const isFocused = useIsFocused();
  if (run.progress || !isFocused) return null;

  const remnants = listClaimableRemnants(run).map(({ remnant }) => remnant);
  return (
    <Dialog
      visible={remnants.length > 0}
      onClose={() => closeWorkshop(run)}
      title="Start cutting?"
      message={`This marks ${formatCount(remnants.length, "remnant")} as used. Other jobs then leave ${remnants.length === 1 ? "it" : "them"} out.`}
    >
      <ListSection className="mb-2">
        {remnants.map((remnant) => (
          <ListRow
            key={remnant.id}
            leading={
              <RemnantDrawing
                piece={remnant}
                scale={getDrawingScale(remnants)}
              />
            }
            title={formatSize(remnant.lengthMm, remnant.widthMm, unit)}
            subtitle={describeRemnantLocation(remnant)}
            className="px-3"
          />
        ))}
      </ListSection>
      <Button
        label="Start cutting"
        onPress={() =>
          runUserAction(() => store.commitChanges(buildStartChanges(run)))
        }
      />
      <Button
        label="Not now"
        variant="secondary"
        onPress={() => closeWorkshop(run)}
      />
    </Dialog>
  );
}
