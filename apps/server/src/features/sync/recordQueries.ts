import type { EntityType } from "@sheetwright/core/records/entities";
import { type Placeholder, type SQL, sql } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { allocateRevisions } from "../workspaces/access";
import { ENTITY_DEFINITIONS, ENTITY_TYPES } from "./entityDefinitions";
import type { RecordKey, StoredRecord } from "./storedRecord";

/** A result row of `selectRecords`. */
export type JsonRecordRow = {
  entityType: EntityType;
  json: Record<string, unknown>;
};

/** Returns a query that has the same columns for every entity type, so that `combineQueries` can combine them. */
export function selectRecords(
  entityType: EntityType,
  workspaceId: string | Placeholder,
  condition: SQL,
): SQL {
  const { table } = ENTITY_DEFINITIONS[entityType];
  return sql`select revision, ${entityType}::text as "entityType", to_json(${table}) as json from ${table} where workspace_id = ${workspaceId} and ${condition}`;
}

export function combineQueries(queries: SQL[]): SQL {
  return sql.join(
    queries.map((query) => sql`(${query})`),
    sql` union all `,
  );
}

export function parseRecordRow({
  entityType,
  json,
}: JsonRecordRow): StoredRecord {
  const row = ENTITY_DEFINITIONS[entityType].codec.parseRow(json);
  const {
    workspaceId,
    revision,
    id,
    parentId = null,
    createdAt,
    updatedAt,
    createdBy,
    fieldAuthors,
    ...values
  } = row;
  return {
    entityType,
    id,
    parentId,
    createdAt,
    updatedAt,
    createdBy,
    fieldAuthors,
    values,
  } as StoredRecord;
}

/** Reads the records of `keys` that exist in the workspace, with one statement. */
export async function readRecords(
  transaction: Transaction,
  workspaceId: string,
  keys: RecordKey[],
): Promise<StoredRecord[]> {
  const queries = ENTITY_TYPES.flatMap((entityType) => {
    const ids = new Set(
      keys.filter((key) => key.entityType === entityType).map(({ id }) => id),
    );
    if (ids.size === 0) return [];
    return selectRecords(
      entityType,
      workspaceId,
      sql`id = any(${sql.param([...ids])})`,
    );
  });
  const { rows } = await transaction.execute<JsonRecordRow>(
    combineQueries(queries),
  );
  return rows.map(parseRecordRow);
}

/** Gives each of `records` its own revision and writes them with one statement per entity type. */
export async function writeRecords(
  transaction: Transaction,
  workspaceId: string,
  records: StoredRecord[],
): Promise<void> {
  if (records.length === 0) return;

  const firstRevision = await allocateRevisions(
    transaction,
    workspaceId,
    records.length,
  );
  const revisedRecords = records.map((record, index) => ({
    ...record,
    revision: firstRevision + index,
  }));
  for (const entityType of ENTITY_TYPES) {
    const rows = revisedRecords
      .filter((record) => record.entityType === entityType)
      .map((record) => ({ ...record, ...record.values, workspaceId }));
    if (rows.length > 0) {
      await transaction.execute(
        ENTITY_DEFINITIONS[entityType].codec.buildUpsert(rows),
      );
    }
  }
}
