import { getCalcMonth, getUtcDayStart } from "@sheetwright/core/plans/calendar";
import {
  buildEntitlement,
  type Entitlement,
  type Usage,
} from "@sheetwright/core/plans/entitlement";
import { FREE_MONTHLY_CALCULATION_LIMIT } from "@sheetwright/core/plans/quota";
import { and, eq, gte, not, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../../database/database";
import { listPurchases } from "../billing/listPurchases";
import { calculations } from "./tables";

/** The month's runs and the trial: the list is complete for as long as Free has quota left. */
const MAX_COUNTED_RUN_IDS = FREE_MONTHLY_CALCULATION_LIMIT + 1;

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

async function getUsage(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<Usage> {
  const { runId, isTrial, month, calculatedAt } = calculations;
  const isInMonth = and(not(isTrial), eq(month, getCalcMonth(now)));
  const isToday = and(isInMonth, gte(calculatedAt, getUtcDayStart(now)));
  const runIds = sql`array_agg(${runId} order by ${calculatedAt} desc)`;
  const [usage] = await executor
    .select({
      monthlyCalcCount: countWhere(isInMonth),
      dailyCalcCount: countWhere(isToday),
      countedRunIds: sql<
        string[]
      >`coalesce((${runIds})[:${MAX_COUNTED_RUN_IDS}], '{}')`,
      anonymousTrialUsed: sql<boolean>`coalesce(bool_or(${isTrial}), false)`,
    })
    .from(calculations)
    .where(and(eq(calculations.userId, userId), or(isInMonth, isTrial)));
  return usage;
}

export async function getEntitlement(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const purchases = await listPurchases(executor, userId);
  return buildEntitlement(
    purchases,
    await getUsage(executor, userId, now),
    now,
  );
}
