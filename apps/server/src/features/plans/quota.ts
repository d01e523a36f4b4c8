import { checkQuota } from "@sheetwright/core/plans/calculations";
import { getCalcMonth } from "@sheetwright/core/plans/calendar";
import type { Entitlement } from "@sheetwright/core/plans/entitlement";
import {
  FAIR_USE_DAILY_LIMIT,
  FAIR_USE_WAIT_SECONDS,
  FREE_MONTHLY_CALCULATION_LIMIT,
  getQuota,
} from "@sheetwright/core/plans/quota";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { desc, eq, isNull } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { lockUser } from "../accounts/lockUser";
import { getEntitlement } from "./entitlements";
import { calculations } from "./tables";

interface Calculation {
  runId: string;
  userId: string;
  calculatedAt: Date;
}

/** Counts a run at most once. A guest's trial passes to the user and stays outside the monthly quota. */
export async function recordCalculation(
  transaction: Transaction,
  calculation: Calculation,
): Promise<void> {
  await transaction
    .insert(calculations)
    .values({ ...calculation, month: getCalcMonth(calculation.calculatedAt) })
    .onConflictDoUpdate({
      target: calculations.runId,
      set: { userId: calculation.userId },
      setWhere: isNull(calculations.userId),
    });
}

async function requireFairUseWait(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const [latest] = await transaction
    .select()
    .from(calculations)
    .where(eq(calculations.userId, userId))
    .orderBy(desc(calculations.calculatedAt))
    .limit(1);
  const retryAfterSeconds =
    FAIR_USE_WAIT_SECONDS - differenceInSeconds(now, latest.calculatedAt);
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      "fair_use",
      `You’ve run ${FAIR_USE_DAILY_LIMIT} calculations today, so each further one waits ${FAIR_USE_WAIT_SECONDS} seconds.`,
      { retryAfterSeconds },
    );
  }
}

export async function requireQuota(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const entitlement = await getEntitlement(transaction, userId, now);
  const { status } = checkQuota(
    getQuota({
      isGuest: false,
      entitlement,
      pendingCalculations: [],
      deviceTime: now,
    }),
  );
  if (status === "throttled")
    await requireFairUseWait(transaction, userId, now);
  if (status === "quotaExceeded") {
    throw new ApiError(
      "quota_exceeded",
      `You’ve used this month’s ${FREE_MONTHLY_CALCULATION_LIMIT} free calculations. Pro has no monthly limit.`,
    );
  }
}

/** Charges `runId` to the user's quota unless it is already counted. */
export function consumeQuota(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  runId: string,
): Promise<Entitlement> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const now = getCurrentTime();
    const [calculation] = await transaction
      .select()
      .from(calculations)
      .where(eq(calculations.runId, runId));
    if (!calculation) await requireQuota(transaction, userId, now);
    if (calculation?.userId && calculation.userId !== userId) {
      throw new ApiError("not_found", "This run belongs to another account.", {
        field: "runId",
      });
    }

    await recordCalculation(transaction, { runId, userId, calculatedAt: now });
    return getEntitlement(transaction, userId, now);
  });
}
