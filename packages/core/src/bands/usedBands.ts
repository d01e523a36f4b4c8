import { type BandEdges, PROJECT_BAND_ID } from "../records/part";
import type { SnapshotBand } from "../records/runContent";

/** Returns the band of edges that name no product. It changes no size. */
export function createProjectBand(pricePerM: number | null): SnapshotBand {
  return {
    id: PROJECT_BAND_ID,
    name: "Edge band",
    thicknessMm: 0,
    overhangMm: 0,
    pricePerM,
  };
}

export function createBandLookup<T extends { id: string }>(
  bands: readonly T[],
): (bandId: string | null) => T | undefined {
  const bandsById = new Map<string | null, T>(
    bands.map((band) => [band.id, band]),
  );
  return (bandId) => bandsById.get(bandId);
}

/** Returns those of `bands` that an edge of `parts` references. */
export function listUsedBands<T extends { id: string }>(
  bands: readonly T[],
  parts: readonly { bandEdges: BandEdges }[],
): T[] {
  const usedIds = new Set(
    parts.flatMap((part) => Object.values(part.bandEdges)),
  );
  return bands.filter(({ id }) => usedIds.has(id));
}
