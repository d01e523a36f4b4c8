import { randomUUID } from "node:crypto";
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  getPartCollection,
  MATERIALS,
  PROJECTS,
  SYNC_CONFLICTS,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import {
  EMPTY_BUSINESS_SETTINGS,
  WORKSPACE_SETTINGS_ID,
} from "@sheetwright/core/records/workspaceSettings";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { Client } from "pg";
import { describe, expect, it, vi } from "vitest";
import { createOperation, createProjectOperations } from "../../test/factories";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

async function createWorkspace() {
  const user = await server.signIn();
  const { project, parts } = await user.pushProject();
  return {
    user,
    project,
    part: parts[0],
    collection: getPartCollection(project.id),
  };
}

describe("a push", () => {
  it("returns values unchanged, with the server's metadata", async () => {
    const user = await server.signIn();
    const part = createPart({
      name: 'Tür "A" \\ 🚪',
      lengthMm: 314.325,
      widthMm: 25.4 / 3,
      shapeParams: { radius: 0.1 + 0.2 },
    });

    await user.pushProject(createProjectInputs({ parts: [part] }));

    const timestamp = server.currentTime.toISOString();
    expect(await user.pullRecords("part")).toEqual([
      {
        ...part,
        createdAt: timestamp,
        updatedAt: timestamp,
        createdBy: user.userId,
      },
    ]);
  });

  it("applies several operations on one record in order", async () => {
    const user = await server.signIn();
    const material = createSheet();

    await user.pushChanges([
      buildCreateChange(MATERIALS, material.id, material),
      buildUpdateChange(MATERIALS, material, { kerfMm: 2 }),
      buildUpdateChange(MATERIALS, { ...material, kerfMm: 2 }, { kerfMm: 3 }),
    ]);

    expect((await user.pullPage()).records).toMatchObject([
      { record: { kerfMm: 3 } },
    ]);
  });

  it("does not apply a retried operation again", async () => {
    const { user, part, collection } = await createWorkspace();
    const operation = createOperation(
      buildUpdateChange(collection, part, { qty: 5 }),
    );
    const results = await user.pushChanges([operation]);
    await user.pushChanges([
      buildUpdateChange(collection, { ...part, qty: 5 }, { qty: 6 }),
    ]);

    expect(await user.pushChanges([operation])).toEqual(results);
    expect(await user.pullRecords("part")).toMatchObject([{ qty: 6 }]);
  });

  it("returns the stored rejection to a retry", async () => {
    const user = await server.signIn();
    const [projectOperation, sheetOperation] = createProjectOperations(
      createProjectInputs(),
    );
    const [rejection] = await user.pushChanges([
      sheetOperation,
      projectOperation,
    ]);

    expect(await user.pushChanges([sheetOperation])).toEqual([
      { ...rejection, status: "rejected" },
    ]);
  });

  it("changes nothing on a create of an existing ID", async () => {
    const { user, part, collection } = await createWorkspace();
    const page = await user.pullPage();

    const results = await user.pushChanges([
      buildCreateChange(collection, part.id, { ...part, qty: 9 }),
    ]);

    expect(results).toMatchObject([{ status: "applied" }]);
    expect(await user.pullPage()).toEqual(page);
  });

  it("advances the project when one of its parts changes", async () => {
    const { user, project, part, collection } = await createWorkspace();
    const { cursor } = await user.pullPage();
    server.advanceTime({ hours: 1 });

    await user.pushChanges([buildUpdateChange(collection, part, { qty: 5 })]);

    const updatedAt = server.currentTime.toISOString();
    expect((await user.pullPage(cursor)).records).toMatchObject([
      { record: { id: part.id, updatedAt } },
      { record: { id: project.id, updatedAt } },
    ]);
  });

  it("dates a deletion by the server's clock", async () => {
    const { user, project } = await createWorkspace();

    await user.pushChanges([buildDeleteChange(PROJECTS, project, new Date(0))]);

    expect(await user.pullRecords("project")).toMatchObject([
      { deletedAt: server.currentTime.toISOString() },
    ]);
  });

  it("uses as many statements for 4,998 parts as for one", async () => {
    const user = await server.signIn();
    async function countStatements(partCount) {
      const query = vi.spyOn(Client.prototype, "query");
      await user.pushProject(
        createProjectInputs({
          parts: Array.from({ length: partCount }, () => createPart()),
        }),
      );
      const statementCount = query.mock.calls.length;
      query.mockRestore();
      return statementCount;
    }

    expect(await countStatements(4_998)).toBe(await countStatements(1));
  });
});

