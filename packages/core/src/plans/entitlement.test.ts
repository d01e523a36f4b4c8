import { describe, expect, it } from "vitest";
import {
  createEntitlement,
  createPurchase,
  getTimeAfterIssue,
} from "../test/planFactories";
import { getPlanStatus } from "./entitlement";

const PASS = createPurchase("pass_7_day", 0, 7);
const SUBSCRIPTION = createPurchase("pro_monthly", 0, 30);

const getStatusOnDay = (purchases, day) =>
  getPlanStatus(createEntitlement(purchases), getTimeAfterIssue(day));

describe("buildEntitlement", () => {
  it("takes the highest active tier", () => {
    expect(
      createEntitlement([createPurchase("pro_api_monthly", 0, 1), SUBSCRIPTION])
        .plan,
    ).toBe("pro_api");
  });

  it("keeps a subscriber on Pro after a pass has ended", () => {
    expect(
      createEntitlement([createPurchase("pass_7_day", -8, -1), SUBSCRIPTION])
        .plan,
    ).toBe("pro");
  });

  it("reports when the last pass ended", () => {
    const pass = createPurchase("pass_7_day", -8, -1);

    expect(createEntitlement([pass])).toMatchObject({
      plan: "free",
      passExpiresAt: pass.expiresAt,
    });
  });
});

describe("getPlanStatus", () => {
  it("is Free without a cached entitlement", () => {
    expect(getPlanStatus(null, new Date()).plan).toBe("free");
  });

  it.each([
    ["a pass", 6.99, "pro", PASS],
    ["a pass", 7, "free", PASS],
    ["a 30-day subscription", 32.99, "pro", SUBSCRIPTION],
    ["a 30-day subscription", 33, "free", SUBSCRIPTION],
    ["a 30-day grant", 30, "free", { ...SUBSCRIPTION, source: "web" }],
    [
      "a subscription that the server saw expire",
      0,
      "free",
      createPurchase("pro_monthly", -31, -1),
    ],
  ])("reads %s on day %d as %s", (_, day, expectedPlan, purchase) => {
    expect(getStatusOnDay([purchase], day).plan).toBe(expectedPlan);
  });

  it.each([
    [0, 7],
    [2.5, 5],
    [6.99, 1],
  ])("counts the days left of a pass on day %d as %i", (day, expected) => {
    expect(getStatusOnDay([PASS], day).passDaysLeft).toBe(expected);
  });

  it("includes a second pass in the days left", () => {
    expect(
      getStatusOnDay([PASS, createPurchase("pass_7_day", 7, 14)], 0)
        .passDaysLeft,
    ).toBe(14);
  });

  it("adds no days when the clock is set back", () => {
    expect(getStatusOnDay([PASS], -100).passDaysLeft).toBe(7);
  });
});
