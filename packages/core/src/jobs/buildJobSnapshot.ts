import type { SetMembership } from "@sheetwright/solver/model/job";
import { mapEdges } from "../bands/mapEdges";
import { createSizeResolver } from "../bands/partSizes";
import { createMembership } from "../grainSets/createMembership";
import { formatPartCode } from "../projects/partCode";
import { PROJECT_BAND_ID } from "../records/part";
import type { RunSnapshot } from "../records/runContent";
import { buildSnapshotPart } from "../runs/buildSnapshot";
import type { JobDocument } from "./jobSchema";

function getBandId(edgeValue: string | boolean | undefined): string | null {
  return edgeValue === true ? PROJECT_BAND_ID : edgeValue || null;
}

/** Returns the membership of each part that is in a set, by part ID. */
function indexMemberships(
  grainSets: JobDocument["grainSets"],
): Map<string, SetMembership> {
  return new Map(
    grainSets.flatMap((set, index) =>
      set.partIds.map((partId) => [
        partId,
        createMembership({ ...set, id: String(index) }, partId),
      ]),
    ),
  );
}

/** Converts a job to the inputs of a run, so that the app's cut sizes, figures and exports apply to it. */
export function buildJobSnapshot({
  grainSets,
  ...job
}: JobDocument): RunSnapshot {
  const memberships = indexMemberships(grainSets);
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
        grainSet: memberships.get(part.id) ?? null,
        bandEdges: mapEdges((edge) => getBandId(part.bandEdges[edge])),
        sortIndex,
      },
      resolveSizes,
    ),
  );
  return { ...job, sheets, bands, parts };
}