describe("validation", () => {
  it("rejects one operation with the form's message and applies the next", async () => {
    const { user, part, collection } = await createWorkspace();

    const results = await user.pushChanges([
      buildUpdateChange(collection, part, { qty: 0 }),
      buildUpdateChange(collection, part, { name: "Door" }),
    ]);

    expect(results).toMatchObject([
      {
        status: "rejected",
        error: {
          field: "qty",
          message: "Quantity must be between 1 and 9,999.",
        },
      },
      { status: "applied" },
    ]);
  });

  it.each([
    ["metadata", { createdBy: randomUUID() }],
    ["a wrong type", { lengthMm: "600" }],
    ["a NUL character", { name: "a\0b" }],
    ["a NUL character in a nested key", { shapeParams: { "a\0b": 1 } }],
  ])("rejects a patch with %s", async (_, changedValues) => {
    const { user, part, collection } = await createWorkspace();

    const results = await user.pushChanges([
      { ...collection, entityId: part.id, previousValues: {}, changedValues },
    ]);

    expect(results).toMatchObject([{ error: { code: "invalid_request" } }]);
  });

  it("rejects a conflict that a client creates", async () => {
    const { user, project } = await createWorkspace();
    const values = {
      kind: "field",
      projectId: project.id,
      entityType: "project",
      entityId: project.id,
      keptValues: {},
      keptBy: null,
      replacedValues: {},
      replacedBy: null,
    };

    const results = await user.pushChanges([
      buildCreateChange(SYNC_CONFLICTS, randomUUID(), values),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }]);
  });

  it("refuses an entity type on another type's route", async () => {
    const user = await server.signIn();
    const operations = createProjectOperations(createProjectInputs());

    const response = await user.put("/materials", {
      workspaceId: user.workspaceId,
      operations,
    });

    expect(response.errorCode).toBe("invalid_request");
  });
});

describe("workspace isolation", () => {
  it.each([
    [
      "an edit of its project",
      ({ project }) => buildUpdateChange(PROJECTS, project, { name: "Mine" }),
    ],
    [
      "an edit of its part",
      ({ collection, part }) => buildUpdateChange(collection, part, { qty: 9 }),
    ],
    [
      "a new part in its project",
      ({ collection, part }) =>
        buildCreateChange(collection, randomUUID(), part),
    ],
  ])("protects another workspace from %s", async (_, buildChange) => {
    const workspace = await createWorkspace();
    const page = await workspace.user.pullPage();

    const results = await (await server.signIn()).pushChanges([
      buildChange(workspace),
    ]);

    expect(results).toMatchObject([{ error: { code: "not_found" } }]);
    expect(await workspace.user.pullPage()).toEqual(page);
  });

  it("keeps records with the same ID apart", async () => {
    const [first, second] = [await server.signIn(), await server.signIn()];

    await first.pushChanges([
      buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
        ...EMPTY_BUSINESS_SETTINGS,
        currency: "GBP",
        paperSize: "a4",
      }),
    ]);
    await second.pushChanges([
      buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
        ...EMPTY_BUSINESS_SETTINGS,
        currency: "EUR",
        paperSize: "a4",
      }),
    ]);

    expect(await first.pullRecords("workspaceSettings")).toMatchObject([
      { currency: "GBP" },
    ]);
    expect(await second.pullRecords("workspaceSettings")).toMatchObject([
      { currency: "EUR" },
    ]);
  });
});
