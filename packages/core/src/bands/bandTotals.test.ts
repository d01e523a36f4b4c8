import { describe, expect, it } from "vitest";
import { PROJECT_BAND_ID } from "../records/part";
import { computeRunFigures } from "../runs/runFigures";
import { createBandedInputs } from "../test/bandFactories";
import { createBand, createPart } from "../test/factories";
import { createRunContent } from "../test/runFactories";

function listBandLines(inputs = createBandedInputs()) {
  return computeRunFigures(createRunContent(inputs)).bandLines;
}

describe("a run's band lines", () => {
  it("measure the net length along the finished edges", () => {
    expect(listBandLines()[0].netLengthMm).toBe(2 * 2 * (597 + 400));
  });

  it("add the overhang of each edge to the length to order", () => {
    const [{ netLengthMm, orderLengthMm }] = listBandLines();

    expect(orderLengthMm - netLengthMm).toBe(8 * 50);
  });

  it("price the length to order as it is shown, 4.39 m", () => {
    expect(listBandLines()[0].cost).toBe(6.59);
  });

  it("total each band separately", () => {
    const bands = [createBand({ name: "Oak" }), createBand({ name: "White" })];
    const bandEdges = {
      top: bands[0].id,
      bottom: bands[0].id,
      left: bands[1].id,
      right: PROJECT_BAND_ID,
    };

    const lines = listBandLines({
      bands,
      parts: [createPart({ bandEdges, qty: 1 })],
    });

    expect(
      lines.map(({ band, netLengthMm }) => [band.name, netLengthMm]),
    ).toEqual([
      ["Edge band", 400],
      ["Oak", 1200],
      ["White", 400],
    ]);
  });
});
