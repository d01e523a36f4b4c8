import { hasErrorCode } from "../client/apiError";
import type { RecordStore } from "../records/recordStore";
import type { RunContent } from "../records/runContent";
import type { SyncApi } from "./syncApi";

/** Brings the contents of other devices' runs to this device, so that they open offline. */
export class RunDownloader {
  private readonly store: RecordStore;
  private readonly api: SyncApi;
  private readonly downloadsByRunId = new Map<
    string,
    Promise<RunContent | null>
  >();

  constructor(store: RecordStore, api: SyncApi) {
    this.store = store;
    this.api = api;
  }

  /** Downloads the content unless it is stored and readable. Resolves to null when the server has no such run. */
  async loadContent(runId: string): Promise<RunContent | null> {
    const content = await this.store.storage.readIntactRunContent(runId);
    return content ?? this.downloadOnce(runId);
  }

  /** Downloads the feed's `missingRunIds` one at a time, newest first. Concurrent calls share the requests. */
  async downloadMissingContents(): Promise<void> {
    const getNextRunId = (): string | undefined =>
      this.store.state.getState().feed?.missingRunIds.at(-1);
    for (let runId = getNextRunId(); runId; runId = getNextRunId()) {
      await this.downloadOnce(runId);
    }
  }

  private downloadOnce(runId: string): Promise<RunContent | null> {
    const download =
      this.downloadsByRunId.get(runId) ??
      this.downloadContent(runId).finally(() =>
        this.downloadsByRunId.delete(runId),
      );
    this.downloadsByRunId.set(runId, download);
    return download;
  }

  private async downloadContent(runId: string): Promise<RunContent | null> {
    const content = await this.api.fetchRunContent(runId).catch((error) => {
      if (hasErrorCode(error, "not_found")) return null;
      throw error;
    });
    await this.store.updateStorage(async (storage, { feed }) => {
      if (content) await storage.writeRunContent(runId, content);
      if (!feed?.missingRunIds.includes(runId)) return;
      const missingRunIds = feed.missingRunIds.filter((id) => id !== runId);
      await storage.writeFeedState({ ...feed, missingRunIds });
    });
    return content;
  }
}
