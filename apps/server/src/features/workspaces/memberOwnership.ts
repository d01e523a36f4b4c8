import { and, eq, type SQL } from "drizzle-orm";
import {
  type ForeignKeyBuilder,
  foreignKey,
  type PgColumn,
  uuid,
} from "drizzle-orm/pg-core";

import { memberships } from "./tables";

/* For rows that belong to one member of one workspace. */

/** Identifies a membership. */
export interface MemberKey {
  workspaceId: string;
  userId: string;
}

type OwnerColumns = Record<keyof MemberKey, PgColumn>;

export const createOwnerColumns = () => ({
  workspaceId: uuid().notNull(),
  userId: uuid().notNull(),
});

/** Deletes a row when its owner leaves the workspace, is removed or deletes their account. */
export function referenceMembership(
  name: string,
  table: OwnerColumns,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.workspaceId, table.userId],
    foreignColumns: [memberships.workspaceId, memberships.userId],
  }).onDelete("cascade");
}

export function matchOwner(
  table: OwnerColumns,
  { workspaceId, userId }: MemberKey,
): SQL | undefined {
  return and(eq(table.workspaceId, workspaceId), eq(table.userId, userId));
}
