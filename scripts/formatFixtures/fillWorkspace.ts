import { formatPartCode } from "@sheetwright/core/projects/partCode";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { saveQuote } from "@sheetwright/core/quotes/quoteDrafts";
import { buildCreateChange } from "@sheetwright/core/records/changes";
import {
  BANDS,
  MATERIALS,
  REMNANTS,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import {
  EMPTY_BUSINESS_SETTINGS,
  WORKSPACE_SETTINGS_ID,
} from "@sheetwright/core/records/workspaceSettings";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import type { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { getQuoteDraftPrefix } from "@sheetwright/core/sync/namespaces";
import { createBandedInputs } from "@sheetwright/core/test/bandFactories";
import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { createQuoteContent } from "@sheetwright/core/test/quoteFactories";
import { RunDriver } from "@sheetwright/core/test/recutFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { commitProject } from "@sheetwright/core/test/syncDevice";
import { createRemnant } from "@sheetwright/core/test/workshopFactories";

/** Enough for an outbox entry of two chunks. */
const LARGE_PART_COUNT = 300;

/** Stores one record of each entity that a device can create, and a quote draft. */
export async function fillWorkspace(
  store: RecordStore,
  documents: DocumentStore,
): Promise<{ inputs: ProjectInputs; runId: string }> {
  const inputs = createBandedInputs();
  const [band] = inputs.bands;
  await store.commitChanges([
    buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
      ...EMPTY_BUSINESS_SETTINGS,
      businessName: "Oakline Joinery",
      currency: "USD",
      paperSize: "a4",
    }),
    buildCreateChange(MATERIALS, store.createId(), createSheet()),
    buildCreateChange(BANDS, band.id, band),
    buildCreateChange(
      REMNANTS,
      store.createId(),
      createRemnant({ location: "Rack 2" }),
    ),
  ]);
  await commitProject(store, inputs);

  const run = createUnsavedRun(inputs);
  await saveRun(store, run);
  await new RunDriver(store, run.projectId, run.id).markFirstCut();

  const { quoteId, content } = await saveQuote(store, run.projectId, {
    quoteId: null,
    content: createQuoteContent({ runId: run.id }),
  });
  await documents.writeDocument(getQuoteDraftPrefix(store.namespace) + run.id, [
    { quoteId, content: { ...content, notes: "Delivery in May" } },
  ]);
  return { inputs, runId: run.id };
}

export async function commitLargeProject(store: RecordStore): Promise<void> {
  const parts = Array.from({ length: LARGE_PART_COUNT }, (_, sortIndex) =>
    createPart({ code: formatPartCode(sortIndex), sortIndex }),
  );
  await commitProject(
    store,
    createProjectInputs({ project: createProject({ name: "Library" }), parts }),
  );
}
