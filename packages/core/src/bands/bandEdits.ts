import type { Edge } from "@sheetwright/solver/model/job";
import { uniq } from "es-toolkit/array/uniq";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Band } from "../records/band";
import { type BandEdges, PROJECT_BAND_ID } from "../records/part";
import { isLiveRecord } from "../records/recordMetadata";
import { compareNames } from "../text/compareNames";
import { mapEdges } from "./mapEdges";

/* `edgesByPart` holds the `bandEdges` of each part that is being edited. */

export function listBandIds(edgesByPart: readonly BandEdges[]): string[] {
  return uniq(edgesByPart.flatMap((edges) => Object.values(edges))).filter(
    (bandId) => bandId !== null,
  );
}

/** Puts `bandId` on every banded edge or, when no part has one, on every edge. */
export function replaceBands(
  edgesByPart: readonly BandEdges[],
  bandId: string | null,
): BandEdges[] {
  const hasBands = listBandIds(edgesByPart).length > 0;
  return edgesByPart.map((edges) =>
    mapEdges((edge) => (hasBands && edges[edge] === null ? null : bandId)),
  );
}

export function setEdgeBand(
  edgesByPart: readonly BandEdges[],
  edge: Edge,
  bandId: string | null,
): BandEdges[] {
  return edgesByPart.map((edges) => ({ ...edges, [edge]: bandId }));
}

/** Returns the band of the last banded part, unless it is deleted. It is the default for a newly banded edge. */
export function findRecentBandId({ parts, bands }: ProjectInputs): string {
  const deletedIds = bands
    .filter((band) => !isLiveRecord(band))
    .map(({ id }) => id);
  const recentIds = listBandIds(parts.map((part) => part.bandEdges).reverse());
  return recentIds.find((id) => !deletedIds.includes(id)) ?? PROJECT_BAND_ID;
}

/** Returns the live bands, and `selectedId` even when it is deleted, by name and then thickness. */
export function listSelectableBands(
  bands: readonly Band[],
  selectedId?: string | null,
): Band[] {
  return bands
    .filter((band) => isLiveRecord(band) || band.id === selectedId)
    .sort(
      (a, b) => compareNames(a.name, b.name) || a.thicknessMm - b.thicknessMm,
    );
}
