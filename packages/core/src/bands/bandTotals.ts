import type { RunContent, SnapshotBand } from "../records/runContent";
import type { PartCount } from "../runs/partCounts";
import { getBandedEdges, getEdgeLengthsMm } from "../shapes/edgeLengths";
import { getFinishedGeometry } from "./cutOutline";
import { createProjectBand } from "./usedBands";

export interface BandTotal {
  band: SnapshotBand;
  /** The sum of the finished lengths of the banded edges. */
  netLengthMm: number;
  /** `netLengthMm` plus the band's overhang for each edge. */
  orderLengthMm: number;
}

/** Returns one total for each band that `partCounts` use, the project's band first. */
export function listBandTotals(
  { bands, bandPricePerM }: RunContent["snapshot"],
  partCounts: readonly PartCount[],
): BandTotal[] {
  const totalsByBandId = new Map<string | null, BandTotal>(
    [createProjectBand(bandPricePerM), ...bands].map((band) => [
      band.id,
      { band, netLengthMm: 0, orderLengthMm: 0 },
    ]),
  );
  for (const { part, count } of partCounts) {
    const bandedEdges = getBandedEdges(part.bandEdges);
    if (bandedEdges.length === 0) continue;

    const lengthsMm = getEdgeLengthsMm(getFinishedGeometry(part));
    for (const edge of bandedEdges) {
      const total = totalsByBandId.get(part.bandEdges[edge]);
      if (!total || lengthsMm[edge] === 0) continue;
      total.netLengthMm += count * lengthsMm[edge];
      total.orderLengthMm += count * (lengthsMm[edge] + total.band.overhangMm);
    }
  }
  return [...totalsByBandId.values()].filter(
    ({ netLengthMm }) => netLengthMm > 0,
  );
}
