import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createPart, createProject, openRecordStore } from "../test/factories";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { buildCreateChange, buildUpdateChange } from "./changes";
import { getPartCollection, PROJECTS } from "./collections";
import { selectReadError, selectRecords } from "./recordState";

const project = createProject();
const PARTS = getPartCollection(project.id);
const projectCreation = buildCreateChange(PROJECTS, project.id, project);

function buildRename(name) {
  return buildUpdateChange(PROJECTS, project, { name });
}

async function openStoreWithProject() {
  const storage = createMemoryKeyValueStore();
  const store = await openRecordStore(storage);
  await store.loadRecords(PROJECTS);
  await store.commitChanges([projectCreation]);
  return { storage, store };
}

describe("RecordStore", () => {
  it("applies a commit to a loaded collection", async () => {
    const { store } = await openStoreWithProject();
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { id: project.id, name: "Kitchen" },
    ]);
  });

  it("replays commits in order after a restart", async () => {
    const { storage, store } = await openStoreWithProject();
    await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        store.commitChanges([buildRename(`Name ${index}`)]),
      ),
    );
    const restartedStore = await openRecordStore(storage);
    expect(await restartedStore.loadRecords(PROJECTS)).toMatchObject([
      { name: "Name 11" },
    ]);
  });

  it("stores an edit with one write", async () => {
    const { storage, store } = await openStoreWithProject();
    storage.remainingWriteCount = 1;
    await expect(
      store.commitChanges([buildRename("Renamed")]),
    ).resolves.toBeUndefined();
  });

  it("does not apply a commit whose write failed", async () => {
    const { storage, store } = await openStoreWithProject();
    storage.remainingWriteCount = 0;
    await expect(
      store.commitChanges([buildRename("Renamed")]),
    ).rejects.toMatchObject({ failure: "write" });
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { name: "Kitchen" },
    ]);
  });

  it("adds no outbox entry when nothing changed", async () => {
    const { store } = await openStoreWithProject();
    await store.commitChanges([buildRename(project.name)]);
    expect(store.state.getState().outbox).toHaveLength(1);
  });

  it("applies the outbox on top of server records", async () => {
    const store = await openRecordStore();
    await store.storage.writeServerRecords(PROJECTS, [
      { ...project, marginPct: 25 },
    ]);
    await store.commitChanges([buildRename("Renamed")]);
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { name: "Renamed", marginPct: 25 },
    ]);
  });

  it("ignores a create of an existing ID", async () => {
    const { store } = await openStoreWithProject();
    await store.commitChanges([
      buildCreateChange(PROJECTS, project.id, { ...project, name: "Other" }),
    ]);
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { name: "Kitchen" },
    ]);
  });

  it("advances a project's updatedAt when one of its parts changes", async () => {
    const { store } = await openStoreWithProject();
    vi.setSystemTime("2040-01-01T00:00:00.000Z");
    onTestFinished(() => vi.useRealTimers());
    await store.commitChanges([
      buildCreateChange(PARTS, "part-id", createPart()),
    ]);
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { updatedAt: "2040-01-01T00:00:00.000Z" },
    ]);
  });

  it("keeps the identity of an unaffected collection", async () => {
    const { store } = await openStoreWithProject();
    const parts = await store.loadRecords(PARTS);
    await store.commitChanges([buildRename("Renamed")]);
    expect(await store.loadRecords(PARTS)).toBe(parts);
  });

  it("keeps the commits of two stores that share one storage", async () => {
    const { storage, store } = await openStoreWithProject();
    const otherStore = await openRecordStore(storage);
    await store.commitChanges([buildRename("Renamed")]);
    await otherStore.commitChanges([
      buildUpdateChange(PROJECTS, project, { marginPct: 25 }),
    ]);
    await store.reloadState();
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { name: "Renamed", marginPct: 25 },
    ]);
  });

  it("rejects instead of returning an empty collection when a read fails", async () => {
    const { storage, store } = await openStoreWithProject();
    storage.values.set(`guest/records/part/${project.id}`, "corrupt");
    await expect(store.loadRecords(PARTS)).rejects.toMatchObject({
      failure: "corrupt",
    });
  });
});

