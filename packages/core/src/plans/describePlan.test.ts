import { describe, expect, it } from "vitest";
import {
  createEntitlement,
  createPurchase,
  getTimeAfterIssue,
} from "../test/planFactories";
import { describeEndedPass, describePlan } from "./describePlan";
import { getQuota } from "./quota";

const PASS = createPurchase("pass_7_day", 0, 7);

function describePlanOnDay(day, entitlement) {
  const deviceTime = getTimeAfterIssue(day);
  const quota = getQuota({
    isGuest: false,
    entitlement,
    pendingCalculations: [],
    deviceTime,
  });
  return describePlan(entitlement, quota, deviceTime);
}

describe("describePlan", () => {
  it.each([
    ["7-day pass · 5 days left", "Ends 22 January. Does not renew.", [PASS]],
    [
      "7-day pass · 12 days left",
      "Ends 29 January. Does not renew.",
      [PASS, createPurchase("pass_7_day", 7, 14)],
    ],
    [
      "Pro yearly",
      "Paid until 15 January 2028",
      [createPurchase("pro_yearly", 0, 365)],
    ],
    [
      "Pro weekly",
      "Connect to confirm the renewal",
      [createPurchase("pro_weekly", -6, 1)],
    ],
    [
      "Pro",
      "Ends 25 January. Does not renew.",
      [{ ...createPurchase("pro_monthly", 0, 10), source: "web" }],
    ],
  ])("reads %s, %s", (title, detail, purchases) => {
    expect(describePlanOnDay(2, createEntitlement(purchases))).toEqual({
      title,
      detail,
    });
  });

  it("asks for a connection when the Free quota is unknown", () => {
    expect(describePlanOnDay(20, createEntitlement()).detail).toBe(
      "Connect to verify your plan",
    );
  });
});

describe("describeEndedPass", () => {
  it.each([
    [6.9, null],
    [7, "Your 7-day pass ended on 22 January"],
    [21, null],
  ])("on day %d returns %s", (day, expectedText) => {
    expect(
      describeEndedPass(createEntitlement([PASS]), getTimeAfterIssue(day)),
    ).toBe(expectedText);
  });

  it("returns null for a subscriber", () => {
    const entitlement = createEntitlement([
      PASS,
      createPurchase("pro_monthly", 0, 30),
    ]);

    expect(describeEndedPass(entitlement, getTimeAfterIssue(8))).toBeNull();
  });
});
