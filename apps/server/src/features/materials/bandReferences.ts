import type { SyncOperation } from "@sheetwright/core/records/operation";
import {
  PROJECT_BAND_ID,
  partValuesSchema,
} from "@sheetwright/core/records/part";
import type { RecordKey } from "../sync/storedRecord";

/** Returns the library bands that `operation` assigns to a part. The part's schema rejects malformed `bandEdges`. */
export function listBandKeys({ changedValues }: SyncOperation): RecordKey[] {
  if (!changedValues.bandEdges) return [];

  const { data: bandEdges } = partValuesSchema.shape.bandEdges.safeParse(
    changedValues.bandEdges,
  );
  if (!bandEdges) return [];
  return Object.values(bandEdges).flatMap((id) =>
    id === null || id === PROJECT_BAND_ID ? [] : { entityType: "band", id },
  );
}
