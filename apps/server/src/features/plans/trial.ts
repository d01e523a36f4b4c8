import { getCalcMonth } from "@sheetwright/core/plans/calendar";
import {
  buildEntitlement,
  type Entitlement,
} from "@sheetwright/core/plans/entitlement";
import { and, eq } from "drizzle-orm";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { calculations } from "./tables";

/** Records `runId` as the one trial of the guest session, or throws `trial_used`. */
export async function consumeTrial(
  { database, getCurrentTime }: ServerDependencies,
  guestSessionId: string,
  runId: string,
): Promise<Entitlement> {
  const now = getCurrentTime();
  await database
    .insert(calculations)
    .values({
      runId,
      guestSessionId,
      isTrial: true,
      month: getCalcMonth(now),
      calculatedAt: now,
    })
    .onConflictDoNothing();

  const trialCount = await database.$count(
    calculations,
    and(
      eq(calculations.runId, runId),
      eq(calculations.guestSessionId, guestSessionId),
    ),
  );
  if (trialCount === 0) {
    throw new ApiError(
      "trial_used",
      "You’ve used your free try. Sign in to keep calculating.",
    );
  }

  const usage = {
    monthlyCalcCount: 0,
    dailyCalcCount: 0,
    countedRunIds: [runId],
    anonymousTrialUsed: true,
  };
  return buildEntitlement([], usage, now);
}
