import { describe, expect, it } from "vitest";
import { checkProject } from "../checks/checkProject";
import { NO_BAND_EDGES, PROJECT_BAND_ID } from "../records/part";
import { hashInputs } from "../runs/hashInputs";
import { resolveLayouts } from "../runs/resolveLayouts";
import { getShapeByName } from "../shapes/test/factories";
import { createBandedInputs } from "../test/bandFactories";
import { createBand, createPart, createSheet } from "../test/factories";
import { createRunContent } from "../test/runFactories";
import { buildCutOutline } from "./cutOutline";
import { getCutSize } from "./cutSize";
import { mapEdges } from "./mapEdges";
import { createSizeResolver } from "./partSizes";

function resolveSizes(spec) {
  const inputs = createBandedInputs(spec);
  return createSizeResolver(inputs)(inputs.parts[0]);
}

describe("getCutSize", () => {
  it.each([
    ["bands on both ends", { left: 2, right: 2 }, 0, [593, 400]],
    ["a band on one long edge", { top: 0.4 }, 0, [597, 399.6]],
    ["an allowance", {}, 1.5, [600, 403]],
    ["bands and an allowance", { left: 2, right: 2 }, 0.5, [594, 401]],
  ])(
    "applies %s",
    (_description, thicknessesMm, allowanceMm, [lengthMm, widthMm]) => {
      const bandThicknessesMm = mapEdges((edge) => thicknessesMm[edge] ?? 0);

      expect(
        getCutSize(
          { lengthMm: 597, widthMm: 400 },
          { allowanceMm, bandThicknessesMm },
        ),
      ).toEqual({ lengthMm, widthMm });
    },
  );
});

describe("createSizeResolver", () => {
  it("deducts nothing for the project's band", () => {
    expect(
      resolveSizes({ part: { bandEdges: mapEdges(() => PROJECT_BAND_ID) } })
        .cutSize.lengthMm,
    ).toBe(597);
  });

  it("still deducts a deleted band", () => {
    expect(
      resolveSizes({ band: { deletedAt: new Date().toISOString() } }).cutSize
        .lengthMm,
    ).toBe(593);
  });

  it("derives the finished size from an entered cut size", () => {
    expect(
      resolveSizes({ part: { isCutSize: true, lengthMm: 593 } }),
    ).toMatchObject({
      cutSize: { lengthMm: 593 },
      finishedSize: { lengthMm: 597 },
    });
  });
});

describe("the allowance", () => {
  it("is the largest among the sheets of the part's material", () => {
    const sheets = [
      createSheet({ allowanceMm: 2 }),
      createSheet({ allowanceMm: 1 }),
      createSheet({ material: "Glass", allowanceMm: 5 }),
    ];

    const part = createPart({
      material: "Birch",
      thicknessMm: null,
      lengthMm: 600,
    });

    const { cutSize } = createSizeResolver({ sheets, bands: [] })(part);

    expect(cutSize.lengthMm).toBe(604);
  });
});

describe("checkProject", () => {
  it.each([
    [
      "a part that fits only after its bands are deducted",
      { part: { lengthMm: 2424 } },
      undefined,
    ],
    [
      "a part that its allowance makes too long",
      {
        part: { lengthMm: 2420, bandEdges: NO_BAND_EDGES },
        sheet: { allowanceMm: 1 },
      },
      "doesNotFit",
    ],
    [
      "a part that is no wider than its bands",
      { part: { widthMm: 4 } },
      "invalidCutSize",
    ],
    [
      "a band that is not on the device",
      { part: { bandEdges: { ...NO_BAND_EDGES, top: createBand().id } } },
      "missingBand",
    ],
  ])("finds the blocker of %s", (_description, spec, expectedKind) => {
    expect(checkProject(createBandedInputs(spec)).blocker?.kind).toBe(
      expectedKind,
    );
  });
});

describe("a run", () => {
  it("places parts at their cut size", () => {
    const [layout] = resolveLayouts(
      createRunContent(
        createBandedInputs({ part: { rotationAllowed: false } }),
      ),
    );

    expect(layout.placedParts[0].bounds).toMatchObject({ w: 593, h: 396 });
  });

  it("cuts a banded circle with a smaller radius", () => {
    const shapeId = getShapeByName("Circle").id;
    const { snapshot } = createRunContent(
      createBandedInputs({ part: { shapeId, lengthMm: 400 } }),
    );

    expect(buildCutOutline(snapshot.parts[0]).segments[0]).toMatchObject({
      radiusX: 198,
      radiusY: 198,
    });
  });
});

describe("hashInputs", () => {
  const inputs = createBandedInputs();

  it.each([
    { band: { thicknessMm: 1 } },
    { band: { pricePerM: 9 } },
    { band: { overhangMm: 10 } },
    { sheet: { allowanceMm: 1 } },
    { part: { isCutSize: true } },
  ])("changes with %j", (spec) => {
    expect(hashInputs(createBandedInputs(spec))).not.toBe(hashInputs(inputs));
  });

  it("ignores the ID of a band", () => {
    expect(hashInputs(createBandedInputs())).toBe(hashInputs(inputs));
  });

  it("ignores a band that no part uses", () => {
    expect(
      hashInputs({ ...inputs, bands: [...inputs.bands, createBand()] }),
    ).toBe(hashInputs(inputs));
  });
});
