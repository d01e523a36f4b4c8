import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { describe, expect, it } from "vitest";
import { createFakeStore } from "./fakeStore";

function createStore(outcome) {
  return createFakeStore({
    documents: new DocumentStore(createMemoryKeyValueStore()),
    chooseOutcome: async () => outcome,
  });
}

describe("a purchase in the fake store", () => {
  it("is declined with the outcome failure", async () => {
    await expect(
      createStore("failure").purchase("pro_monthly"),
    ).rejects.toThrow("The store declined the payment");
  });

  it.each([
    ["success", 1],
    ["expiredPass", 1],
    ["pending", 0],
    ["cancel", 0],
    ["failure", 0],
  ])(
    "with the outcome %s leaves %d receipts to restore",
    async (outcome, expectedCount) => {
      const store = createStore(outcome);

      await Promise.allSettled([store.purchase("pro_monthly")]);

      expect((await store.restore()).receipts).toHaveLength(expectedCount);
    },
  );
});
