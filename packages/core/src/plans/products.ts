/** From the lowest tier to the highest. */
export const PLANS = ["free", "pro", "pro_api"] as const;
export type Plan = (typeof PLANS)[number];

export const PRODUCT_IDS = [
  "pro_weekly",
  "pro_monthly",
  "pro_yearly",
  "pro_api_monthly",
  "pass_7_day",
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** The one product that does not renew. */
export const PASS_PRODUCT_ID = "pass_7_day" satisfies ProductId;
export const PASS_DURATION_DAYS = 7;

export const PRODUCT_PLANS: Record<ProductId, Plan> = {
  pro_weekly: "pro",
  pro_monthly: "pro",
  pro_yearly: "pro",
  pro_api_monthly: "pro_api",
  pass_7_day: "pro",
};

export const PLAN_NAMES: Record<Plan, string> = {
  free: "Free",
  pro: "Pro",
  pro_api: "Pro + API",
};

export const PRODUCT_NAMES: Record<ProductId, string> = {
  pro_weekly: "Pro weekly",
  pro_monthly: "Pro monthly",
  pro_yearly: "Pro yearly",
  pro_api_monthly: "Pro + API",
  pass_7_day: "7-day pass",
};

/** Returns a negative number when `a` is a lower tier than `b`, and 0 when they are equal. */
export function comparePlans(a: Plan, b: Plan): number {
  return PLANS.indexOf(a) - PLANS.indexOf(b);
}
