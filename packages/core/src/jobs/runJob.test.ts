import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { sumBy } from "@sheetwright/solver/collections";
import { findStock, listStock } from "@sheetwright/solver/model/stock";
import { describe, expect, it } from "vitest";
import { countInstances } from "../projects/countInstances";
import { jobSchema } from "./jobSchema";
import { runJob } from "./runJob";

const FIXTURE_DIRECTORY = join(import.meta.dirname, "fixtures");

function summarizeResult(job, { layouts, unplacedParts }) {
  return {
    unplacedCount: countInstances(unplacedParts),
    sheetCount: layouts.length,
    cutCount: sumBy(layouts, ({ cuts }) => cuts.length),
    totalCost: sumBy(
      layouts,
      (layout) => findStock(listStock(job), layout).pricePerSheet,
    ),
    firstRemnantId: layouts[0].remnantId,
  };
}

describe("runJob", () => {
  it.each(readdirSync(FIXTURE_DIRECTORY))(
    "gives the expected values of %s",
    (fileName) => {
      const fixture = JSON.parse(
        readFileSync(join(FIXTURE_DIRECTORY, fileName), "utf8"),
      );
      const job = jobSchema.parse(fixture);

      const result = runJob(job, {
        seed: 1,
        timeLimitMs: 20_000,
        iterationLimit: 50_000,
      });

      expect(summarizeResult(job, result)).toMatchObject(fixture.expected);
    },
  );
});
