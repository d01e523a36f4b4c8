import { mapEdges } from "../bands/mapEdges";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Band } from "../records/band";
import type { Part } from "../records/part";
import type { StockSheet } from "../records/stockSheet";
import {
  createBand,
  createPart,
  createProjectInputs,
  createSheet,
} from "./factories";

interface BandedSpec {
  band?: Partial<Band>;
  part?: Partial<Part>;
  sheet?: Partial<StockSheet>;
}

/** Returns a project with two 597 × 400 doors that have a 2 mm library band on every edge. */
export function createBandedInputs(spec: BandedSpec = {}): ProjectInputs {
  const band = createBand(spec.band);
  return createProjectInputs({
    bands: [band],
    sheets: [createSheet(spec.sheet)],
    parts: [
      createPart({
        name: "Door",
        lengthMm: 597,
        qty: 2,
        bandEdges: mapEdges(() => band.id),
        ...spec.part,
      }),
    ],
  });
}
