import { describe, expect, it } from "vitest";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { DocumentStore } from "./documentStore";

const LARGE_TEXT = "🪚".repeat(300_000);

function createStores() {
  const storage = createMemoryKeyValueStore();
  return { storage, documents: new DocumentStore(storage) };
}

describe("DocumentStore", () => {
  it.each([
    ["small", { name: "Door" }],
    ["large", LARGE_TEXT],
  ])("reads back a %s document", async (_size, value) => {
    const { documents } = createStores();
    await documents.writeDocument("key", value);
    expect(await documents.readDocument("key")).toEqual(value);
  });

  it("returns null for a missing document", async () => {
    expect(await createStores().documents.readDocument("key")).toBeNull();
  });

  it("keeps every stored value under 500 KB", async () => {
    const { storage, documents } = createStores();
    await documents.writeDocument("key", "板".repeat(500_000));
    const byteCounts = [...storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });

  it("never splits a surrogate pair between chunks", async () => {
    const { storage, documents } = createStores();
    await documents.writeDocument("key", LARGE_TEXT);
    expect(
      [...storage.values.values()].every((value) => value.isWellFormed()),
    ).toBe(true);
  });

  it.each([0, 1, 4])(
    "keeps the old document when a rewrite fails after %d writes",
    async (writeCount) => {
      const { storage, documents } = createStores();
      await documents.writeDocument("key", `old${LARGE_TEXT}`);
      storage.remainingWriteCount = writeCount;
      await expect(
        documents.writeDocument("key", `new${LARGE_TEXT}`),
      ).rejects.toMatchObject({ failure: "write" });
      expect(await documents.readDocument("key")).toBe(`old${LARGE_TEXT}`);
    },
  );

  it("removes the chunks of a replaced document", async () => {
    const { storage, documents } = createStores();
    await documents.writeDocument("key", LARGE_TEXT);
    await documents.writeDocument("key", "small");
    expect([...storage.values.keys()]).toEqual(["key"]);
  });

  it("removes a document with its chunks", async () => {
    const { storage, documents } = createStores();
    await documents.writeDocument("key", LARGE_TEXT);
    await documents.removeDocument("key");
    expect(storage.values.size).toBe(0);
  });

  it("replaces a corrupt document", async () => {
    const { storage, documents } = createStores();
    storage.values.set("key", "{");
    await documents.writeDocument("key", "repaired");
    expect(await documents.readDocument("key")).toBe("repaired");
  });

  it.each([0, 1, 2, 5])(
    "completes a move that failed after %d writes",
    async (writeCount) => {
      const { storage, documents } = createStores();
      await documents.writeDocument("a/key", LARGE_TEXT);
      storage.remainingWriteCount = writeCount;
      await expect(documents.moveDocuments("a/", "b/")).rejects.toThrow();
      storage.remainingWriteCount = Number.POSITIVE_INFINITY;
      await documents.moveDocuments("a/", "b/");
      expect(await documents.readDocument("b/key")).toBe(LARGE_TEXT);
    },
  );

  it("lists document keys without chunk keys", async () => {
    const { documents } = createStores();
    await documents.writeDocument("a/2", LARGE_TEXT);
    await documents.writeDocument("a/1", 1);
    await documents.writeDocument("b/1", 1);
    expect(await documents.listDocumentKeys("a/")).toEqual(["a/1", "a/2"]);
  });

  it("lists each directory under a prefix once", async () => {
    const { documents } = createStores();
    for (const key of ["a/1", "a/1/x", "a/1/y/z", "a/10/x", "a/2", "b/3/x"])
      await documents.writeDocument(key, 1);
    expect(await documents.listDirectoryNames("a/")).toEqual(["1", "10"]);
  });

  it("orders concurrent reads around a write", async () => {
    const { documents } = createStores();
    await documents.writeDocument("key", LARGE_TEXT);
    const [earlierValue, , laterValue] = await Promise.all([
      documents.readDocument("key"),
      documents.writeDocument("key", "new"),
      documents.readDocument("key"),
    ]);
    expect([earlierValue, laterValue]).toEqual([LARGE_TEXT, "new"]);
  });

  it.each([
    ["corrupt JSON", '{"version":1,"val', "corrupt"],
    ["a value without a version", "{}", "corrupt"],
    [
      "a missing chunk",
      '{"version":1,"chunks":{"generation":1,"count":1}}',
      "corrupt",
    ],
    ["a newer format", '{"version":2,"value":1}', "newerFormat"],
  ])("rejects a read of %s", async (_description, storedValue, failure) => {
    const { storage, documents } = createStores();
    storage.values.set("key", storedValue);
    await expect(documents.readDocument("key")).rejects.toMatchObject({
      failure,
    });
  });
});

it("frees the chunks of a write that fills the storage", async () => {
  const storage = createMemoryKeyValueStore();
  storage.setItem = async (key, value) => {
    if (storage.values.size === 2) throw new Error("Storage is full");
    storage.values.set(key, value);
  };

  await expect(
    new DocumentStore(storage).writeDocument("key", "x".repeat(500_000)),
  ).rejects.toMatchObject({ failure: "write" });

  expect(storage.values.size).toBe(0);
});

it("reports a header without content as corrupt", async () => {
  const storage = createMemoryKeyValueStore();
  storage.values.set("key", '{"version":1}');

  await expect(
    new DocumentStore(storage).readDocument("key"),
  ).rejects.toMatchObject({ failure: "corrupt" });
});
