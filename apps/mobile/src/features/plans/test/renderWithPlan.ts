import type { Account } from "@sheetwright/core/api/account";
import type { Billing } from "@sheetwright/core/plans/billing";
import { buildEntitlement } from "@sheetwright/core/plans/entitlement";
import type { ProductId } from "@sheetwright/core/plans/products";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  acceptReceipts,
  createBilling,
} from "@sheetwright/core/test/billingFactories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { subDays } from "date-fns/subDays";
import { createProjectStorage } from "@/test/createProjectStorage";
import { renderApp } from "@/test/renderApp";

interface RenderOptions {
  account?: Account;
  billing?: Partial<Billing>;
  projects?: ProjectInputs[];
  runs?: UnsavedRun[];
  isOnline?: boolean;
}

/** Returns an account, as issued at `serverTime`, whose purchase of `productId` ends at `expiryTime`. */
export function createExpiringAccount(
  productId: ProductId,
  expiryTime: Date,
  serverTime = new Date(),
): Account {
  const account = createAccount();
  const period = {
    startsAt: subDays(expiryTime, 7).toISOString(),
    expiresAt: expiryTime.toISOString(),
  };
  return {
    ...account,
    entitlement: buildEntitlement(
      [{ productId, source: "store", ...period }],
      account.entitlement,
      serverTime,
    ),
  };
}

/** Starts the app signed in, on Free by default, with a store and a server that complete every purchase. */
export async function renderWithPlan(
  initialUrl: string,
  {
    account = createAccount(),
    billing,
    projects = [],
    runs,
    isOnline = true,
  }: RenderOptions = {},
) {
  const server = new FakeServer(account);
  server.isReachable = isOnline;
  acceptReceipts(server);
  return renderApp({
    initialUrl,
    account,
    server,
    storage: await createProjectStorage(projects, runs),
    dependencies: { billing: createBilling(billing) },
  });
}
