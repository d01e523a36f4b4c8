import { beforeEach, describe, expect, it, vi } from "vitest";
import { saveRun } from "../runs/saveRun";
import { createUnsavedRun } from "../test/runFactories";
import { createSyncedDevice, editFirstPart } from "../test/syncFactories";
import { discardFailure } from "./failures";
import { getQuoteDraftPrefix } from "./namespaces";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function purgeProjectWithDraft({ hasUnsyncedEdit }) {
  const device = await createSyncedDevice();
  const { engine, store, storage, inputs, workspace } = device;
  const run = createUnsavedRun(inputs);
  await saveRun(store, run);
  await engine.syncNow();
  const draftKey = getQuoteDraftPrefix(store.namespace) + run.id;
  storage.values.set(draftKey, '{"version":1,"value":[]}');
  if (hasUnsyncedEdit) await editFirstPart(device, { qty: 9 });

  workspace.purgeProject(inputs.project.id);
  await engine.syncNow();
  return { store, hasDraft: () => storage.values.has(draftKey) };
}

describe("a purged project's quote draft", () => {
  it("leaves the device", async () => {
    const { hasDraft } = await purgeProjectWithDraft({
      hasUnsyncedEdit: false,
    });
    expect(hasDraft()).toBe(false);
  });

  it("stays while the project can be saved as a copy", async () => {
    const { hasDraft } = await purgeProjectWithDraft({ hasUnsyncedEdit: true });
    expect(hasDraft()).toBe(true);
  });

  it("leaves the device when that copy is discarded", async () => {
    const { store, hasDraft } = await purgeProjectWithDraft({
      hasUnsyncedEdit: true,
    });
    await discardFailure(store, store.state.getState().failures[0]);
    expect(hasDraft()).toBe(false);
  });
});
