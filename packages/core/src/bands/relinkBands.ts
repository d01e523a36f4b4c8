import type { ProjectInputs } from "../projects/projectInputs";
import type { Band } from "../records/band";
import type { Part } from "../records/part";
import { mapEdges } from "./mapEdges";
import { listUsedBands } from "./usedBands";

/**
 * Points the parts of a project from any workspace at bands of `library` with the same name
 * and thickness, so that their cut sizes stay the same. Returns the bands that `library` lacks.
 */
export function relinkBands(
  { parts, bands }: ProjectInputs,
  library: readonly Band[],
  createId: () => string,
): { parts: Part[]; newBands: Band[] } {
  const newBands: Band[] = [];
  const libraryIds = new Map<string | null, string>();
  for (const band of listUsedBands(bands, parts)) {
    const match = library.find(
      ({ name, thicknessMm }) =>
        name === band.name && thicknessMm === band.thicknessMm,
    );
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
