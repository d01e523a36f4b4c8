import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { suggestNextName } from "../projects/projectNames";
import { createPart } from "../test/factories";
import {
  buildCopyGroupChanges,
  createGroupNameSchema,
  listGroups,
} from "./partGroups";

const PARTS = [
  createPart({ code: "A" }),
  createPart({ code: "B", groupName: "Wall 1", name: "Door", sortIndex: 1 }),
  createPart({ code: "C", groupName: "Base 1", sortIndex: 2 }),
  createPart({ code: "D", groupName: "Wall 1", name: "Side", sortIndex: 3 }),
];

describe("listGroups", () => {
  it("orders groups by their first part, with the ungrouped parts last", () => {
    expect(listGroups(PARTS).map(({ name }) => name)).toEqual([
      "Wall 1",
      "Base 1",
      "",
    ]);
  });
});

describe("buildCopyGroupChanges", () => {
  it("appends each part with a new code under the new name", () => {
    const group = { ...listGroups(PARTS)[0], name: "Wall 2" };

    const changes = buildCopyGroupChanges(
      randomUUID(),
      PARTS,
      group,
      randomUUID,
    );

    expect(changes.map(({ changedValues }) => changedValues)).toMatchObject([
      { code: "E", name: "Door", groupName: "Wall 2", sortIndex: 4 },
      { code: "F", name: "Side", groupName: "Wall 2", sortIndex: 5 },
    ]);
  });
});

describe("createGroupNameSchema", () => {
  it("refuses the name of another group", () => {
    expect(
      createGroupNameSchema(["Base 1"]).safeParse(" Base 1 ").success,
    ).toBe(false);
  });
});

describe("suggestNextName", () => {
  it.each([
    ["Base 1", "Base 3"],
    ["Base 600", "Base 600 copy"],
    ["Pantry", "Pantry copy"],
  ])("follows %j with %j", (name, expected) => {
    expect(suggestNextName(name, [{ name: "Base 2" }])).toBe(expected);
  });
});
