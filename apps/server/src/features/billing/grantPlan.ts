import { randomUUID } from "node:crypto";
import type { Plan, ProductId } from "@sheetwright/core/plans/products";
import { addDays } from "date-fns/addDays";
import { eq } from "drizzle-orm";
import type { Executor } from "../../database/database";
import { users } from "../accounts/tables";
import { purchases, WEB_STORE } from "./tables";

interface Grant {
  email: string;
  plan: Exclude<Plan, "free">;
  dayCount: number;
}

const GRANT_PRODUCT_IDS: Record<Grant["plan"], ProductId> = {
  pro: "pro_monthly",
  pro_api: "pro_api_monthly",
};

/** Gives the account of `email` a plan that starts `now` and does not renew. Resolves to its expiry. */
export async function grantPlan(
  executor: Executor,
  { email, plan, dayCount }: Grant,
  now: Date,
): Promise<Date> {
  const [user] = await executor
    .select()
    .from(users)
    .where(eq(users.email, email));
  if (!user) throw new Error(`No account has the email ${email}`);

  const transactionId = randomUUID();
  const expiresAt = addDays(now, dayCount);
  await executor.insert(purchases).values({
    store: WEB_STORE,
    transactionId,
    originalTransactionId: transactionId,
    userId: user.id,
    productId: GRANT_PRODUCT_IDS[plan],
    startsAt: now,
    expiresAt,
  });
  return expiresAt;
}
