import type { FeedPage, FeedQuery } from "@sheetwright/core/api/sync";
import type { EntityType } from "@sheetwright/core/records/entities";
import { type SQL, sql } from "drizzle-orm";
import { cacheStatement } from "../../database/cacheStatement";
import type { Database } from "../../database/database";
import { projectTombstones } from "../projects/tables";
import { requireMember } from "../workspaces/access";
import { ENTITY_TYPES } from "./entityDefinitions";
import { combineQueries, parseRecordRow, selectRecords } from "./recordQueries";
import { buildFeedRecord } from "./storedRecord";

/** One statement reads all tables in one snapshot, so a page never has a gap that a later commit fills. */
function selectChanges(): SQL {
  const workspaceId = sql.placeholder("workspaceId");
  const isChanged = sql`revision > ${sql.placeholder("cursor")}`;
  const firstRows = sql`order by revision limit ${sql.placeholder("rowLimit")}`;
  const queries = [
    ...ENTITY_TYPES.map((entityType) =>
      selectRecords(entityType, workspaceId, isChanged),
    ),
    sql`select revision, null, to_json(${projectTombstones}) from ${projectTombstones} where workspace_id = ${workspaceId} and ${isChanged}`,
  ];
  return sql`${combineQueries(queries.map((query) => sql`${query} ${firstRows}`))} ${firstRows}`;
}

const getChangesStatement = cacheStatement((database) =>
  database
    .select({
      /** Null for a project's tombstone. */
      entityType: sql<EntityType | null>`"entityType"`,
      json: sql<{ id: string; revision: number }>`json`,
    })
    .from(sql`(${selectChanges()}) changes`)
    .orderBy(sql`revision`)
    .prepare("select_changes"),
);

export async function getFeedPage(
  database: Database,
  userId: string,
  { workspaceId, cursor, limit }: FeedQuery,
): Promise<FeedPage> {
  await requireMember(database, { workspaceId, userId });

  const rows = await getChangesStatement(database).execute({
    workspaceId,
    cursor,
    rowLimit: limit + 1,
  });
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
