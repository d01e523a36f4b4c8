import {
  buildCreateChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import { createCutMarks } from "@sheetwright/core/test/workshopFactories";
import { describe, expect, it } from "vitest";
import { createCuttingTeam, syncInOrder } from "../../test/cuttingDevices";
import { createOperation } from "../../test/factories";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

function buildMarkChanges(runId, cutCount) {
  return createCutMarks(cutCount).map((mark) =>
    buildCreateChange(getCutMarkCollection(runId), mark.id, mark),
  );
}

describe("cut marks", () => {
  it("stay undone after both devices sync", async () => {
    const { maya, tom, run } = await createCuttingTeam(server);
    await maya.markFirstCut(run);
    await syncInOrder(maya, tom);

    await maya.undoFirstCut(run);
    await syncInOrder(tom, maya, tom, maya);

    expect([await maya.loadRun(run), await tom.loadRun(run)]).toMatchObject([
      { marks: [] },
      { marks: [] },
    ]);
  });

  it("survive the undo of a teammate who had not seen them", async () => {
    const { maya, tom, run } = await createCuttingTeam(server);
    await maya.markFirstCut(run);
    await maya.syncChanges();
    await tom.markFirstCut(run);
    const [concurrentMark] = (await tom.loadRun(run)).marks;

    await maya.undoFirstCut(run);
    await syncInOrder(tom, maya);

    expect((await maya.loadRun(run)).marks).toMatchObject([
      { id: concurrentMark.id },
    ]);
  });

  it("are accepted by the thousand", async () => {
    const { admin, run } = await createCuttingTeam(server);

    const results = await admin.pushChanges(buildMarkChanges(run.id, 1000));

    expect(results.filter(({ status }) => status === "applied")).toHaveLength(
      1000,
    );
  });

  it("are refused on the path of another run", async () => {
    const { admin, run, otherRun } = await createCuttingTeam(server);

    const response = await admin.put(`/runs/${otherRun.id}/cuts`, {
      workspaceId: admin.workspaceId,
      operations: buildMarkChanges(run.id, 1).map(createOperation),
    });

    expect(response.errorCode).toBe("invalid_request");
  });
});

describe("run progress", () => {
  it("counts a cut that two members marked once", async () => {
    const { admin, maya, tom, run } = await createCuttingTeam(server);
    await maya.markFirstCut(run);
    await tom.markFirstCut(run);

    await syncInOrder(maya, tom);

    expect(await admin.pullRecords("runProgress")).toMatchObject([
      { id: run.id, doneCutCount: 1 },
    ]);
  });

  it("stops counting an undone cut", async () => {
    const { admin, maya, run } = await createCuttingTeam(server);
    await maya.markFirstCut(run);
    await maya.syncChanges();

    await maya.undoFirstCut(run);
    await maya.syncChanges();

    expect(await admin.pullRecords("runProgress")).toMatchObject([
      { doneCutCount: 0 },
    ]);
  });

  it("resumes when a cancelled run starts again", async () => {
    const { admin, maya, run } = await createCuttingTeam(server);
    await maya.markFirstCut(run);
    await maya.cancelRun(run);
    await maya.syncChanges();

    await maya.startRun(run);
    await maya.syncChanges();

    expect(await admin.pullRecords("runProgress")).toMatchObject([
      { deletedAt: null, doneCutCount: 1 },
    ]);
  });

  it("cannot be edited by a device", async () => {
    const { admin, maya, run } = await createCuttingTeam(server);
    await maya.startRun(run);
    await maya.syncChanges();
    const [progress] = await admin.pullRecords("runProgress");

    const results = await admin.pushChanges([
      buildUpdateChange(getRunProgressCollection(run.projectId), progress, {
        doneCutCount: 9,
      }),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }]);
  });
});
