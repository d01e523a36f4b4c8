import {
  buildCreateChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import type { EntityValues } from "@sheetwright/core/records/entities";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import {
  EMPTY_BUSINESS_SETTINGS,
  WORKSPACE_SETTINGS_ID,
} from "@sheetwright/core/records/workspaceSettings";
import { getDeviceCurrency, getDevicePaperSize } from "@/lib/deviceLocale";

/** Returns the change that creates the workspace's settings, unless they exist. */
export async function buildMissingSettingsChanges(
  store: RecordStore,
): Promise<RecordChange[]> {
  const settings = await store.loadRecords(WORKSPACE_SETTINGS);
  if (settings.length > 0) return [];
  return [
    buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
      ...EMPTY_BUSINESS_SETTINGS,
      currency: getDeviceCurrency(),
      paperSize: getDevicePaperSize(),
    }),
  ];
}

export async function updateWorkspaceSettings(
  store: RecordStore,
  values: Partial<EntityValues<"workspaceSettings">>,
): Promise<void> {
  // The server ignores the creation of an existing record, so `values` always go in an update.
  await store.commitChanges(await buildMissingSettingsChanges(store));
  const [settings] = await store.loadRecords(WORKSPACE_SETTINGS);
  await store.commitChanges([
    buildUpdateChange(WORKSPACE_SETTINGS, settings, values),
  ]);
}
