import { randomBytes } from "node:crypto";
import type {
  ShareLink,
  ShareLinkQuery,
  ShareRequest,
} from "@sheetwright/core/api/share";
import { and, desc, eq, isNull, type SQL } from "drizzle-orm";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { projects } from "../projects/tables";
import { IS_LIVE_RUN_PROJECT } from "../runs/joinConditions";
import { runs } from "../runs/tables";
import { requireMember } from "../workspaces/access";
import { shareLinks } from "./tables";

export const SHARE_PAGE_PATH = "/s";
const TOKEN_BYTE_COUNT = 16;

export const IS_LINKED_RUN = and(
  eq(runs.workspaceId, shareLinks.workspaceId),
  eq(runs.id, shareLinks.runId),
);

async function selectLinks(
  { database, config }: ServerDependencies,
  condition: SQL | undefined,
): Promise<ShareLink[]> {
  const { id, runId, token, createdAt, revokedAt } = shareLinks;
  const rows = await database
    .select({ id, runId, token, createdAt, revokedAt, runNumber: runs.number })
    .from(shareLinks)
    .innerJoin(runs, IS_LINKED_RUN)
    .where(condition)
    // Descending order puts null first, so an active link precedes a revoked one of the same time.
    .orderBy(desc(createdAt), desc(revokedAt));
  return rows.map(({ token, ...link }) => ({
    ...link,
    url: `${config.PUBLIC_URL}${SHARE_PAGE_PATH}/${token}`,
  }));
}

/** Resolves to the run's active link, which it creates if there is none. */
export async function createShareLink(
  dependencies: ServerDependencies,
  userId: string,
  { workspaceId, runId }: ShareRequest,
): Promise<ShareLink> {
  const { database, getCurrentTime } = dependencies;
  await requireMember(database, { workspaceId, userId });
  const isRequestedRun = and(
    eq(runs.workspaceId, workspaceId),
    eq(runs.id, runId),
  );
  const [run] = await database
    .select({ id: runs.id })
    .from(runs)
    .innerJoin(projects, IS_LIVE_RUN_PROJECT)
    .where(isRequestedRun);
  if (!run)
    throw new ApiError(
      "not_found",
      "This run hasn’t synced yet, or its project was deleted.",
    );

  await database
    .insert(shareLinks)
    .values({
      workspaceId,
      runId,
      token: randomBytes(TOKEN_BYTE_COUNT).toString("hex"),
      createdAt: getCurrentTime().toISOString(),
    })
    .onConflictDoNothing();
  const [link] = await selectLinks(dependencies, isRequestedRun);
  return link;
}

export async function listShareLinks(
  dependencies: ServerDependencies,
  userId: string,
  { workspaceId, projectId }: ShareLinkQuery,
): Promise<ShareLink[]> {
  const { database } = dependencies;
  await requireMember(database, { workspaceId, userId });
  const projectCount = await database.$count(
    projects,
    and(eq(projects.workspaceId, workspaceId), eq(projects.id, projectId)),
  );
  if (projectCount === 0)
    throw new ApiError("not_found", "This project isn’t in this workspace.");

  return selectLinks(
    dependencies,
    and(eq(runs.workspaceId, workspaceId), eq(runs.parentId, projectId)),
  );
}

export async function revokeShareLink(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  shareLinkId: string,
): Promise<void> {
  const isRequestedLink = eq(shareLinks.id, shareLinkId);
  const [link] = await database
    .select({ workspaceId: shareLinks.workspaceId })
    .from(shareLinks)
    .where(isRequestedLink);
  if (!link) throw new ApiError("not_found", "This link no longer exists.");

  await requireMember(database, { workspaceId: link.workspaceId, userId });
  await database
    .update(shareLinks)
    .set({ revokedAt: getCurrentTime().toISOString() })
    .where(and(isRequestedLink, isNull(shareLinks.revokedAt)));
}
