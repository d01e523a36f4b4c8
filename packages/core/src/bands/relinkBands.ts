import type { ProjectInputs } from "../projects/projectInputs";
import type { Band } from "../records/band";
import type { Part } from "../records/part";
import { mapEdges } from "./mapEdges";
import { listUsedBands } from "./usedBands";

/** Returns `band` itself or an equal band. Either has the same thickness, so that cut sizes stay the same. */
function findLibraryBand(
  library: readonly Band[],
  band: Band,
): Band | undefined {
  const candidates = library.filter(
    ({ thicknessMm }) => thicknessMm === band.thicknessMm,
  );
  return (
    candidates.find(({ id }) => id === band.id) ??
    candidates.find(
      ({ name, overhangMm, pricePerM }) =>
        name === band.name &&
        overhangMm === band.overhangMm &&
        pricePerM === band.pricePerM,
    )
  );
}

/** Points the parts of a project from any workspace at bands of `library`. Returns the bands that `library` lacks. */
export function relinkBands(
  { parts, bands }: ProjectInputs,
  library: readonly Band[],
  createId: () => string,
): { parts: Part[]; newBands: Band[] } {
  const newBands: Band[] = [];
  const libraryIds = new Map<string | null, string>();
  for (const band of listUsedBands(bands, parts)) {
    const match = findLibraryBand(library, band);
    const libraryBand = match ?? { ...band, id: createId() };
    if (!match) newBands.push(libraryBand);
    libraryIds.set(band.id, libraryBand.id);
  }

  return {
    newBands,
    parts: parts.map((part) => ({
      ...part,
      bandEdges: mapEdges(
        (edge) => libraryIds.get(part.bandEdges[edge]) ?? part.bandEdges[edge],
      ),
    })),
  };
}
