import { expect, it } from "vitest";
import { mapEdges } from "../../bands/mapEdges";
import { PROJECT_BAND_ID } from "../../records/part";
import { buildSnapshot } from "../../runs/buildSnapshot";
import { createPart, createProjectInputs } from "../../test/factories";
import { createPartTable } from "./partTables";

const TRIANGLE_SHAPE_ID = 11;

it("lists no band for the edge that a triangle lacks", () => {
  const triangle = createPart({
    shapeId: TRIANGLE_SHAPE_ID,
    bandEdges: mapEdges(() => PROJECT_BAND_ID),
  });
  const [part] = buildSnapshot(
    createProjectInputs({ parts: [triangle] }),
    "USD",
  ).parts;

  const { rows } = createPartTable("Parts", [{ part, count: 1 }], "mm");

  expect(rows[0]).toContain("1L 2W");
});
