import { setImmediate } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { addKeyIndex } from "./addKeyIndex";
import { getPrefixRange } from "./keyValueStore";

const ALL_KEYS = getPrefixRange("");

/** Returns a store whose index has been read. */
async function createIndexedStore(keys) {
  const storage = createMemoryKeyValueStore();
  for (const key of keys) storage.values.set(key, "value");
  const listAllKeys = vi.fn(async () => [...storage.values.keys()]);
  const store = addKeyIndex({ ...storage, listAllKeys });
  await store.listKeys(ALL_KEYS);
  return { storage, store, listAllKeys };
}

describe("addKeyIndex", () => {
  it.each([
    [getPrefixRange("b/"), ["b/1", "b/2"]],
    [getPrefixRange("d"), []],
    [{ start: "a", end: "b/2" }, ["a", "b/1"]],
    [{ start: "b", end: "z", limit: 1 }, ["b/1"]],
  ])("lists the range %j", async (range, expectedKeys) => {
    const { store } = await createIndexedStore(["c", "b/2", "a", "b/1"]);
    expect(await store.listKeys(range)).toEqual(expectedKeys);
  });

  it("reads the keys of the storage once", async () => {
    const { store, listAllKeys } = await createIndexedStore(["a"]);
    await store.setItem("b", "value");
    await store.listKeys(ALL_KEYS);
    expect(listAllKeys).toHaveBeenCalledOnce();
  });

  it.each([
    ["a new key in order", "b", ["a", "b", "c"]],
    ["an overwritten key once", "a", ["a", "c"]],
  ])("lists %s", async (_, key, expectedKeys) => {
    const { store } = await createIndexedStore(["a", "c"]);
    await store.setItem(key, "value");
    expect(await store.listKeys(ALL_KEYS)).toEqual(expectedKeys);
  });

  it("lists a key that is written while the index is read", async () => {
    const store = addKeyIndex({
      ...createMemoryKeyValueStore(),
      listAllKeys: () => setImmediate([]),
    });
    await Promise.all([store.listKeys(ALL_KEYS), store.setItem("a", "value")]);
    expect(await store.listKeys(ALL_KEYS)).toEqual(["a"]);
  });

  it("omits exactly the removed keys", async () => {
    const { store } = await createIndexedStore(["a", "c"]);
    await store.removeItems(["a", "b"]);
    expect(await store.listKeys(ALL_KEYS)).toEqual(["c"]);
  });

  it("matches the storage after a removal that failed halfway", async () => {
    const { storage, store } = await createIndexedStore(["a", "b"]);
    storage.remainingWriteCount = 1;
    await expect(store.removeItems(["a", "b"])).rejects.toThrow();
    expect(await store.listKeys(ALL_KEYS)).toEqual(["b"]);
  });
});
