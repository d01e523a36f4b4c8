import { expect, it } from "vitest";
import { checkProject } from "../checks/checkProject";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import {
  getGroupSheetValues,
  listGroupsWithoutSheet,
} from "./missingMaterials";

function listGroups(partValues, sheets = []) {
  const parts = partValues.map((values) => createPart(values));
  const { groups } = checkProject(createProjectInputs({ sheets, parts }));
  return listGroupsWithoutSheet(groups, sheets);
}

it("lists only the materials that have no sheet", () => {
  expect(
    listGroups(
      [{ material: "Oak" }, { material: "MDF" }],
      [createSheet({ material: "MDF" })],
    ),
  ).toMatchObject([{ material: { material: "Oak" } }]);
});

it("omits parts that name no material", () => {
  expect(listGroups([{ material: "", thicknessMm: null }])).toEqual([]);
});

it.each([
  [true, "length"],
  [false, "none"],
])(
  "gives the sheet of a part with grainLocked %s the grain %s",
  (grainLocked, grain) => {
    const [group] = listGroups([{ grainLocked }]);

    expect(getGroupSheetValues(group).grain).toBe(grain);
  },
);
