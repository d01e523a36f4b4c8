import { describe, expect, it } from "vitest";
import {
  SAMPLE_KITCHEN,
  SAMPLE_KITCHEN_INPUTS_HASH,
} from "../projects/sampleKitchen";
import { hashInputs } from "../runs/hashInputs";
import { saveRun } from "../runs/saveRun";
import {
  createPart,
  createProject,
  createProjectInputs,
  openRecordStore,
} from "../test/factories";
import { getTimeAfterIssue } from "../test/planFactories";
import { createUnsavedRun } from "../test/runFactories";
import {
  checkCalculation,
  clampCalculationTime,
  listPendingCalculations,
} from "./calculations";

const USED_TRIAL = { kind: "trial", remainingCount: 0 };

const checkOnFree = (inputs, quota) =>
  checkCalculation(
    { ...inputs, inputsHash: hashInputs({ bands: [], ...inputs }) },
    "free",
    quota,
  );

describe("checkCalculation", () => {
  it.each([
    [{ kind: "monthly", remainingCount: 1 }, "allowed"],
    [{ kind: "monthly", remainingCount: 0 }, "quotaExceeded"],
    [{ kind: "unknown", remainingCount: 0 }, "quotaUnknown"],
    [{ kind: "fairUse", isThrottled: true }, "throttled"],
    [USED_TRIAL, "trialUsed"],
  ])("answers the quota %j with %s", (quota, status) => {
    expect(checkOnFree(createProjectInputs(), quota)).toEqual({
      status,
    });
  });

  it("names the features that Free lacks", () => {
    const inputs = createProjectInputs({
      project: createProject({ cutType: "nested" }),
      parts: [createPart({ shapeId: 2 })],
    });

    expect(checkOnFree(inputs, { kind: "monthly", remainingCount: 3 })).toEqual(
      {
        status: "planRequired",
        missingFeatures: ["nested", "shapes"],
      },
    );
  });

  it("allows the unedited sample without quota", () => {
    expect(checkOnFree(SAMPLE_KITCHEN, USED_TRIAL).status).toBe("allowed");
  });

  it("needs quota for an edited sample", () => {
    const inputs = { ...SAMPLE_KITCHEN, parts: SAMPLE_KITCHEN.parts.slice(1) };

    expect(checkOnFree(inputs, USED_TRIAL).status).toBe("trialUsed");
  });
});

describe("listPendingCalculations", () => {
  it.each([
    ["a computed run", 1, {}],
    ["an edited run", 0, { kind: "edited" }],
    [
      "a run of the unedited sample",
      0,
      { inputsHash: SAMPLE_KITCHEN_INPUTS_HASH },
    ],
  ])("counts %s as %i", async (_, expectedCount, overrides) => {
    const store = await openRecordStore();

    await saveRun(store, createUnsavedRun(createProjectInputs(), overrides));

    expect(listPendingCalculations(store.state.getState().outbox)).toHaveLength(
      expectedCount,
    );
  });
});

describe("clampCalculationTime", () => {
  const formatDay = (day) => getTimeAfterIssue(day).toISOString();

  it.each([
    [5, 5],
    [-40, 0],
    [40, 10],
  ])(
    "clamps day %i to day %i between an issue on day 0 and an upload on day 10",
    (deviceDay, expectedDay) => {
      expect(
        clampCalculationTime(
          formatDay(deviceDay),
          formatDay(0),
          getTimeAfterIssue(10),
        ),
      ).toEqual(getTimeAfterIssue(expectedDay));
    },
  );

  it("takes the server's time when no entitlement was cached", () => {
    expect(
      clampCalculationTime(formatDay(5), null, getTimeAfterIssue(10)),
    ).toEqual(getTimeAfterIssue(10));
  });
});
