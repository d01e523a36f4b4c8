import { describe, expect, it } from "vitest";
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from "../records/changes";
import {
  getPartCollection,
  getRunCollection,
  getRunProgressCollection,
  PROJECTS,
  WORKSPACE_SETTINGS,
} from "../records/collections";
import { createPart, createProject } from "../test/factories";
import { listPendingChanges } from "./pendingChanges";

const project = createProject();
const PARTS = getPartCollection(project.id);
const [shelf, door] = [createPart(), createPart()];

const addPart = (part) => buildCreateChange(PARTS, part.id, part);
const editPart = (part, qty) => buildUpdateChange(PARTS, part, { qty });

describe("listPendingChanges", () => {
  it.each([
    [
      "groups changes of one kind",
      [addPart(shelf), addPart(door)],
      ["2 parts added"],
    ],
    [
      "counts a record once",
      [editPart(shelf, 1), editPart(shelf, 2)],
      ["1 part changed"],
    ],
    [
      "omits edits of a record that is still to be added",
      [addPart(shelf), editPart(shelf, 1)],
      ["1 part added"],
    ],
    [
      "lists the latest change first",
      [
        editPart(shelf, 1),
        buildDeleteChange(PROJECTS, project, new Date()),
        editPart(door, 1),
      ],
      ["2 parts changed", "Project deleted"],
    ],
    [
      "calls a new run a calculation",
      [buildCreateChange(getRunCollection(project.id), "run-id", {})],
      ["1 calculation"],
    ],
    [
      "omits the cut count of a continued run",
      [
        buildUpdateChange(
          getRunProgressCollection(project.id),
          { id: "run-id", cutCount: 9 },
          { cutCount: 3 },
        ),
      ],
      [],
    ],
    [
      "omits the creation of the settings",
      [buildCreateChange(WORKSPACE_SETTINGS, "settings-id", {})],
      [],
    ],
  ])("%s", (_behavior, operations, expectedTitles) => {
    expect(
      listPendingChanges([{ operations }]).map(({ title }) => title),
    ).toEqual(expectedTitles);
  });
});
