import { quoteDraftSchema } from "@sheetwright/core/quotes/quoteDrafts";
import {
  getQuoteCollection,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import { computeRunFigures } from "@sheetwright/core/runs/runFigures";
import { getQuoteDraftPrefix } from "@sheetwright/core/sync/namespaces";
import { Redirect } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { ProjectFallbackScreen } from "@/components/ProjectFallbackScreen";
import {
  type LoadedRun,
  RunLoader,
  type RunParams,
} from "@/features/runs/components/RunLoader";
import { getResultRoute } from "@/lib/projectRoutes";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";
import { useStoredDocument } from "@/records/useStoredDocument";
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
  const source = useMemo(
    () => ({
      project,
      runId: run.id,
      content,
      figures: computeRunFigures(content),
    }),
    [project, run.id, content],
  );

  if (run.unplacedCount > 0)
    return <Redirect href={getResultRoute(project.id, run.id)} />;
  // A new quote copies the currency and the tax, so it waits for the settings.
  const pendingQuery = [settingsQuery, quotesQuery, draftsQuery].find(
    ({ data }) => data === undefined,
  );
  if (pendingQuery) return <ProjectFallbackScreen query={pendingQuery} />;

  return (
    <QuoteView
      source={source}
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
