import type { Plan } from "@sheetwright/core/plans/products";

export interface TestLogin {
  email: string;
  displayName: string;
  plan: Plan;
}

export const TEST_LOGINS = {
  free: {
    email: "free@sheetwright.example",
    displayName: "Freya Holt",
    plan: "free",
  },
  pro: {
    email: "pro@sheetwright.example",
    displayName: "Priya Nair",
    plan: "pro",
  },
  proApi: {
    email: "api@sheetwright.example",
    displayName: "Anton Weiss",
    plan: "pro_api",
  },
  teamAdmin: {
    email: "maya@oakline.example",
    displayName: "Maya Lindqvist",
    plan: "pro",
  },
  teamMember: {
    email: "tom@oakline.example",
    displayName: "Tom Okafor",
    plan: "free",
  },
} satisfies Record<string, TestLogin>;

/** Belongs to `TEST_LOGINS.proApi`. */
export const TEST_API_KEY = "sw_development_key";