describe("a commit behind other work", () => {
  it("survives a kill before that work has finished", async () => {
    const { storage, store } = await openStoreWithProject();
    vi.spyOn(storage, "setItem").mockReturnValueOnce(
      new Promise(() => undefined),
    );

    void store.commitChanges([buildRename("Stalled")]);
    void store.commitChanges([buildRename("Queued")]);

    const restartedStore = await openRecordStore(storage);
    expect(await restartedStore.loadRecords(PROJECTS)).toMatchObject([
      { name: "Queued" },
    ]);
  });

  it("is in the expected records at once", async () => {
    const { store } = await openStoreWithProject();
    void store.commitChanges([buildRename("Renamed")]);
    expect(store.getExpectedRecords(PROJECTS)).toMatchObject([
      { name: "Renamed" },
    ]);
  });

  it("enters the outbox once when a reload finds it first", async () => {
    const { store } = await openStoreWithProject();
    await Promise.all([
      store.reloadState(),
      store.commitChanges([buildRename("Renamed")]),
    ]);
    expect(store.state.getState().outbox).toHaveLength(2);
  });

  it("enters the outbox after an earlier commit with a slower write", async () => {
    const { storage, store } = await openStoreWithProject();
    vi.spyOn(storage, "setItem").mockReturnValueOnce(
      new Promise(() => undefined),
    );

    const reload = store.reloadState();
    void store.commitChanges([buildRename("Stalled")]);
    void store.commitChanges([buildRename("Queued")]);
    await reload;

    expect(store.state.getState().outbox).toHaveLength(1);
  });

  it("follows another tab's entries that a reload has shown", async () => {
    const { storage, store } = await openStoreWithProject();
    const otherTab = await openRecordStore(storage);
    for (const name of ["First", "Second", "Third"])
      await otherTab.commitChanges([buildRename(name)]);

    const reload = store.reloadState();
    void store.commitChanges([buildRename("Pending")]);
    await reload;
    await store.commitChanges([buildRename("Last")]);

    expect(await store.loadRecords(PROJECTS)).toMatchObject([{ name: "Last" }]);
  });

  it("leaves nothing in a storage that was destroyed", async () => {
    const { storage, store } = await openStoreWithProject();
    await store.destroyStorage();
    await expect(store.commitChanges([buildRename("Renamed")])).rejects.toThrow(
      "destroyed",
    );
    expect(storage.values.size).toBe(0);
  });
});

describe("preloadCollections", () => {
  it("batches the calls of one tick into one change of state", async () => {
    const store = await openRecordStore();
    const listener = vi.fn();
    store.state.subscribe(listener);
    await Promise.all([
      store.preloadCollections([PROJECTS]),
      store.preloadCollections([PARTS]),
    ]);
    expect(listener).toHaveBeenCalledOnce();
  });

  it("includes a commit that is queued behind the read", async () => {
    const store = await openRecordStore();
    await Promise.all([
      store.preloadCollections([PROJECTS]),
      store.commitChanges([projectCreation]),
    ]);
    expect(selectRecords(store.state.getState(), PROJECTS)).toHaveLength(1);
  });

  async function preloadWithCorruptParts() {
    const storage = createMemoryKeyValueStore();
    storage.values.set(`guest/records/part/${project.id}`, "corrupt");
    const store = await openRecordStore(storage);
    await store.preloadCollections([PARTS, PROJECTS]);
    return { storage, store };
  }

  it("reports a failed read in the state", async () => {
    const { store } = await preloadWithCorruptParts();
    expect(selectReadError(store.state.getState(), [PARTS])).toMatchObject({
      failure: "corrupt",
    });
  });

  it("loads the rest of a batch in which one read fails", async () => {
    const { store } = await preloadWithCorruptParts();
    expect(selectRecords(store.state.getState(), PROJECTS)).toEqual([]);
  });

  it("reports no error once a later read succeeds", async () => {
    const { storage, store } = await preloadWithCorruptParts();
    storage.values.clear();
    await store.preloadCollections([PARTS]);
    expect(selectReadError(store.state.getState(), [PARTS])).toBeUndefined();
  });
});
