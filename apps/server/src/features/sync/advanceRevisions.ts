import { sql } from "drizzle-orm";
import type { Database } from "../../database/database";
import { workspaces } from "../workspaces/tables";

/**
 * Moves every workspace's revision past the cursors that devices hold. After a restore those
 * cursors are ahead of the counter, so the devices would miss the next changes.
 *
 * The epoch time in ms exceeds every revision issued before `currentTime`, even when one dump is
 * restored twice, unless a workspace averages more than 1,000 changes a second.
 */
export async function advanceRevisions(
  database: Database,
  currentTime: Date,
): Promise<void> {
  await database.update(workspaces).set({
    revision: sql`greatest(${workspaces.revision}, ${currentTime.getTime()})`,
  });
}
