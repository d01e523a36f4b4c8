import { expect, it } from "vitest";
import { checkProject } from "../checks/checkProject";
import type { Part } from "../records/part";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import { buildPartList } from "./buildPartList";

function listRows(parts: Partial<Part>[]) {
  const sheets = [
    createSheet({ material: "Birch" }),
    createSheet({ material: "MDF", qty: 1 }),
  ];
  const { groups } = checkProject(
    createProjectInputs({ sheets, parts: parts.map(createPart) }),
  );
  return buildPartList(groups).map((item) =>
    item.type === "part" ? item.part.code : item.type,
  );
}

it("groups parts under their material", () => {
  expect(
    listRows([{ code: "A" }, { code: "B", material: "MDF" }, { code: "C" }]),
  ).toEqual(["header", "A", "C", "header", "B"]);
});

it("moves a part with a problem to the top of the list", () => {
  expect(
    listRows([
      { code: "A" },
      { code: "B", material: "MDF" },
      { code: "C", material: "MDF", lengthMm: 2500, qty: 1 },
    ]),
  ).toEqual(["header", "C", "B", "header", "A"]);
});

it.each([
  ["has no sheet", { material: "Oak" }],
  ["will run out", { material: "MDF", qty: 100 }],
])("adds a notice to a material that %s", (_description, part) => {
  expect(listRows([part])).toEqual(["header", "notice", "A"]);
});
