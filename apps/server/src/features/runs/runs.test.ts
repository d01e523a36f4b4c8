import {
  buildDeleteChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { getRunCollection } from "@sheetwright/core/records/collections";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { describe, expect, it } from "vitest";
import { createRunUpload } from "../../test/factories";
import { createRunTeam } from "../../test/runDevices";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

async function createWorkspace() {
  const user = await server.signIn();
  const inputs = await user.pushProject();
  return { user, inputs, run: createUnsavedRun(inputs) };
}

describe("POST /runs", () => {
  it("numbers concurrent uploads of the same provisional number", async () => {
    const { user, inputs } = await createWorkspace();

    await Promise.all(
      Array.from({ length: 3 }, () => user.uploadRun(createUnsavedRun(inputs))),
    );

    expect((await user.pullRecords("run")).map(({ number }) => number)).toEqual(
      [1, 2, 3],
    );
  });

  it("lets a teammate download the content unchanged", async () => {
    const { user, run } = await createWorkspace();
    const teammate = await server.addMember(user);
    await user.uploadRun(run);

    const { body } = await teammate.get(
      `/runs/${run.id}/content?workspaceId=${user.workspaceId}`,
    );

    expect(body).toEqual(run.content);
  });

  it("answers a retry as it answered the upload", async () => {
    const { user, run } = await createWorkspace();
    const request = createRunUpload(user.workspaceId, run);
    const { body } = await user.post("/runs", request);

    expect((await user.post("/runs", request)).body).toEqual(body);
    expect(await user.pullRecords("run")).toMatchObject([{ number: 1 }]);
  });

  it.each([
    ["overlapping parts", ([first, , ...others]) => [first, first, ...others]],
    ["a missing part", ([, ...others]) => others],
    ["more than 20,000 parts", ([first]) => Array(20_001).fill(first)],
  ])("rejects a layout with %s", async (_, changePlacements) => {
    const { user, run } = await createWorkspace();
    const [layout] = run.content.layouts;
    layout.placements = changePlacements(layout.placements);

    const { result } = await user.uploadRun(run);

    expect(result).toMatchObject({ error: { code: "invalid_layout" } });
  });

  it("rejects a run of another workspace's project", async () => {
    const { run } = await createWorkspace();

    const { result } = await (await server.signIn()).uploadRun(run);

    expect(result).toMatchObject({
      error: { code: "not_found", field: "parentId" },
    });
  });

  it("rejects an edit of another workspace's run", async () => {
    const other = await createWorkspace();
    await other.user.uploadRun(other.run);
    const { user, run } = await createWorkspace();

    const { result } = await user.uploadRun({
      ...run,
      kind: "edited",
      parentRunId: other.run.id,
    });

    expect(result).toMatchObject({
      error: { code: "not_found", field: "parentRunId" },
    });
  });
});

describe("an edited run", () => {
  it("is rejected without a parent", async () => {
    const { user, run } = await createWorkspace();

    const { result } = await user.uploadRun({ ...run, kind: "edited" });

    expect(result).toMatchObject({ error: { field: "parentRunId" } });
  });

  it("is rejected with a parent in another project", async () => {
    const { user, inputs, run } = await createWorkspace();
    await user.uploadRun(run);
    const { project } = await user.pushProject();

    const { result } = await user.uploadRun(
      createUnsavedRun(
        { ...inputs, project },
        { kind: "edited", parentRunId: run.id },
      ),
    );

    expect(result).toMatchObject({ error: { field: "parentRunId" } });
  });

  it.each(["parts", "sheets"])(
    "is rejected when its %s differ from its parent's",
    async (field) => {
      const { user, inputs, run } = await createWorkspace();
      await user.uploadRun(run);
      inputs[field][0].lengthMm += 1;

      const { result } = await user.uploadRun(
        createUnsavedRun(inputs, { kind: "edited", parentRunId: run.id }),
      );

      expect(result).toMatchObject({ error: { field: "content.snapshot" } });
    },
  );
});

describe("a run in PUT /projects", () => {
  async function createUploadedRun() {
    const { user, run } = await createWorkspace();
    await user.uploadRun(run);
    const [record] = await user.pullRecords("run");
    return { user, record, collection: getRunCollection(run.projectId) };
  }

  it("cannot be created without its content", async () => {
    const { user, run } = await createWorkspace();
    const { workspaceId, operation } = createRunUpload(user.workspaceId, run);

    expect(
      (await user.put("/projects", { workspaceId, operations: [operation] }))
        .status,
    ).toBe(400);
  });

  it("cannot be edited", async () => {
    const { user, record, collection } = await createUploadedRun();

    const results = await user.pushChanges([
      buildUpdateChange(collection, record, { yieldPct: 99 }),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }]);
  });

  it("is deleted under its provisional number without a conflict", async () => {
    const { user, record, collection } = await createUploadedRun();

    await user.pushChanges([
      buildDeleteChange(collection, { ...record, number: 7 }, new Date()),
    ]);

    expect(await user.pullRecords("run")).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
    expect(await user.pullRecords("syncConflict")).toEqual([]);
  });
});

describe("GET /runs/{runId}", () => {
  it.each([
    ["draft", []],
    ["in_workshop", [0]],
    ["completed", [0, 1]],
  ])("returns the status %s", async (status, cutSheetIndices) => {
    const { user, maya } = await createRunTeam(server);
    for (const sheetIndex of cutSheetIndices)
      await maya.driver.markFirstCut(sheetIndex);
    await maya.syncChanges();

    const { body } = await user.get(
      `/runs/${maya.driver.runId}?workspaceId=${user.workspaceId}`,
    );

    expect(body).toMatchObject({ number: 1, status });
  });

  it("does not find the run of another workspace", async () => {
    const { user, run } = await createWorkspace();
    await user.uploadRun(run);
    const otherUser = await server.signIn();

    const { errorCode } = await otherUser.get(
      `/runs/${run.id}?workspaceId=${otherUser.workspaceId}`,
    );

    expect(errorCode).toBe("not_found");
  });

  it("refuses a user who is not a member", async () => {
    const { user, run } = await createWorkspace();
    await user.uploadRun(run);
    const otherUser = await server.signIn();

    const { errorCode } = await otherUser.get(
      `/runs/${run.id}?workspaceId=${user.workspaceId}`,
    );

    expect(errorCode).toBe("not_member");
  });
});

describe("GET /runs/{runId}/workspace", () => {
  it("names the workspace to a member who has several", async () => {
    const { user, run } = await createWorkspace();
    const teammate = await server.addMember(user);
    await user.uploadRun(run);

    const { body } = await teammate.get(`/runs/${run.id}/workspace`);

    expect(body).toEqual({ workspaceId: user.workspaceId });
  });
});
