import { quoteDraftSchema } from "@sheetwright/core/quotes/quoteDrafts";
import {
  buildQuoteSource,
  isQuotable,
} from "@sheetwright/core/quotes/quoteSource";
import {
  getQuoteCollection,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import { getQuoteDraftPrefix } from "@sheetwright/core/sync/namespaces";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useRunGroup } from "@/features/recuts/hooks/useRunGroup";
import {
  type LoadedRun,
  RunLoader,
  type RunParams,
} from "@/features/runs/components/RunLoader";
import { useChildRuns } from "@/features/runs/hooks/useChildRuns";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { getResultRoute } from "@/lib/projectRoutes";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";
import { useStoredDocument } from "@/records/useStoredDocument";
import { MissingRunScreen } from "./MissingRunScreen";
import { QuoteView } from "./QuoteView";

export type QuoteParams = RunParams & { quoteId?: string };

const unsavedDraftsSchema = quoteDraftSchema.array();

function QuoteLoader({
  project,
  run,
  content,
  quoteId,
}: LoadedRun & { quoteId?: string }): ReactElement {
  const { namespace } = useRecordStore();
  const settingsQuery = useRecords(WORKSPACE_SETTINGS);
  const quotesQuery = useRecords(getQuoteCollection(project.id));
  const draftsQuery = useStoredDocument(
    getQuoteDraftPrefix(namespace) + run.id,
    unsavedDraftsSchema,
    "Unsaved changes to this quote couldn’t be read. Saved quotes are intact.",
  );
  const { recuts, continuation } = useChildRuns(project.id, run.id);
  const hasLinkedRuns =
    Boolean(content.continuation ?? continuation) || recuts.length > 0;
  const groupQuery = useRunGroup(
    project.id,
    hasLinkedRuns ? run.id : undefined,
  );

  if (run.unplacedCount > 0 || !isQuotable(content))
    return <Redirect href={getResultRoute(project.id, run.id)} />;
  // A new quote copies the currency and the tax, so it waits for the settings.
  const pendingQuery = [
    settingsQuery,
    quotesQuery,
    draftsQuery,
    ...(hasLinkedRuns ? [groupQuery] : []),
  ].find(({ data }) => data === undefined);
  if (pendingQuery) return <ProjectFallbackScreen query={pendingQuery} />;
  if (content.continuation && !groupQuery.data?.isComplete)
    return <MissingRunScreen onRetry={groupQuery.retry} />;

  return (
    <QuoteView
      source={buildQuoteSource(project, run.id, content, groupQuery.data)}
      runNumber={run.number}
      quotes={quotesQuery.data ?? []}
      unsavedDrafts={draftsQuery.data ?? []}
      writeUnsavedDrafts={draftsQuery.writeValue}
      initialQuoteId={quoteId}
    />
  );
}

export function QuoteScreen({
  quoteId,
  ...runParams
}: QuoteParams): ReactElement {
  return (
    <RunLoader {...runParams}>
      {(loadedRun) => <QuoteLoader {...loadedRun} quoteId={quoteId} />}
    </RunLoader>
  );
}
