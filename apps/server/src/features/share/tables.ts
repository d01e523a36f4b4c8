import { isNull } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../../database/columns";
import { runs } from "../runs/tables";
import { buildParentKey } from "../sync/recordTable";

export const shareLinks = pgTable(
  "share_links",
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid().notNull(),
    runId: uuid().notNull(),
    /** Not hashed, because members copy an existing link. */
    token: text().notNull().unique(),
    createdAt: isoTimestamp().notNull(),
    revokedAt: isoTimestamp(),
  },
  ({ workspaceId, runId, revokedAt }) => [
    buildParentKey(
      "share_links_run_fk",
      { workspaceId, parentId: runId },
      runs,
    ),
    index().on(workspaceId, runId),
    uniqueIndex("share_links_active_index")
      .on(workspaceId, runId)
      .where(isNull(revokedAt)),
  ],
);
