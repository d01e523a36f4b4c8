import { describe, expect, it } from "vitest";
import { buildCreateChange, buildDeleteChange } from "../records/changes";
import { getPartCollection } from "../records/collections";
import { createPart, createProject, openRecordStore } from "../test/factories";
import { saveUniquePartCodes } from "./uniquePartCodes";

const PROJECT_ID = createProject().id;
const COLLECTION = getPartCollection(PROJECT_ID);

async function storeParts(codes) {
  const store = await openRecordStore();
  const parts = codes.map((code, sortIndex) => createPart({ code, sortIndex }));
  await store.commitChanges(
    parts.map((part) => buildCreateChange(COLLECTION, part.id, part)),
  );
  return { store, parts };
}

describe("saveUniquePartCodes", () => {
  it("gives each repeated code the next unused one", async () => {
    const { store } = await storeParts(["A", "B", "A", "B", "C"]);

    const codesById = await saveUniquePartCodes(store, PROJECT_ID);

    expect([...codesById.values()]).toEqual(["A", "B", "D", "E", "C"]);
  });

  it("keeps a code that only a deleted part shares", async () => {
    const { store, parts } = await storeParts(["A", "A"]);
    await store.commitChanges([
      buildDeleteChange(COLLECTION, parts[0], new Date()),
    ]);

    const codesById = await saveUniquePartCodes(store, PROJECT_ID);

    expect(codesById.get(parts[1].id)).toBe("A");
  });
});
