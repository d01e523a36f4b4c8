import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { OperationResult } from "@sheetwright/core/api/sync";
import { and, eq, sql } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { createJsonRowCodec } from "../../database/jsonRows";
import { operationResults } from "./tables";

const codec = createJsonRowCodec(operationResults);

export function buildResult(
  operationId: string,
  error: ErrorDetails | null,
): OperationResult {
  return error
    ? { operationId, status: "rejected", error }
    : { operationId, status: "applied" };
}

/** Resolves to the recorded results among `operationIds`, by operation ID. */
export async function readResults(
  transaction: Transaction,
  workspaceId: string,
  operationIds: string[],
): Promise<Map<string, OperationResult>> {
  const rows = await transaction
    .select()
    .from(operationResults)
    .where(
      and(
        eq(operationResults.workspaceId, workspaceId),
        sql`${operationResults.operationId} = any(${sql.param(operationIds)})`,
      ),
    );
  return new Map(
    rows.map(({ operationId, error }) => [
      operationId,
      buildResult(operationId, error),
    ]),
  );
}

export async function writeResults(
  transaction: Transaction,
  workspaceId: string,
  results: OperationResult[],
): Promise<void> {
  const rows = results.map((result) => ({ ...result, workspaceId }));
  await transaction.execute(codec.buildUpsert(rows));
}
