import { dequal } from "dequal";
import { uniq } from "es-toolkit/array/uniq";
import type { FeedPage } from "../api/sync";
import type { EntityType } from "../records/entities";
import { isLiveRecord } from "../records/recordMetadata";
import type { FeedState, RecordStorage } from "../records/recordStorage";
import { listOperations } from "./outboxOperations";
import { applyFeedPages, mergeServerRecords } from "./serverRecords";
import type { SyncContext } from "./syncContext";

const INITIAL_FEED_STATE: FeedState = {
  cursor: 0,
  isComplete: false,
  missingRunIds: [],
  workspaceName: null,
  memberNames: {},
};

function listLiveIds(page: FeedPage, entityType: EntityType): string[] {
  return page.records
    .filter(
      (item) => item.entityType === entityType && isLiveRecord(item.record),
    )
    .map(({ record }) => record.id);
}

async function listMissingRunIds(
  storage: RecordStorage,
  runIds: string[],
): Promise<string[]> {
  if (runIds.length === 0) return [];
  const storedIds = new Set(await storage.listStoredRunIds());
  return uniq(runIds).filter((id) => !storedIds.has(id));
}

/** Screens name the authors of marks and remnants. Returns whether `page` has one outside `knownUserIds`. */
function hasUnknownAuthor(page: FeedPage, knownUserIds: string[]): boolean {
  return page.records.some(
    ({ entityType, record: { createdBy } }) =>
      (entityType === "cutMark" || entityType === "remnant") &&
      createdBy !== null &&
      !knownUserIds.includes(createdBy),
  );
}

/** Returns the state that follows `feed` once `page` is stored, apart from its `missingRunIds`. */
async function advanceFeedState(
  { id, api, session }: SyncContext,
  feed: FeedState,
  page: FeedPage,
): Promise<FeedState> {
  const knownUserIds = [
    session.getAccount().user.id,
    ...Object.keys(feed.memberNames),
  ];
  const needsMemberNames =
    listLiveIds(page, "syncConflict").length > 0 ||
    hasUnknownAuthor(page, knownUserIds);
  const summary = session
    .getAccount()
    .workspaces.find((workspace) => workspace.id === id);
  return {
    ...feed,
    cursor: page.cursor,
    isComplete: feed.isComplete || !page.hasMore,
    workspaceName: summary?.name ?? feed.workspaceName,
    memberNames: {
      ...feed.memberNames,
      ...(needsMemberNames && (await api.fetchMemberNames())),
    },
  };
}

/**
 * Stores the project list, so that a new device shows it at once, and sets the cursor to the
 * start of the feed. Corrupt collections are emptied after that, and the pull fills them again.
 */
export async function restartFeed({ store, api }: SyncContext): Promise<void> {
  const records = await api.fetchProjectList();
  await store.updateStorage(async (storage, { corruptCollections }) => {
    await storage.writeFeedState(INITIAL_FEED_STATE);
    for (const collection of corruptCollections)
      await storage.writeServerRecords(collection, []);
    await mergeServerRecords(storage, records);
  });
}

export function hasUnsentOperations({
  store,
  acknowledgedIds,
}: SyncContext): boolean {
  return (
    store.hasPendingCommits() ||
    listOperations(store.state.getState().outbox).some(
      ({ operationId }) => !acknowledgedIds.has(operationId),
    )
  );
}

async function fetchFeedPages(
  { api, batchSize }: SyncContext,
  cursor: number,
  maxPageCount: number,
): Promise<FeedPage[]> {
  let page = await api.fetchFeedPage(cursor, batchSize);
  const pages = [page];
  while (page.hasMore && pages.length < maxPageCount) {
    page = await api.fetchFeedPage(page.cursor, batchSize);
    pages.push(page);
  }
  return pages;
}

function concatenatePages(pages: FeedPage[]): FeedPage {
  return {
    ...pages[pages.length - 1],
    records: pages.flatMap((page) => page.records),
    purgedProjectIds: pages.flatMap((page) => page.purgedProjectIds),
  };
}

/** Stores the records of up to `maxPageCount` pages, then their cursor. Resolves to whether the device has caught up. */
export async function pullPages(
  context: SyncContext,
  maxPageCount: number,
): Promise<boolean> {
  const { store } = context;
  const oldFeed = store.state.getState().feed ?? INITIAL_FEED_STATE;
  const pages = await fetchFeedPages(context, oldFeed.cursor, maxPageCount);
  const page = concatenatePages(pages);
  const newFeed = await advanceFeedState(context, oldFeed, page);
  if (dequal(newFeed, oldFeed)) return true;

  return store.updateStorage(async (storage, { feed }) => {
    // Another tab has removed the workspace during the request, as signing out does.
    if (!feed)
      throw new Error(`Namespace "${store.namespace}" has no feed state`);

    // An edit made during the request is pushed first: its failure needs a copy of the purged project.
    if (page.purgedProjectIds.length > 0 && hasUnsentOperations(context))
      return false;

    await applyFeedPages(storage, pages);
    const missingRunIds = await listMissingRunIds(storage, [
      ...feed.missingRunIds,
      ...listLiveIds(page, "run"),
    ]);
    await storage.writeFeedState({ ...newFeed, missingRunIds });
    return !page.hasMore;
  });
}
