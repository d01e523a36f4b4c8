import {
  buildDeleteChange,
  buildRestoreChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  getPartCollection,
  PROJECTS,
  SYNC_CONFLICTS,
} from "@sheetwright/core/records/collections";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

/** Both members have seen the part as it was created, and nothing since. */
async function createSharedPart() {
  const maya = await server.signIn();
  const tom = await server.addMember(maya);
  const {
    project,
    parts: [part],
  } = await maya.pushProject();
  const collection = getPartCollection(project.id);
  return {
    maya,
    tom,
    project,
    part,
    editPart: (user, values) =>
      user.pushChanges([buildUpdateChange(collection, part, values)]),
    deletePart: (user) =>
      user.pushChanges([buildDeleteChange(collection, part, new Date())]),
    restorePart: (user) =>
      user.pushChanges([buildRestoreChange(collection, part.id)]),
    pullPart: async () => (await maya.pullRecords("part"))[0],
    pullConflicts: () => maya.pullRecords("syncConflict"),
  };
}

describe("concurrent edits", () => {
  it("merges different fields", async () => {
    const { maya, tom, editPart, pullPart, pullConflicts } =
      await createSharedPart();

    await editPart(maya, { qty: 5 });
    await editPart(tom, { name: "Door" });

    expect(await pullPart()).toMatchObject({ qty: 5, name: "Door" });
    expect(await pullConflicts()).toEqual([]);
  });

  it("keeps the later arrival of the same field", async () => {
    const { maya, tom, editPart, pullPart } = await createSharedPart();

    await editPart(tom, { qty: 5 });
    await editPart(maya, { qty: 6 });

    expect((await pullPart()).qty).toBe(6);
  });

  it("reports both values with the authors of that field", async () => {
    const { maya, tom, project, part, editPart, pullConflicts } =
      await createSharedPart();

    await editPart(tom, { qty: 5 });
    await editPart(maya, { name: "Door" });
    await editPart(maya, { qty: 6 });

    expect(await pullConflicts()).toMatchObject([
      {
        kind: "field",
        projectId: project.id,
        entityType: "part",
        entityId: part.id,
        keptValues: { qty: 6 },
        keptBy: maya.userId,
        replacedValues: { qty: 5 },
        replacedBy: tom.userId,
      },
    ]);
  });

  it("raises no conflict for the same new value", async () => {
    const { maya, tom, editPart, pullConflicts } = await createSharedPart();

    await editPart(maya, { qty: 5 });
    await editPart(tom, { qty: 5, name: "Door" });

    expect(await pullConflicts()).toEqual([]);
  });

  it("treats material and thickness as one field", async () => {
    const { maya, tom, editPart, pullConflicts } = await createSharedPart();

    await editPart(maya, { material: "Oak" });
    await editPart(tom, { thicknessMm: 6 });

    expect(await pullConflicts()).toMatchObject([
      {
        keptValues: { material: "Birch", thicknessMm: 6 },
        replacedValues: { material: "Oak", thicknessMm: 18 },
      },
    ]);
  });

  it("names no author whose account was deleted", async () => {
    const { maya, tom, editPart, pullConflicts } = await createSharedPart();
    await editPart(tom, { qty: 5 });
    await tom.post("/me/delete", { successors: [] });

    await editPart(maya, { qty: 6 });

    expect(await pullConflicts()).toMatchObject([{ replacedBy: null }]);
  });

  it("lets any member resolve a conflict", async () => {
    const { maya, tom, editPart, pullConflicts } = await createSharedPart();
    await editPart(tom, { qty: 5 });
    await editPart(maya, { qty: 6 });
    const [conflict] = await pullConflicts();

    await tom.pushChanges([
      buildDeleteChange(SYNC_CONFLICTS, conflict, new Date()),
    ]);

    expect(await pullConflicts()).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });
});

describe("an edit and a deletion", () => {
  it.each(["edit", "deletion"])(
    "leave the row deleted with the edit when the %s arrives first",
    async (firstArrival) => {
      const { maya, tom, editPart, deletePart, pullPart, pullConflicts } =
        await createSharedPart();
      const pushes = [() => editPart(tom, { qty: 5 }), () => deletePart(maya)];

      for (const push of firstArrival === "edit" ? pushes : pushes.reverse())
        await push();

      expect(await pullPart()).toMatchObject({
        qty: 5,
        deletedAt: expect.any(String),
      });
      expect(await pullConflicts()).toMatchObject([
        {
          kind: "deletion",
          keptBy: maya.userId,
          replacedBy: tom.userId,
          replacedValues: { deletedAt: null },
        },
      ]);
    },
  );

  it("raise one conflict for all edits under a deleted project", async () => {
    const { maya, tom, project, editPart, pullConflicts } =
      await createSharedPart();
    await maya.pushChanges([buildDeleteChange(PROJECTS, project, new Date())]);

    await editPart(tom, { qty: 5 });
    await editPart(tom, { name: "Door" });

    expect(await pullConflicts()).toMatchObject([
      { kind: "deletion", entityType: "project", entityId: project.id },
    ]);
  });
});

describe("a deletion", () => {
  it("raises no conflict with another deletion", async () => {
    const { maya, tom, deletePart, pullConflicts } = await createSharedPart();

    await deletePart(maya);
    await deletePart(tom);

    expect(await pullConflicts()).toEqual([]);
  });

  it("is restored without a conflict", async () => {
    const { maya, tom, deletePart, restorePart, pullPart, pullConflicts } =
      await createSharedPart();
    await deletePart(maya);

    await restorePart(tom);

    expect((await pullPart()).deletedAt).toBeNull();
    expect(await pullConflicts()).toEqual([]);
  });
});
