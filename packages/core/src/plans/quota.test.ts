import { describe, expect, it } from "vitest";
import {
  createEntitlement,
  createPurchase,
  getTimeAfterIssue,
} from "../test/planFactories";
import { getQuota } from "./quota";

const NEXT_MONTH_DAY = 20;
const PRO = [createPurchase("pro_yearly", 0, 365)];

function getQuotaOnDay(
  day,
  { entitlement = createEntitlement(), pendingDays = [], isGuest = false } = {},
) {
  const pendingCalculations = pendingDays.map((pendingDay, index) => ({
    runId: `run-${index}`,
    calculatedAt: getTimeAfterIssue(pendingDay),
  }));
  return getQuota({
    isGuest,
    entitlement,
    pendingCalculations,
    deviceTime: getTimeAfterIssue(day),
  });
}

describe("a guest's quota", () => {
  it.each([
    [[], 1],
    [[0], 0],
  ])("after calculations on days %j is %i", (pendingDays, remainingCount) => {
    expect(
      getQuotaOnDay(0, { isGuest: true, entitlement: null, pendingDays }),
    ).toEqual({ kind: "trial", remainingCount });
  });
});

describe("the Free quota", () => {
  it("is the server's figure less the pending calculations", () => {
    const entitlement = createEntitlement([], { monthlyCalcCount: 1 });

    expect(
      getQuotaOnDay(1, { entitlement, pendingDays: [1] }).remainingCount,
    ).toBe(1);
  });

  it("does not count a pending run that the server has counted", () => {
    const entitlement = createEntitlement([], {
      monthlyCalcCount: 1,
      countedRunIds: ["run-0"],
    });

    expect(
      getQuotaOnDay(0, { entitlement, pendingDays: [0] }).remainingCount,
    ).toBe(2);
  });

  it("is never negative", () => {
    const entitlement = createEntitlement([], { monthlyCalcCount: 5 });

    expect(getQuotaOnDay(0, { entitlement }).remainingCount).toBe(0);
  });

  it("resets at the start of the next UTC month", () => {
    expect(getQuotaOnDay(0).resetsAt).toEqual(new Date("2027-02-01T00:00:00Z"));
  });
});

describe.each([
  ["no cached entitlement", 0, null],
  ["a Free entitlement of another month", NEXT_MONTH_DAY, createEntitlement()],
  ["a clock more than a day behind", -1.5, createEntitlement(PRO)],
])("the quota with %s", (_, day, entitlement) => {
  it("allows one calculation", () => {
    expect(getQuotaOnDay(day, { entitlement })).toEqual({
      kind: "unknown",
      remainingCount: 1,
    });
  });

  it("allows no second calculation", () => {
    expect(getQuotaOnDay(day, { entitlement, pendingDays: [day] })).toEqual({
      kind: "unknown",
      remainingCount: 0,
    });
  });
});

it("gives a clock that stays behind no second allowance above the Free limit", () => {
  const entitlement = createEntitlement([], { monthlyCalcCount: 4 });

  expect(getQuotaOnDay(-2, { entitlement })).toMatchObject({
    kind: "monthly",
    remainingCount: 0,
  });
});

it("keeps the one allowance after a calculation under a known quota", () => {
  expect(
    getQuotaOnDay(NEXT_MONTH_DAY, { pendingDays: [1] }).remainingCount,
  ).toBe(1);
});

describe("fair use", () => {
  it("applies offline in another month", () => {
    expect(
      getQuotaOnDay(NEXT_MONTH_DAY, { entitlement: createEntitlement(PRO) })
        .kind,
    ).toBe("fairUse");
  });

  it.each([
    ["499 calculations today", false, 0, []],
    ["500 calculations today", true, 0, [0]],
    ["500 calculations yesterday", false, 1, [0]],
  ])("after %s has isThrottled %s", (_, expected, day, pendingDays) => {
    const entitlement = createEntitlement(PRO, { dailyCalcCount: 499 });

    expect(getQuotaOnDay(day, { entitlement, pendingDays }).isThrottled).toBe(
      expected,
    );
  });
});
