import type { FeedPage, FeedQuery } from "@sheetwright/core/api/sync";
import type { EntityType } from "@sheetwright/core/records/entities";
import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../../database/database";
import { projectTombstones } from "../projects/tables";
import { requireMember } from "../workspaces/access";
import { ENTITY_TYPES } from "./entityDefinitions";
import { parseRecordRow, selectRecords, unionAll } from "./recordQueries";
import { buildFeedRecord } from "./storedRecord";

type FeedRow = {
  /** Null for a project's tombstone. */
  entityType: EntityType | null;
  json: { id: string; revision: number };
};

/** One statement reads all tables in one snapshot, so a page never has a gap that a later commit fills. */
function selectChanges(
  workspaceId: string,
  cursor: number,
  rowLimit: number,
): SQL {
  const isChanged = sql`revision > ${cursor}`;
  const firstRows = sql`order by revision limit ${rowLimit}`;
  const queries = [
    ...ENTITY_TYPES.map((entityType) =>
      selectRecords(entityType, workspaceId, isChanged),
    ),
    sql`select revision, null, to_json(${projectTombstones}) from ${projectTombstones} where workspace_id = ${workspaceId} and ${isChanged}`,
  ];
  return sql`${unionAll(queries.map((query) => sql`${query} ${firstRows}`))} ${firstRows}`;
}

export async function getFeedPage(
  database: Database,
  userId: string,
  { workspaceId, cursor, limit }: FeedQuery,
): Promise<FeedPage> {
  await requireMember(database, { workspaceId, userId });

  const { rows } = await database.execute<FeedRow>(
    selectChanges(workspaceId, cursor, limit + 1),
  );
  const page: FeedPage = {
    records: [],
    purgedProjectIds: [],
    cursor,
    hasMore: rows.length > limit,
  };
  for (const { entityType, json } of rows.slice(0, limit)) {
    if (entityType) {
      page.records.push(buildFeedRecord(parseRecordRow({ entityType, json })));
    } else {
      page.purgedProjectIds.push(json.id);
    }
    page.cursor = json.revision;
  }
  return page;
}
