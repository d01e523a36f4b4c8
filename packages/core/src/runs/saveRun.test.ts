import { describe, expect, it } from "vitest";
import { getRunCollection } from "../records/collections";
import { StorageError } from "../storage/storageError";
import { createProjectInputs, openRecordStore } from "../test/factories";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { createUnsavedRun } from "../test/runFactories";
import { saveRun } from "./saveRun";

const inputs = createProjectInputs();
const runCollection = getRunCollection(inputs.project.id);

describe("saveRun", () => {
  it("stores the content", async () => {
    const store = await openRecordStore();
    const run = createUnsavedRun(inputs);

    await saveRun(store, run);

    expect(await store.storage.readRunContent(run.id)).toEqual(run.content);
  });

  it("stores a summary of the content", async () => {
    const store = await openRecordStore();

    await saveRun(store, createUnsavedRun(inputs));

    expect(await store.loadRecords(runCollection)).toMatchObject([
      { cutType: "guillotine", sheetsUsed: 1, totalCost: 50 },
    ]);
  });

  it("numbers a project's runs from 1", async () => {
    const store = await openRecordStore();

    await saveRun(store, createUnsavedRun(inputs));
    await saveRun(store, createUnsavedRun(inputs));

    expect(await store.loadRecords(runCollection)).toMatchObject([
      { number: 1 },
      { number: 2 },
    ]);
  });

  it.each([0, 1])(
    "stores the run once when repeated after a failure at write %d",
    async (writeCount) => {
      const storage = createMemoryKeyValueStore();
      const store = await openRecordStore(storage);
      const run = createUnsavedRun(inputs);
      storage.remainingWriteCount = writeCount;
      await expect(saveRun(store, run)).rejects.toThrow(StorageError);

      storage.remainingWriteCount = Number.POSITIVE_INFINITY;
      await saveRun(store, run);

      expect(await store.loadRecords(runCollection)).toMatchObject([
        { id: run.id, number: 1 },
      ]);
    },
  );
});
