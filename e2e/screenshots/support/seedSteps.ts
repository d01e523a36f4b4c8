import type { Page } from "@playwright/test";
import { buildProjectChanges } from "@sheetwright/core/projects/projectChanges";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { buildCreateChange } from "@sheetwright/core/records/changes";
import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import type { RecordChange } from "@sheetwright/core/records/operation";
import {
  EMPTY_BUSINESS_SETTINGS,
  WORKSPACE_SETTINGS_ID,
} from "@sheetwright/core/records/workspaceSettings";
import { saveRun, type UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { openRecordStore } from "@sheetwright/core/test/factories";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { type FakeOutage, OUTAGE_KEY } from "../../../dev/billing/fakeStore";
import { startAsGuest } from "../../support/projectSteps";

/** A browser has no currency of its own. */
const CURRENCY = "GBP";

interface GuestRecords {
  projects: ProjectInputs[];
  runs?: UnsavedRun[];
  changes?: RecordChange[];
}

/** Runs in the page. */
function writeStoredValues(entries: [string, string][]): Promise<unknown> {
  return new Promise((resolve) => {
    const openRequest = indexedDB.open("sheetwright");
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction(
        "documents",
        "readwrite",
      );
      for (const [key, value] of entries)
        transaction.objectStore("documents").put(value, key);
      transaction.oncomplete = resolve;
    };
  });
}

/** Writes a guest's records to device storage. The app reads them on the next page load. */
export async function seedGuest(
  page: Page,
  { projects, runs = [], changes = [] }: GuestRecords,
): Promise<void> {
  const storage = createMemoryKeyValueStore();
  const store = await openRecordStore(storage);
  await store.commitChanges([
    ...projects.flatMap((inputs) =>
      buildProjectChanges(inputs.project.id, inputs, store.createId),
    ),
    buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
      ...EMPTY_BUSINESS_SETTINGS,
      currency: CURRENCY,
      paperSize: "a4",
    }),
    ...changes,
  ]);
  for (const run of runs) {
    run.content.snapshot.currency = CURRENCY;
    await saveRun(store, run);
  }
  await startAsGuest(page);
  await page.evaluate(writeStoredValues, [...storage.values]);
}

export async function seedStoreOutage(
  page: Page,
  outage: FakeOutage,
): Promise<void> {
  const storage = createMemoryKeyValueStore();
  await new DocumentStore(storage).writeDocument(OUTAGE_KEY, outage);
  await page.evaluate(writeStoredValues, [...storage.values]);
}

export function getEditorUrl({ project }: ProjectInputs): string {
  return `/projects/${project.id}`;
}

export function getResultUrl({ projectId, id }: UnsavedRun): string {
  return `/projects/${projectId}/runs/${id}`;
}

export async function openEditor(
  page: Page,
  inputs: ProjectInputs,
): Promise<void> {
  await seedGuest(page, { projects: [inputs] });
  await page.goto(getEditorUrl(inputs));
}

export async function openResult(
  page: Page,
  inputs: ProjectInputs,
  runOverrides: Partial<UnsavedRun> = {},
): Promise<void> {
  const run = createUnsavedRun(inputs, runOverrides);
  await seedGuest(page, { projects: [inputs], runs: [run] });
  await page.goto(getResultUrl(run));
}
