import { hasFeature } from "@sheetwright/core/plans/features";
import type { Executor, Transaction } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { getEntitlement } from "../plans/entitlements";
import { lockWorkspace, requireMember } from "../workspaces/access";
import type { MemberKey } from "../workspaces/memberOwnership";

export async function requireApiPlan(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const { plan } = await getEntitlement(executor, userId, now);
  if (!hasFeature(plan, "api")) {
    throw new ApiError("plan_required", "This needs an active Pro + API plan.");
  }
}

/** Locks the workspace, then checks that `owner` is a member with the API plan. */
export async function lockApiAccess(
  transaction: Transaction,
  owner: MemberKey,
  now: Date,
): Promise<void> {
  await lockWorkspace(transaction, owner.workspaceId);
  await requireMember(transaction, owner);
  await requireApiPlan(transaction, owner.userId, now);
}
