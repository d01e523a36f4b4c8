import { buildCreateChange } from "../records/changes";
import {
  getCutMarkCollection,
  getQuoteCollection,
  getRunCollection,
  getRunProgressCollection,
} from "../records/collections";
import type { CutMark } from "../records/cutMark";
import type { RecordChange } from "../records/operation";
import type { Quote } from "../records/quote";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { RunContent } from "../records/runContent";
import type { RunProgress } from "../records/runProgress";
import { sortRuns } from "../runs/sortRuns";

/** A run with the live records that belong to it. */
export interface RunCopy {
  run: Run;
  content: RunContent;
  progress: RunProgress | null;
  marks: CutMark[];
  quotes: Quote[];
}

/** Resolves to the project's runs whose content is readable on this device, oldest first. */
export async function loadRunCopies(
  store: RecordStore,
  projectId: string,
): Promise<RunCopy[]> {
  const runs = await store.loadRecords(getRunCollection(projectId));
  const progressRecords = await store.loadRecords(
    getRunProgressCollection(projectId),
  );
  const quotes = await store.loadRecords(getQuoteCollection(projectId));

  const runCopies: RunCopy[] = [];
  for (const run of sortRuns(runs.filter(isLiveRecord))) {
    const content = await store.storage.readIntactRunContent(run.id);
    if (!content) continue;
    const marks = await store.loadRecords(getCutMarkCollection(run.id));
    runCopies.push({
      run,
      content,
      progress:
        progressRecords.filter(isLiveRecord).find(({ id }) => id === run.id) ??
        null,
      marks: marks.filter(isLiveRecord),
      quotes: quotes
        .filter(isLiveRecord)
        .filter(({ runId }) => runId === run.id),
    });
  }
  return runCopies;
}

/**
 * Creates the run and its records in `projectId`. They keep their IDs, so that printed labels
 * stay valid, the calculation is not charged again, and a record that exists is left as it is.
 */
export function buildRunCopyChanges(
  projectId: string,
  { run, progress, marks, quotes }: RunCopy,
): RecordChange[] {
  return [
    buildCreateChange(getRunCollection(projectId), run.id, run),
    ...(progress
      ? [
          buildCreateChange(
            getRunProgressCollection(projectId),
            run.id,
            progress,
          ),
        ]
      : []),
    ...marks.map((mark) =>
      buildCreateChange(getCutMarkCollection(run.id), mark.id, mark),
    ),
    ...quotes.map((quote) =>
      buildCreateChange(getQuoteCollection(projectId), quote.id, quote),
    ),
  ];
}
