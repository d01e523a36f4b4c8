import { mapEdges } from "../bands/mapEdges";
import { createSizeResolver } from "../bands/partSizes";
import { formatPartCode } from "../projects/partCode";
import { PROJECT_BAND_ID } from "../records/part";
import type { RunSnapshot } from "../records/runContent";
import { buildSnapshotPart } from "../runs/buildSnapshot";
import type { JobDocument } from "./jobSchema";

function getBandId(edgeValue: string | boolean | undefined): string | null {
  return edgeValue === true ? PROJECT_BAND_ID : edgeValue || null;
}

/** Converts `job` to the inputs of a run, so that the app's cut sizes, figures and exports apply to it. */
export function buildJobSnapshot(job: JobDocument): RunSnapshot {
  const sheets = job.sheets.map((sheet, sortIndex) => ({
    ...sheet,
    sortIndex,
  }));
  const bands = job.bands.map((band) => ({
    ...band,
    name: band.name ?? band.id,
  }));
  const resolveSizes = createSizeResolver({ sheets, bands });
  const parts = job.parts.map((part, sortIndex) =>
    buildSnapshotPart(
      {
        ...part,
        code: formatPartCode(sortIndex),
        name: part.name ?? part.id,
        bandEdges: mapEdges((edge) => getBandId(part.bandEdges[edge])),
        sortIndex,
      },
      resolveSizes,
    ),
  );
  return { ...job, sheets, bands, parts };
}
