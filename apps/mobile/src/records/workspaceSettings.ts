import { buildUpdateChange } from "@sheetwright/core/records/changes";
import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import type { EntityValues } from "@sheetwright/core/records/entities";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { buildCreateSettingsChange } from "@sheetwright/core/records/settingsChanges";
import { getDeviceCurrency, getDevicePaperSize } from "@/lib/deviceLocale";

/** Commits `changes` and creates the workspace's settings unless they exist, which fixes the currency of its prices. */
export async function commitWithSettings(
  store: RecordStore,
  changes: RecordChange[],
): Promise<void> {
  const settings = await store.loadRecords(WORKSPACE_SETTINGS);
  const creation = buildCreateSettingsChange({
    currency: getDeviceCurrency(),
    paperSize: getDevicePaperSize(),
  });
  await store.commitChanges(
    settings.length > 0 ? changes : [creation, ...changes],
  );
}

export async function updateWorkspaceSettings(
  store: RecordStore,
  values: Partial<EntityValues<"workspaceSettings">>,
): Promise<void> {
  // The server ignores the creation of an existing record, so `values` always go in an update.
  await commitWithSettings(store, []);
  const [settings] = await store.loadRecords(WORKSPACE_SETTINGS);
  await store.commitChanges([
    buildUpdateChange(WORKSPACE_SETTINGS, settings, values),
  ]);
}
