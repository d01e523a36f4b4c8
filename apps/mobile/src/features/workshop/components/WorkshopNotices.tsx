import type { Run } from "@sheetwright/core/records/run";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { RemnantProblemNotice } from "@/features/remnants/components/RemnantProblemNotice";

interface WorkshopNoticesProps {
  run: CuttingRun;
  summary: Run;
  /** The hash of the project's current inputs. */
  inputsHash: string;
}

export function WorkshopNotices({
  run,
  summary,
  inputsHash,
}: WorkshopNoticesProps): ReactElement {
  return (
    <>
      <RemnantProblemNotice run={run} />
      {summary.unplacedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(summary.unplacedCount, "part")} not placed`}
          className="py-1.5"
        />
      )}
      {summary.inputsHash !== inputsHash && (
        <Banner
          tone="warning"
          icon={PencilSimpleIcon}
          title={`Project changed since run ${summary.number}`}
          className="py-1.5"
        />
      )}
    </>
  );
}
