import { describe, expect, it } from "vitest";
import { createProject } from "../test/factories";
import { buildProjectValues } from "./projectDefaults";

describe("buildProjectValues", () => {
  it("takes the rates of the newest project", () => {
    const rates = {
      bandPricePerM: 0.8,
      labourRate: 0.5,
      labourBasis: "cut",
      marginPct: 35,
    };
    const projects = [
      createProject({ createdAt: "2026-01-01T00:00:00.000Z" }),
      createProject({ createdAt: "2026-02-01T00:00:00.000Z", ...rates }),
    ];

    expect(buildProjectValues("Desk", "mm", projects)).toMatchObject(rates);
  });

  it("ignores the sample's rates", () => {
    const sample = createProject({ isSample: true, marginPct: 25 });

    expect(buildProjectValues("Desk", "mm", [sample]).marginPct).toBe(0);
  });
});
