import { describe, expect, it } from "vitest";
import { computeRunFigures } from "../runs/runFigures";
import { createBandedInputs } from "../test/bandFactories";
import { createRunContent } from "../test/runFactories";
import { buildSharedContent } from "./sharedRun";

const SENTINEL_PRICE = 98765.43;

describe("buildSharedContent", () => {
  const content = createRunContent(
    createBandedInputs({
      sheet: { pricePerSheet: SENTINEL_PRICE },
      band: { pricePerM: SENTINEL_PRICE },
    }),
    { bandPricePerM: SENTINEL_PRICE },
  );

  it("drops every price", () => {
    expect(JSON.stringify(buildSharedContent(content))).not.toContain(
      String(SENTINEL_PRICE),
    );
  });

  it.each(["yieldPct", "wasteAreaMm2", "bandLengthMm", "sheetsUsed"])(
    "keeps the figure %s",
    (name) => {
      expect(computeRunFigures(buildSharedContent(content))[name]).toBe(
        computeRunFigures(content)[name],
      );
    },
  );
});
